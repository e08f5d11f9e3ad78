import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../../../context/themes'

interface FactProps {
    readonly label: string
    readonly value: string
    /** False for a field that was switched off at the shutter, which only the record keeps. */
    readonly disclosed?: boolean
}

export function Fact({ label, value, disclosed = true }: FactProps) {
    const { t } = useTranslation()
    const muted = { color: useAppTheme().colors.onSurfaceVariant }
    return (
        <View accessible style={styles.fact}>
            <Text variant="bodySmall" style={muted}>
                {label}
            </Text>
            <Text selectable variant="bodyLarge">
                {value}
            </Text>
            {!disclosed && (
                <Text variant="bodySmall" style={muted}>
                    {t('gallery.facts.withheld')}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fact: { paddingHorizontal: 16, paddingVertical: 6 },
})
