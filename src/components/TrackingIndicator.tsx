import { router, usePathname } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'

import { useAppTheme } from '../context/themes'
import { useTracking } from '../stores/altitude'
import { useFormats } from '../stores/formats'

/** Shows on every other screen that a session is running, and leads to it. */
export function TrackingIndicator() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { length } = useFormats()
    const { live } = useTracking()
    const path = usePathname()
    if (!live || path === '/altitude') return null
    return (
        <TouchableRipple
            role="button"
            style={{ backgroundColor: colors.primaryContainer }}
            onPress={() => {
                router.navigate('/altitude', { withAnchor: true })
            }}
        >
            <View style={styles.row}>
                <Icon
                    source="record-circle"
                    size={20}
                    color={colors.tertiary}
                />
                <Text
                    variant="labelLarge"
                    maxFontSizeMultiplier={1.5}
                    style={[styles.text, { color: colors.onPrimaryContainer }]}
                >
                    {t('altitude.indicator', {
                        ascent: length(live.totals.ascentM),
                    })}
                </Text>
                <Icon
                    source="chevron-right"
                    size={20}
                    color={colors.onPrimaryContainer}
                />
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
    },
    text: { flex: 1 },
})
