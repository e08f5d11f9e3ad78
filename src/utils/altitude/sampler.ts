import { barometricAltitudeM } from './barometricAltitude'
import {
    type AltitudePoint,
    isWithin,
    PLAUSIBLE,
    POINT_INTERVAL_S,
    type Reading,
} from './point'

/** Points are rounded as they are made, so the log and the CSV hold exactly what was counted. */
function rounded(value: number, decimals: number): number {
    // Adding 0 turns -0, which text cannot hold, into 0.
    return Math.round(value * 10 ** decimals) / 10 ** decimals + 0
}

function roundedUnlessUnknown(value: number | null | undefined) {
    return isWithin(value, { min: 0, max: 99_999 }) ? rounded(value, 1) : null
}

function gpsPart({ gpsAltM, gpsAccuracyM, speedMs }: Reading) {
    if (!isWithin(gpsAltM, PLAUSIBLE.altitudeM)) return null
    return {
        gpsAltM: rounded(gpsAltM, 1),
        gpsAccuracyM: roundedUnlessUnknown(gpsAccuracyM) || null,
        speedMs: roundedUnlessUnknown(speedMs),
    }
}

function pressurePart({ pressureHpa, baroAltM }: Reading) {
    if (!isWithin(pressureHpa, PLAUSIBLE.pressureHpa)) return null
    return {
        pressureHpa: rounded(pressureHpa, 3),
        baroAltM: rounded(baroAltM ?? barometricAltitudeM(pressureHpa), 1),
    }
}

const NOTHING = {
    gpsAltM: null,
    gpsAccuracyM: null,
    speedMs: null,
    pressureHpa: null,
    baroAltM: null,
}

const slotOf = (timeS: number) => Math.floor(timeS / POINT_INTERVAL_S)

interface Waiting {
    readonly timeS: number
    readonly part: Partial<AltitudePoint>
}

/**
 * Turns readings into one point every five seconds, from the newest reading of each sensor.
 * Readings drive it, because Android stops timers in the background; silence makes no points.
 * Sampling its own points again gives the same points, which is why a shared CSV replays exactly.
 */
export class Sampler {
    private gps: Waiting | null = null
    private pressure: Waiting | null = null

    /** @param lastPointS The time of the last point, when a session goes on after a restart. */
    constructor(private lastPointS = -Infinity) {}

    /** Returns a point if this reading is the first of its five seconds. */
    add(reading: Reading): AltitudePoint | null {
        const timeS = rounded(reading.timeS, 2)
        const gps = gpsPart(reading)
        const pressure = pressurePart(reading)
        if (gps) this.gps = { timeS, part: gps }
        if (pressure) this.pressure = { timeS, part: pressure }
        const isDue = slotOf(timeS) > slotOf(this.lastPointS)
        return (gps ?? pressure) && isDue ? this.take(timeS) : null
    }

    /** The closing point, so that the last steps before Stop are not lost. */
    finish(): AltitudePoint | null {
        const timeS = Math.max(
            this.gps?.timeS ?? -Infinity,
            this.pressure?.timeS ?? -Infinity,
        )
        return timeS > this.lastPointS ? this.take(timeS) : null
    }

    private take(timeS: number): AltitudePoint {
        const ifFresh = (waiting: Waiting | null) =>
            waiting && Math.abs(timeS - waiting.timeS) <= POINT_INTERVAL_S
                ? waiting.part
                : null
        const point = {
            timeS,
            ...NOTHING,
            ...ifFresh(this.gps),
            ...ifFresh(this.pressure),
        }
        this.gps = this.pressure = null
        this.lastPointS = timeS
        return point
    }
}
