import { model } from 'geomagnetism'

import { normaliseDegrees, type Position } from '../geo/position'

/** The Earth's magnetic field at a place, according to the World Magnetic Model. */
export interface EarthField {
    /** From true north to magnetic north, east positive. */
    readonly declinationDeg: number
    /** Below the horizon, so negative in the southern hemisphere. */
    readonly inclinationDeg: number
    readonly strengthUT: number
    readonly horizontalUT: number
    /** The date is outside the model's five years; the values are those of its nearer end. */
    readonly outOfDate: boolean
}

// The span of WMM2025 in the geomagnetism package, which throws beyond it.
const MODEL_FROM_MS = Date.parse('2024-11-13T03:00:00Z')
const MODEL_UNTIL_MS = Date.parse('2029-11-13T03:00:00Z')

/** The field at sea level; the height of a mountain makes no difference to a compass. */
export function earthFieldAt(
    { lat, lon }: Position,
    timeMs: number,
): EarthField {
    const modelMs = Math.min(MODEL_UNTIL_MS, Math.max(MODEL_FROM_MS, timeMs))
    const { decl, incl, f, h } = model(new Date(modelMs)).point([lat, lon])
    return {
        declinationDeg: decl,
        inclinationDeg: incl,
        strengthUT: f / 1000,
        horizontalUT: h / 1000,
        outOfDate: modelMs !== timeMs,
    }
}

/** True heading = magnetic heading + declination. */
export function trueHeadingDeg(
    magneticDeg: number,
    declinationDeg: number,
): number {
    return normaliseDegrees(magneticDeg + declinationDeg)
}
