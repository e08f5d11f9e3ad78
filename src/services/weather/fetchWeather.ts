import type { WeatherFailure } from '../../stores/weather'
import type { Position } from '../../utils/geo/position'
import { parseJson } from '../../utils/json'
import {
    currentWeatherUrl,
    snapshotFromReply,
} from '../../utils/weather/openMeteo'
import type { WeatherSnapshot } from '../../utils/weather/snapshot'

type Answer = WeatherSnapshot | WeatherFailure

const TIME_OUT_MS = 8000

/** Asks Open-Meteo once. It never rejects: what went wrong is the answer. */
export function fetchWeather(position: Position): Promise<Answer> {
    return new Promise((resolve) => {
        const request = new AbortController()
        // The timer itself answers, so that a body that stalls half-way is timed out too.
        const timer = setTimeout(() => {
            resolve('timedOut')
            request.abort()
        }, TIME_OUT_MS)
        void ask(position, request.signal)
            .catch(() => 'unreachable' as const)
            .then((answer) => {
                clearTimeout(timer)
                resolve(answer)
            })
    })
}

async function ask(position: Position, signal: AbortSignal): Promise<Answer> {
    const response = await fetch(currentWeatherUrl(position), {
        signal,
        credentials: 'omit',
    })
    if (!response.ok) return 'refused'
    const reply = parseJson(await response.text())
    return snapshotFromReply(reply, position, Date.now()) ?? 'unreadable'
}
