import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'

import { SectionTitle } from '../../components/SectionTitle'
import { SwitchRow } from '../../components/SwitchRow'
import { WarningStrip } from '../../components/WarningStrip'
import { useAppTheme } from '../../context/themes'
import { elapsedS } from '../../services/tracking/recorder'
import { LIVE_SPAN_S } from '../../services/tracking/recording'
import { type LiveSession, useTracking } from '../../stores/altitude'
import { POINT_INTERVAL_S } from '../../utils/altitude/point'
import { stopwatchText } from '../../utils/altitude/session'
import { Hint } from './Hint'
import { ProfileChart } from './ProfileChart'
import { TotalsCard } from './TotalsCard'

/** A source that has missed three points is no longer in use. */
const IN_USE_S = 3 * POINT_INTERVAL_S

function sourceInUse({ heardS }: LiveSession, nowS: number) {
    const hasGps = nowS - heardS.gps <= IN_USE_S
    if (nowS - heardS.barometer <= IN_USE_S)
        return hasGps ? 'both' : 'barometer'
    return hasGps ? 'gps' : 'none'
}

function useElapsedS(): number {
    const [seconds, setSeconds] = useState(elapsedS)
    useEffect(() => {
        const timer = setInterval(() => {
            setSeconds((shownS) => Math.max(shownS, elapsedS()))
        }, 1000)
        return () => {
            clearInterval(timer)
        }
    }, [])
    return seconds
}

interface RunningSessionProps {
    readonly live: LiveSession
    readonly hasBarometer: boolean
}

export function RunningSession({ live, hasBarometer }: RunningSessionProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { isForegroundOnly, keepScreenOn } = useTracking()
    const nowS = useElapsedS()
    // The axis moves on a point at a time, also through a gap.
    const toS = Math.max(
        nowS - (nowS % POINT_INTERVAL_S),
        live.profile.at(-1)?.timeS ?? 0,
    )
    const fromS = Math.max(toS - LIVE_SPAN_S, 0)
    const profile = live.profile.filter(({ timeS }) => timeS >= fromS)

    return (
        <>
            {live.hasUnsavedPoints && (
                <WarningStrip
                    icon="content-save-alert"
                    text={t('altitude.unsaved')}
                    style={styles.unsaved}
                />
            )}
            <TotalsCard totals={live.totals}>
                <View accessible>
                    <View style={styles.stopwatch}>
                        <Icon
                            source="record-circle"
                            size={20}
                            color={colors.tertiary}
                        />
                        <Text variant="titleMedium">
                            {t('altitude.elapsed')}
                        </Text>
                        <Text variant="titleLarge">{stopwatchText(nowS)}</Text>
                    </View>
                    <Text
                        variant="bodyMedium"
                        style={{ color: colors.onSurfaceVariant }}
                    >
                        {t(`altitude.source.${sourceInUse(live, nowS)}`)}
                    </Text>
                </View>
            </TotalsCard>
            <SectionTitle>{t('altitude.chart.live')}</SectionTitle>
            {profile.length > 0 ? (
                <ProfileChart
                    profile={profile}
                    fromS={fromS}
                    toS={toS}
                    height={150}
                />
            ) : (
                <Hint>{t('altitude.chart.waiting')}</Hint>
            )}
            {isForegroundOnly ? (
                <WarningStrip
                    icon="cellphone"
                    text={t('altitude.foregroundOnly')}
                    style={styles.foregroundOnly}
                />
            ) : (
                <SwitchRow
                    title={t('altitude.keepScreenOn')}
                    description={t(
                        Platform.OS === 'android' && hasBarometer
                            ? 'altitude.keepScreenOnAndroid'
                            : 'altitude.keepScreenOnHint',
                    )}
                    value={keepScreenOn}
                    onChange={(value) => {
                        useTracking.setState({ keepScreenOn: value })
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    stopwatch: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
    },
    unsaved: { marginBottom: 12 },
    foregroundOnly: { marginTop: 12 },
})
