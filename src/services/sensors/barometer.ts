import { useEffect } from 'react'

import { hasPressureSensor, listenToPressure } from './pressureSensor'
import { shareStream } from './sharedStream'
import { usePolled } from './usePolled'
import { useSensorPresence } from './useSensorPresence'

export interface PressureReading {
    readonly hPa: number
    /** When it arrived, by `Date.now()`: the sensors' own clock counts from boot. */
    readonly timeMs: number
}

/**
 * - `starting`: no reading yet.
 * - `missing`: the device has no barometer.
 * - `silent`: it has one that says nothing, as on iOS once Motion is refused.
 */
export type BarometerState =
    | { readonly status: 'live'; readonly hPa: number }
    | { readonly status: 'starting' | 'missing' | 'silent'; readonly hPa: null }

/** Android stops the sensor, without a word, whenever the app leaves the screen. */
const PRESSURE_EXPIRES_MS = 6000

/** From above the highest summit to below the deepest mine. */
const PLAUSIBLE_HPA = { least: 200, most: 1600 }
const SCREEN_INTERVAL_MS = 1000

let lastReading: PressureReading | null = null

export const hasBarometer = hasPressureSensor

/** Calls the listener once or twice a second, until the returned function is called. */
export const watchPressure = shareStream<PressureReading>(
    (emit) =>
        listenToPressure((hPa) => {
            if (!(hPa >= PLAUSIBLE_HPA.least && hPa <= PLAUSIBLE_HPA.most))
                return
            lastReading = { hPa, timeMs: Date.now() }
            emit(lastReading)
        }),
    { wantedInBackground: true },
)

/** The last reading, unless it has expired. There are readings only while someone watches. */
export function currentPressure(): PressureReading | null {
    return lastReading &&
        Math.abs(Date.now() - lastReading.timeMs) <= PRESSURE_EXPIRES_MS
        ? lastReading
        : null
}

/** The pressure for a screen, once a second. The sensor runs while `enabled`. */
export function useBarometer(enabled: boolean): BarometerState {
    const present = useSensorPresence(hasBarometer)
    const running = enabled && present === true

    useEffect(
        () => (running ? watchPressure(() => undefined) : undefined),
        [running],
    )
    const polled = usePolled(barometerStateAfter, SCREEN_INTERVAL_MS, running)

    return (
        polled ?? {
            status: present === false ? 'missing' : 'starting',
            hPa: null,
        }
    )
}

function barometerStateAfter(runningMs: number): BarometerState {
    const reading = currentPressure()
    if (reading) return { status: 'live', hPa: reading.hPa }
    return {
        status: runningMs > PRESSURE_EXPIRES_MS ? 'silent' : 'starting',
        hPa: null,
    }
}
