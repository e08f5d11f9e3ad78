import {
    type AttitudeSample,
    azimuthDeg,
    elevationDeg,
    shortestTurnDeg,
    smoothedAttitude,
    SMOOTHING_MS,
} from './attitude'
import { type EarthField, trueHeadingDeg } from './earthField'
import { judgeTrust } from './trust'
import type { Vector } from './vector'

export type Lens = 'back' | 'front'

export interface LensDirection {
    /** Clockwise from north, 0 <= degrees < 360. */
    readonly degrees: number
    readonly reference: 'TRUE' | 'MAGNETIC'
}

// Turning the phone from portrait to landscape turns it about these very axes.
const LENS_AXES: Record<Lens, Vector> = {
    back: { x: 0, y: 0, z: -1 },
    front: { x: 0, y: 0, z: 1 },
}

/** A picture of the ground or the sky faces no way. */
const STEEPEST_LENS_DEG = 70
/** In a faster swing the smoothed direction trails the lens by more than 5°. */
const MOST_SWING_DEG = 10

/**
 * The way a lens faces at `nowMs`: from true north where the Earth's field is known,
 * else from magnetic north. Null whenever it cannot be trusted, since a stamp is permanent.
 */
export function lensDirection(
    samples: readonly AttitudeSample[],
    lens: Lens,
    expected: EarthField | null,
    nowMs: number,
): LensDirection | null {
    const degrees = lensAzimuthDeg(samples, lens, nowMs)
    const justBefore = lensAzimuthDeg(samples, lens, nowMs - SMOOTHING_MS)
    if (
        degrees === null ||
        justBefore === null ||
        Math.abs(shortestTurnDeg(justBefore, degrees)) > MOST_SWING_DEG ||
        judgeTrust(samples, expected) !== 'good'
    ) {
        return null
    }
    return expected
        ? {
              degrees: trueHeadingDeg(degrees, expected.declinationDeg),
              reference: 'TRUE',
          }
        : { degrees, reference: 'MAGNETIC' }
}

function lensAzimuthDeg(
    samples: readonly AttitudeSample[],
    lens: Lens,
    atMs: number,
): number | null {
    const attitude = smoothedAttitude(samples, atMs)
    const axis = LENS_AXES[lens]
    return attitude &&
        Math.abs(elevationDeg(attitude, axis)) <= STEEPEST_LENS_DEG
        ? azimuthDeg(attitude, axis)
        : null
}
