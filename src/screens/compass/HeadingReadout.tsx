import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import { magneticHeadingNow } from '../../services/sensors/heading'
import { usePolled } from '../../services/sensors/usePolled'
import { useFormats } from '../../stores/formats'
import { wholeDegrees } from '../../utils/geo/compassPoint'
import { trueHeadingDeg } from '../../utils/heading/earthField'

/** Digits that change any faster cannot be read. */
const INTERVAL_MS = 200

interface HeadingReadoutProps {
    /** Null counts from magnetic north. */
    readonly declinationDeg: number | null
    readonly enabled: boolean
    /** The dial's size against its full one. The text must fit the hub, whatever the system's size. */
    readonly scale: number
}

export function HeadingReadout({
    declinationDeg,
    enabled,
    scale,
}: HeadingReadoutProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { point } = useFormats()
    const magneticDeg = usePolled(magneticHeadingNow, INTERVAL_MS, enabled)

    const degrees =
        magneticDeg === null
            ? null
            : wholeDegrees(trueHeadingDeg(magneticDeg, declinationDeg ?? 0))
    const sized = (size: number) => ({
        fontSize: size * scale,
        lineHeight: size * scale * 1.15,
    })

    return (
        <View accessible testID="heading" style={styles.readout}>
            <Text
                variant="titleLarge"
                allowFontScaling={false}
                style={[sized(24), { color: colors.primary }]}
            >
                {degrees === null ? ' ' : point(degrees)}
            </Text>
            <Text
                variant="displayLarge"
                allowFontScaling={false}
                style={[sized(56), { paddingLeft: 10 * scale }]}
            >
                {`${degrees ?? '–'}°`}
            </Text>
            <Text
                variant="bodyLarge"
                allowFontScaling={false}
                style={[sized(17), { color: colors.onSurfaceVariant }]}
            >
                {t(
                    declinationDeg === null
                        ? 'compass.north.MAGNETIC'
                        : 'compass.north.TRUE',
                )}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    readout: { alignItems: 'center' },
})
