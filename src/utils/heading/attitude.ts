import { normaliseDegrees, RADIANS_PER_DEGREE } from '../geo/position'
import { add, cross, dot, length, unit, type Vector, ZERO } from './vector'

/** How the phone is held. Only the directions of the two vectors matter. */
export interface Attitude {
    /** Away from the ground. */
    readonly up: Vector
    /** Along the magnetic field. */
    readonly field: Vector
}

export interface AttitudeReading extends Attitude {
    /** The field's strength in microtesla, which a browser does not tell. */
    readonly strengthUT: number | null
}

export interface AttitudeSample extends AttitudeReading {
    readonly timeMs: number
}

/** Long enough to even out a hand's tremor, short enough to follow a turn. */
export const SMOOTHING_MS = 400

/** A field within about a degree of the vertical points to no north. */
const LEAST_HORIZONTAL_SHARE = 0.02

/** The top edge hands over to the back as the phone rises between these two angles. */
const HAND_OVER_FROM_DEG = 50
const HAND_OVER_TO_DEG = 70

/** The mean attitude over the smoothing time that ends at `untilMs`; null without samples. */
export function smoothedAttitude(
    samples: readonly AttitudeSample[],
    untilMs: number,
): Attitude | null {
    const recent = samples.filter(
        ({ timeMs }) => timeMs > untilMs - SMOOTHING_MS && timeMs <= untilMs,
    )
    if (recent.length === 0) return null
    return {
        up: recent.reduce((sum, { up }) => add(sum, up), ZERO),
        field: recent.reduce((sum, { field }) => add(sum, field), ZERO),
    }
}

/** Where an axis of the phone points, clockwise from magnetic north, whatever the tilt. */
export function azimuthDeg(attitude: Attitude, axis: Vector): number | null {
    const up = unit(attitude.up)
    const east = cross(unit(attitude.field), up)
    if (length(east) < LEAST_HORIZONTAL_SHARE) return null
    const north = cross(up, east)
    return normaliseDegrees(
        Math.atan2(dot(axis, east), dot(axis, north)) / RADIANS_PER_DEGREE,
    )
}

/** How far a direction points above the horizon, -90 to 90. */
export function elevationDeg({ up }: Attitude, direction: Vector): number {
    const sine = dot(unit(up), unit(direction))
    return Math.asin(clamp(sine, -1, 1)) / RADIANS_PER_DEGREE
}

/**
 * The way the user faces, from magnetic north: where the top edge points, or the
 * back of the phone once it is held so upright that the top edge points at the sky.
 */
export function magneticHeadingDeg(attitude: Attitude): number | null {
    const raisedDeg = elevationDeg(attitude, { x: 0, y: 1, z: 0 })
    const backShare = clamp(
        (raisedDeg - HAND_OVER_FROM_DEG) /
            (HAND_OVER_TO_DEG - HAND_OVER_FROM_DEG),
        0,
        1,
    )
    return azimuthDeg(attitude, { x: 0, y: 1 - backShare, z: -backShare })
}

/** The attitude for the Z-X'-Y'' angles, in degrees, of a W3C absolute orientation event. */
export function attitudeFromEuler(
    alpha: number,
    beta: number,
    gamma: number,
): Attitude {
    const angles = [alpha, beta, gamma].map((deg) => deg * RADIANS_PER_DEGREE)
    const [sinA, sinB, sinG] = angles.map(Math.sin)
    const [cosA, cosB, cosG] = angles.map(Math.cos)
    return {
        up: { x: -cosB * sinG, y: sinB, z: cosB * cosG },
        field: {
            x: cosG * sinA + cosA * sinB * sinG,
            y: cosA * cosB,
            z: sinA * sinG - cosA * cosG * sinB,
        },
    }
}

/** The same attitude in the axes of a page that has turned with the phone, anticlockwise. */
export function inScreenAxes(
    { up, field }: Attitude,
    screenAngleDeg: number,
): Attitude {
    const sin = Math.sin(screenAngleDeg * RADIANS_PER_DEGREE)
    const cos = Math.cos(screenAngleDeg * RADIANS_PER_DEGREE)
    const turn = ({ x, y, z }: Vector) => ({
        x: x * cos - y * sin,
        y: x * sin + y * cos,
        z,
    })
    return { up: turn(up), field: turn(field) }
}

/** The turn from one direction to another the short way, -180 to 180, clockwise positive. */
export function shortestTurnDeg(fromDeg: number, toDeg: number): number {
    return normaliseDegrees(toDeg - fromDeg + 180) - 180
}

function clamp(value: number, least: number, most: number): number {
    return Math.min(most, Math.max(least, value))
}
