import type { Position } from '../../utils/geo/position'
import {
    type AttitudeSample,
    magneticHeadingDeg,
    smoothedAttitude,
} from '../../utils/heading/attitude'
import { type EarthField, earthFieldAt } from '../../utils/heading/earthField'
import { TRUST_WINDOW_MS } from '../../utils/heading/trust'
import { listenToAttitude } from './attitudeSensors'
import { shareStream } from './sharedStream'

const DAY_MS = 86_400_000

let samples: readonly AttitudeSample[] = []
let lastField: { key: string; field: EarthField } | undefined

/**
 * Runs the compass sensors until the returned function is called, and reports the
 * smoothed magnetic heading at their rate, about twenty times a second.
 */
export const watchHeading = shareStream<number>(
    (emit) =>
        listenToAttitude((reading) => {
            samples = [...recentSamples(), { ...reading, timeMs: Date.now() }]
            const degrees = magneticHeadingNow()
            if (degrees !== null) emit(degrees)
        }),
    { wantedInBackground: false },
)

/** The samples of the last two seconds, oldest first. */
export function recentSamples(): readonly AttitudeSample[] {
    const nowMs = Date.now()
    return samples.filter(
        ({ timeMs }) => timeMs > nowMs - TRUST_WINDOW_MS && timeMs <= nowMs,
    )
}

/** Whether the sensors have reported at all since the app started. */
export function haveSensorsReported(): boolean {
    return samples.length > 0
}

/** The heading at the last sample, or null if there is no recent one. */
export function magneticHeadingNow(): number | null {
    const recent = recentSamples()
    const last = recent.at(-1)
    const attitude = last && smoothedAttitude(recent, last.timeMs)
    return attitude ? magneticHeadingDeg(attitude) : null
}

/** The Earth's field today, worked out again only each day and each kilometre or so. */
export function earthFieldToday(position: Position | null): EarthField | null {
    if (!position) return null
    const nowMs = Date.now()
    const key = [
        position.lat.toFixed(2),
        position.lon.toFixed(2),
        Math.floor(nowMs / DAY_MS),
    ].join()
    if (lastField?.key !== key) {
        lastField = { key, field: earthFieldAt(position, nowMs) }
    }
    return lastField.field
}
