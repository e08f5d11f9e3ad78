import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { useLocation } from '../../services/location/location'
import { useOffline } from '../../services/network'
import { useCachedWeather } from '../../services/weather/cachedWeather'
import { refreshByHand, refreshIfDue } from '../../services/weather/refresh'
import { givesFixes } from '../../stores/location'
import { showNotice } from '../../stores/notices'
import { useWeatherRequests, type WeatherFailure } from '../../stores/weather'
import { distanceM } from '../../utils/geo/position'
import { hasAged, isFromElsewhere } from '../../utils/weather/freshness'

/** What stands between the user and current weather. */
type WeatherProblem = WeatherFailure | 'offline' | 'noAccess' | 'noFix'

/** The weather for the tab, refreshed when it opens if that is due. */
export function useWeather(focused: boolean) {
    const { t } = useTranslation()
    const { access, lastFix: position } = useLocation()
    const offline = useOffline()
    const { loaded, snapshot, nowMs } = useCachedWeather()
    const { loading, failure } = useWeatherRequests()

    const canFetch = position !== null && !offline
    const elsewhere =
        snapshot !== null &&
        position !== null &&
        isFromElsewhere(snapshot, position)
    const noPosition =
        givesFixes(access) || access === 'unknown' ? 'noFix' : 'noAccess'
    const obstacle = offline ? 'offline' : noPosition

    const refreshAutomatically = useEffectEvent(() => {
        if (position) void refreshIfDue(position)
    })
    // Not at each fix, or a failing service would be asked every second.
    useEffect(() => {
        if (!focused || !canFetch) return
        refreshAutomatically()
        const appState = AppState.addEventListener('change', (state) => {
            if (state === 'active') refreshAutomatically()
        })
        return () => {
            appState.remove()
        }
    }, [focused, canFetch, elsewhere])

    async function refresh() {
        if (!canFetch) {
            showNotice(
                t(
                    `weather.cannotRefresh.${offline ? 'offline' : 'noPosition'}`,
                ),
            )
            return
        }
        const { waitS } = await refreshByHand(position)
        if (waitS > 0) showNotice(t('weather.tooSoon', { seconds: waitS }))
    }

    const problem: WeatherProblem | null = canFetch ? failure : obstacle
    return {
        loaded,
        loading,
        snapshot,
        nowMs,
        problem,
        stale:
            snapshot !== null &&
            (offline ||
                failure !== null ||
                elsewhere ||
                hasAged(snapshot, nowMs)),
        /** How far away the snapshot's place is, if too far to be the weather here. */
        awayM: elsewhere ? distanceM(snapshot, position) : null,
        refresh,
    }
}
