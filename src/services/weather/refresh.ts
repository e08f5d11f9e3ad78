import {
    newestSnapshot,
    storedWeather,
    useWeatherRequests,
} from '../../stores/weather'
import type { Position } from '../../utils/geo/position'
import { isRefreshDue, manualRefreshWaitS } from '../../utils/weather/freshness'
import { fetchWeather } from './fetchWeather'

/** Fetches unless the cached snapshot is recent and from nearby. */
export async function refreshIfDue(position: Position): Promise<void> {
    await storedWeather.load()
    if (isRefreshDue(newestSnapshot(), position, Date.now())) {
        await refresh(position)
    } else {
        useWeatherRequests.setState({ failure: null })
    }
}

/** Fetches at the user's wish, unless it is too soon: then it gives the seconds to wait. */
export async function refreshByHand(
    position: Position,
): Promise<{ waitS: number }> {
    const waitS = manualRefreshWaitS(
        useWeatherRequests.getState().lastManualMs,
        Date.now(),
    )
    if (waitS === 0) {
        useWeatherRequests.setState({ lastManualMs: Date.now() })
        await refresh(position)
    }
    return { waitS }
}

async function refresh(position: Position): Promise<void> {
    if (useWeatherRequests.getState().loading) return
    useWeatherRequests.setState({ loading: true })
    const answer = await fetchWeather(position)
    if (typeof answer === 'string') {
        useWeatherRequests.setState({ loading: false, failure: answer })
        return
    }
    useWeatherRequests.setState({
        loading: false,
        failure: null,
        fetched: answer,
    })
    await storedWeather.update(() => ({ snapshot: answer }))
}
