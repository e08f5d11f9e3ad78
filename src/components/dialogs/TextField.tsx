import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TextInput } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import {
    cleanText,
    textLength,
    textProblem,
    type TextRule,
} from '../../utils/text/typedText'

interface TextFieldProps {
    readonly label: string
    readonly rule: TextRule
    readonly value: string
    readonly autoFocus: boolean
    /** A blank field is an error only once the user has tried to save it. */
    readonly submitted: boolean
    readonly onChange: (typed: string) => void
    readonly onSubmit: () => void
}

/** It takes text past the limit and says so, since cutting a paste would lose it silently. */
export function TextField({
    label,
    rule,
    value,
    autoFocus,
    submitted,
    onChange,
    onSubmit,
}: TextFieldProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const text = cleanText(value, rule)
    const found = textProblem(text, rule)
    const problem = found === 'blank' && !submitted ? null : found
    const color = problem ? colors.error : colors.onSurfaceVariant
    return (
        <View>
            <TextInput
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                defaultValue={value}
                autoFocus={autoFocus}
                multiline={rule.multiline}
                error={problem !== null}
                style={[
                    { backgroundColor: colors.surfaceVariant },
                    rule.multiline && styles.multiline,
                ]}
                onChangeText={onChange}
                onSubmitEditing={rule.multiline ? undefined : onSubmit}
            />
            <View style={styles.below}>
                <Text
                    aria-live="polite"
                    variant="bodySmall"
                    style={[styles.problem, { color }]}
                >
                    {problem &&
                        t(`common.form.${problem}`, { limit: rule.maxLength })}
                </Text>
                <Text
                    variant="bodySmall"
                    style={{ color }}
                >{`${textLength(text)}/${rule.maxLength}`}</Text>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    multiline: { minHeight: 96, maxHeight: 160 },
    below: {
        flexDirection: 'row',
        gap: 8,
        paddingTop: 4,
        paddingHorizontal: 4,
    },
    problem: { flex: 1 },
})
