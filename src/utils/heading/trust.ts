import { RADIANS_PER_DEGREE } from '../geo/position'
import { type AttitudeSample, elevationDeg } from './attitude'
import type { EarthField } from './earthField'
import { add, length, scale, unit } from './vector'

/**
 * - `unsteady`: the readings jump about.
 * - `disturbed`: the field is not the Earth's, from iron nearby or a sensor out of calibration.
 * - `polar`: so near a magnetic pole that no compass works.
 */
export type Trust = 'good' | 'unsteady' | 'disturbed' | 'polar'

/** The span of samples that a judgement needs. */
export const TRUST_WINDOW_MS = 2000

/** NOAA's "blackout zone". */
const LEAST_HORIZONTAL_UT = 2
/** The Earth's field is between 22 and 67 µT everywhere. */
const ANYWHERE_UT = { least: 20, most: 72 }
const STRENGTH_TOLERANCE = 0.2
const INCLINATION_TOLERANCE_DEG = 15
/** A calibrated sensor reads the same strength however it is turned. */
const MOST_STRENGTH_SPREAD = 0.08
const MOST_JITTER_DEG = 4
const LEAST_STEPS_FOR_JITTER = 5

/**
 * Whether recent samples can be believed. expo-sensors drops the system's own accuracy,
 * so they are held against each other and, where the place is known, against the model.
 */
export function judgeTrust(
    samples: readonly AttitudeSample[],
    expected: EarthField | null,
): Trust {
    if (expected && expected.horizontalUT < LEAST_HORIZONTAL_UT) return 'polar'

    const strengths = samples.flatMap(({ strengthUT }) => strengthUT ?? [])
    if (strengths.length > 0) {
        if (!isEarthField(samples, mean(strengths), expected)) {
            return 'disturbed'
        }
        if (relativeSpread(strengths) > MOST_STRENGTH_SPREAD) return 'unsteady'
    }
    return jitterDeg(samples) > MOST_JITTER_DEG ? 'unsteady' : 'good'
}

function isEarthField(
    samples: readonly AttitudeSample[],
    strengthUT: number,
    expected: EarthField | null,
): boolean {
    if (!expected) {
        return strengthUT >= ANYWHERE_UT.least && strengthUT <= ANYWHERE_UT.most
    }
    const inclinationDeg = -mean(
        samples.map((sample) => elevationDeg(sample, sample.field)),
    )
    return (
        Math.abs(strengthUT / expected.strengthUT - 1) <= STRENGTH_TOLERANCE &&
        Math.abs(inclinationDeg - expected.inclinationDeg) <=
            INCLINATION_TOLERANCE_DEG
    )
}

/**
 * How far the field's direction doubles back from one step to the next, on average.
 * A turn of the phone, however fast, goes one way and adds next to nothing.
 */
function jitterDeg(samples: readonly AttitudeSample[]): number {
    const directions = samples.map(({ field }) => unit(field))
    const steps = directions
        .slice(1)
        .map((direction, index) => add(direction, scale(directions[index], -1)))
        .filter((step) => length(step) > 0)
    if (steps.length < LEAST_STEPS_FOR_JITTER) return 0

    const doubledBack = steps.slice(1).map((step, index) => {
        const before = steps[index]
        return (length(before) + length(step) - length(add(before, step))) / 2
    })
    return mean(doubledBack) / RADIANS_PER_DEGREE
}

function mean(values: readonly number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length
}

function relativeSpread(values: readonly number[]): number {
    const middle = mean(values)
    return Math.sqrt(mean(values.map((value) => (value / middle - 1) ** 2)))
}
