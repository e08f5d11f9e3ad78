import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import { useFormats } from '../../stores/formats'
import type { WeatherSnapshot } from '../../utils/weather/snapshot'
import { conditionIcon } from './conditionIcon'

interface CurrentConditionsProps {
    readonly snapshot: WeatherSnapshot
    readonly nowMs: number
    readonly stale: boolean
    readonly awayM: number | null
}

/** The large temperature, the sky, and how old both are. */
export function CurrentConditions({
    snapshot,
    nowMs,
    stale,
    awayM,
}: CurrentConditionsProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formats = useFormats()
    const { fetchedAt, condition, feelsLikeC } = snapshot
    const muted = { color: colors.onSurfaceVariant }
    const fromToday = formats.date(fetchedAt) === formats.date(nowMs)

    return (
        <View style={styles.conditions}>
            <View style={styles.row}>
                <View accessible style={styles.texts}>
                    <Text
                        variant="displayLarge"
                        maxFontSizeMultiplier={1.2}
                        style={styles.temperature}
                    >
                        {formats.temperature(snapshot.tempC)}
                    </Text>
                    {condition && (
                        <Text variant="titleLarge">
                            {t(`weather.conditions.${condition}`)}
                        </Text>
                    )}
                    {feelsLikeC !== null && (
                        <Text variant="bodyLarge" style={muted}>
                            {t('weather.feelsLike', {
                                temperature: formats.temperature(feelsLikeC),
                            })}
                        </Text>
                    )}
                </View>
                {condition && (
                    <Icon
                        source={conditionIcon(condition, snapshot.isNight)}
                        size={72}
                        color={colors.primary}
                    />
                )}
            </View>
            <View aria-live="polite" style={styles.age}>
                {stale && (
                    <View
                        style={[
                            styles.stale,
                            { backgroundColor: colors.warningContainer },
                        ]}
                    >
                        <Icon
                            source="history"
                            size={16}
                            color={colors.warning}
                        />
                        <Text
                            variant="labelLarge"
                            style={{ color: colors.warning }}
                        >
                            {t('weather.stale')}
                        </Text>
                    </View>
                )}
                <Text variant="bodyMedium" style={muted}>
                    {t('weather.updated', {
                        time: fromToday
                            ? formats.time(fetchedAt)
                            : formats.dateTime(fetchedAt),
                    })}
                </Text>
                {awayM !== null && (
                    <Text variant="bodyMedium" style={muted}>
                        {t('weather.away', {
                            distance: formats.distance(awayM),
                        })}
                    </Text>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    conditions: { paddingHorizontal: 16, gap: 12 },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    texts: { flex: 1, gap: 2 },
    temperature: { fontSize: 52 },
    age: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
        minHeight: 24,
    },
    stale: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 6,
    },
})
