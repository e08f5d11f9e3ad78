import { StyleSheet, TextInput, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { useAppTheme } from '../context/themes'
import { IconAction } from './IconAction'

interface SearchFieldProps {
    readonly label: string
    readonly clearLabel: string
    readonly value: string
    readonly onChange: (typed: string) => void
    readonly onSubmit?: () => void
}

/** Looks like Paper's Searchbar, whose buttons are under 48 dp and are announced even when they do nothing. */
export function SearchField({
    label,
    clearLabel,
    value,
    onChange,
    onSubmit,
}: SearchFieldProps) {
    const { colors, dark, fonts } = useAppTheme()
    const { fontFamily, fontSize } = fonts.bodyLarge
    return (
        <View
            style={[styles.field, { backgroundColor: colors.surfaceVariant }]}
        >
            <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                accessibilityLabel={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                value={value}
                autoCorrect={false}
                enterKeyHint="search"
                keyboardAppearance={dark ? 'dark' : 'light'}
                maxFontSizeMultiplier={1.5}
                style={[
                    styles.input,
                    { color: colors.onSurface, fontFamily, fontSize },
                ]}
                onChangeText={onChange}
                onSubmitEditing={onSubmit}
            />
            {value !== '' && (
                <IconAction
                    icon="close"
                    label={clearLabel}
                    onPress={() => {
                        onChange('')
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: 16,
        marginBottom: 8,
        paddingLeft: 16,
        borderRadius: 24,
    },
    // The caret shows the focus.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: 12,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
})
