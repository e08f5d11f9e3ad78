import { useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ActionButton } from '../../components/ActionButton'
import { Screen } from '../../components/Screen'
import { useAppTheme } from '../../context/themes'
import { useLocation } from '../../services/location/location'
import { useBarometer } from '../../services/sensors/barometer'
import { stopRecording } from '../../services/tracking/recorder'
import { startTracking } from '../../services/tracking/startTracking'
import { useSeaLevelPressure } from '../../services/weather/cachedWeather'
import { useTracking } from '../../stores/altitude'
import { CurrentAltitude } from './CurrentAltitude'
import { RunningSession } from './RunningSession'
import { SessionList } from './SessionList'

export function AltitudeScreen() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { fix, lastFix } = useLocation()
    const barometer = useBarometer(useIsFocused())
    const seaLevelHpa = useSeaLevelPressure(lastFix)
    const { live } = useTracking()
    const hasPressure =
        barometer.status === 'live' || barometer.status === 'starting'

    return (
        <Screen title={t('common.more.altitude')} backTo="/more">
            <SessionList>
                <CurrentAltitude
                    fix={fix}
                    barometer={barometer}
                    seaLevelHpa={seaLevelHpa}
                />
                {live && (
                    <RunningSession live={live} hasBarometer={hasPressure} />
                )}
            </SessionList>
            <ActionButton
                mode="contained"
                icon={live ? 'stop' : 'play'}
                buttonColor={live ? colors.tertiary : colors.primary}
                textColor={live ? colors.onTertiary : colors.onPrimary}
                style={styles.button}
                contentStyle={styles.buttonContent}
                labelStyle={styles.buttonLabel}
                onPress={() =>
                    void (live
                        ? stopRecording()
                        : startTracking({ hasPressure, seaLevelHpa }))
                }
            >
                {t(live ? 'altitude.stop' : 'altitude.start')}
            </ActionButton>
        </Screen>
    )
}

const styles = StyleSheet.create({
    button: { marginHorizontal: 16, marginVertical: 8 },
    buttonContent: { minHeight: 56 },
    buttonLabel: { fontSize: 18, lineHeight: 24 },
})
