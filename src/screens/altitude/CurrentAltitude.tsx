import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useAppTheme } from '../../context/themes'
import type { BarometerState } from '../../services/sensors/barometer'
import { useFormats } from '../../stores/formats'
import { barometricAltitudeM } from '../../utils/altitude/barometricAltitude'
import type { Fix } from '../../utils/geo/fix'
import { NO_FIGURE } from './TotalsCard'

interface CurrentAltitudeProps {
    readonly fix: Fix | null
    readonly barometer: BarometerState
    readonly seaLevelHpa: number | null
}

/** What each sensor says now, unfiltered. */
export function CurrentAltitude({
    fix,
    barometer,
    seaLevelHpa,
}: CurrentAltitudeProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { length, accuracy, pressure } = useFormats()
    const muted = { color: colors.onSurfaceVariant }

    function gpsNote() {
        if (!fix) return t('common.noFix')
        if (fix.altitudeM === null) return t('altitude.noHeight')
        return fix.altitudeAccuracyM === null
            ? ''
            : accuracy(fix.altitudeAccuracyM)
    }
    function barometerNote() {
        if (barometer.status !== 'live')
            return t(`altitude.barometer.${barometer.status}`)
        return seaLevelHpa === null
            ? t('altitude.standard')
            : t('altitude.seaLevel', { pressure: pressure(seaLevelHpa) })
    }
    const readouts = [
        {
            label: t('altitude.gps'),
            metres: fix?.altitudeM ?? null,
            note: gpsNote(),
            variant: 'displayMedium',
        },
        {
            label: t('altitude.barometric'),
            metres:
                barometer.hPa &&
                barometricAltitudeM(barometer.hPa, seaLevelHpa ?? undefined),
            note: barometerNote(),
            variant: 'headlineSmall',
        },
    ] as const

    return (
        <View style={styles.readouts}>
            {readouts.map(({ label, metres, note, variant }) => (
                <View key={label} accessible>
                    <Text variant="bodyMedium" style={muted}>
                        {label}
                    </Text>
                    <View style={styles.figure}>
                        <Text variant={variant} maxFontSizeMultiplier={1.3}>
                            {metres === null ? NO_FIGURE : length(metres)}
                        </Text>
                        <Text variant="bodyLarge" style={[styles.note, muted]}>
                            {note}
                        </Text>
                    </View>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    readouts: { paddingHorizontal: 16, paddingBottom: 16, gap: 8 },
    figure: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: 12,
    },
    note: { flexShrink: 1 },
})
