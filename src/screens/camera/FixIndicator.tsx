import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { PHOTO_COLORS } from '../../context/palettes'
import { useLocation } from '../../services/location/location'
import { useFormats } from '../../stores/formats'
import { isPoorAccuracy, type Fix } from '../../utils/geo/fix'

const ICONS = {
    none: 'crosshairs-off',
    mocked: 'alert-outline',
    poor: 'crosshairs-question',
    good: 'crosshairs-gps',
}

function qualityOf(fix: Fix | null) {
    if (!fix) return 'none'
    if (fix.mocked) return 'mocked'
    return isPoorAccuracy(fix.accuracyM) ? 'poor' : 'good'
}

/** Green while the position can be trusted; otherwise amber, with the reason. */
export function FixIndicator() {
    const { t } = useTranslation()
    const formats = useFormats()
    const { fix } = useLocation()
    const quality = qualityOf(fix)
    const color = quality === 'good' ? PHOTO_COLORS.good : PHOTO_COLORS.warning
    return (
        <View style={styles.indicator}>
            <Icon source={ICONS[quality]} size={20} color={color} />
            <Text
                variant="labelLarge"
                maxFontSizeMultiplier={1.3}
                style={[styles.text, { color }]}
            >
                {t(`camera.fix.${quality}`, {
                    accuracy: fix && formats.accuracy(fix.accuracyM),
                })}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    indicator: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flex: 1 },
})
