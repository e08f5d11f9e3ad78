import { useEffect } from 'react'
import type { EarthField } from '../../utils/heading/earthField'
import { judgeTrust, type Trust } from '../../utils/heading/trust'
import { hasCompassSensor } from './attitudeSensors'
import { haveSensorsReported, recentSamples, watchHeading } from './heading'
import { usePolled } from './usePolled'
import { useSensorPresence } from './useSensorPresence'

export type CompassStatus = 'starting' | 'missing' | Trust

const INTERVAL_MS = 500
/** Silence is the only way in which some browsers say that they have no sensor. */
const MISSING_AFTER_MS = 1500
/** A prompt must stay long enough to be read, and not flicker at the threshold. */
const DOUBT_LASTS_MS = 3000

let lastDoubt: { trust: Trust; timeMs: number } | undefined

/** Whether there is a compass and it can be believed. The sensors run while `enabled`. */
export function useCompassStatus(
    expected: EarthField | null,
    enabled: boolean,
): CompassStatus {
    const present = useSensorPresence(hasCompassSensor)
    const running = enabled && present === true

    useEffect(
        () => (running ? watchHeading(() => undefined) : undefined),
        [running],
    )
    const polled = usePolled(
        (runningMs) => statusAfter(runningMs, expected),
        INTERVAL_MS,
        running,
    )

    return polled ?? (present === false ? 'missing' : 'starting')
}

function statusAfter(
    runningMs: number,
    expected: EarthField | null,
): CompassStatus {
    if (!haveSensorsReported()) {
        return runningMs >= MISSING_AFTER_MS ? 'missing' : 'starting'
    }
    const trust = judgeTrust(recentSamples(), expected)
    if (trust !== 'good') lastDoubt = { trust, timeMs: Date.now() }
    return lastDoubt && Math.abs(Date.now() - lastDoubt.timeMs) < DOUBT_LASTS_MS
        ? lastDoubt.trust
        : 'good'
}
