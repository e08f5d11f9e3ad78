import { GAP_S } from '../point'
import { type Bridge, bridgeJump, heightOnBridge } from './jumps'
import { guessNoise, measureNoise, type Noise } from './noise'
import { type Height, LONGEST_REACH_S, type Sample } from './series'
import { type Trend, trendAround } from './trend'

/** A gust lasts up to 20 s. A median outvotes it in a window four times as long. */
const GUST_REACH_S = 42
/** Anything smaller is left to the 3 m rule. */
const SMALLEST_GUST_M = 1.5
/** How many scatters off the trend a sample must be. Once gusts are about, less will do. */
const GUST_SCATTERS = { calm: 5, gusty: 2.5 }
/** Nobody on foot or on a bicycle changes their vertical speed by this much in five seconds. */
const JOLT_MS = 1.5
/** One unmistakable gust marks the air as gusty for this long. */
const GUSTY_FOR_S = 1200
const UNMISTAKABLE_SCATTERS = 6
/** Gusts come with smaller ones that cannot be picked out. */
const GUSTY_NOISE_FACTOR = 2
/** Pressure noise is quick, so it is measured between neighbouring points. */
const NOISE_REACH_S = 7
/** The standard deviation of the air's wander, for each metre of measured deviation. */
const NOISE_PER_DEVIATION = 2

export interface Air {
    readonly noise: Noise
    readonly lastGustS: number
    /** Whether the last sample had to be replaced. */
    readonly wasDisturbed: boolean
    /** The way across the jump that is still ebbing. */
    readonly bridge: Bridge | null
}

export const CALM_AIR: Air = {
    noise: guessNoise(0.25),
    lastGustS: -Infinity,
    wasDisturbed: false,
    bridge: null,
}

/** A barometer that wakes up may first repeat an old value, which the next one gives away. */
export function isStaleStart(
    before: Sample | undefined,
    first: Sample,
    second: Sample,
): boolean {
    const wasSilent = !before || first.timeS - before.timeS > GAP_S
    const apartS = second.timeS - first.timeS
    return (
        wasSilent &&
        apartS <= GAP_S &&
        Math.abs(second.heightM - first.heightM) > JOLT_MS * apartS
    )
}

/** A gust leaves the trend and comes back to it. A climb leaves it for good. */
function comesBack({ offBeforeM, offAfterM }: Trend, limitM: number) {
    const isOnTrend = (offM: number) => offM <= limitM
    return offBeforeM.some(isOnTrend) && offAfterM.some(isOnTrend)
}

/** Three points off the trend, and the newest is the furthest: a gust would be dying by now. */
function keepsGoing({ offBeforeM, offM, offAfterM }: Trend, limitM: number) {
    const offsM = [...offBeforeM, offM, ...offAfterM]
    return (
        offsM.slice(-3).every((eachM) => eachM > limitM) &&
        offsM[offsM.length - 1] > Math.max(...offsM) - limitM
    )
}

function isGust(trend: Trend, isGusty: boolean): boolean {
    const scatters = isGusty ? GUST_SCATTERS.gusty : GUST_SCATTERS.calm
    const limitM = Math.max(SMALLEST_GUST_M, scatters * trend.scatterM)
    if (trend.offM <= limitM) return false
    if (comesBack(trend, limitM)) return true
    // At either end of the data it is too early to tell. Stairs must count, so calm air is believed.
    return (isGusty || trend.joltMs > JOLT_MS) && !keepsGoing(trend, limitM)
}

/** Two gusts in a row outvote the usual window, but not a wider one. */
function trendUnderJolt(samples: readonly Sample[], index: number) {
    const wide = trendAround(samples, index, LONGEST_REACH_S)
    const limitM = 2 * Math.max(SMALLEST_GUST_M, 1.5 * wide.scatterM)
    return wide.offM > limitM && comesBack(wide, limitM) ? wide : null
}

function findBridge(air: Air, samples: readonly Sample[], index: number) {
    if (air.bridge && samples[index].timeS < air.bridge.to.timeS)
        return air.bridge
    // The way down from a gust is a leap too, but no place to start a bridge from.
    return air.wasDisturbed ? null : bridgeJump(samples, index)
}

/** Replaces a gust with the trend beneath it. Every other sample passes untouched, so no crest is clipped. */
export function removeGust(
    air: Air,
    samples: readonly Sample[],
    index: number,
): { air: Air; height: Height } {
    const { timeS, heightM } = samples[index]
    const isGusty = timeS - air.lastGustS < GUSTY_FOR_S
    const trend = trendAround(samples, index, GUST_REACH_S)
    const isJolted = trend.joltMs > JOLT_MS

    let beneath = isGust(trend, isGusty) ? trend : null
    if (!beneath && isJolted) beneath = trendUnderJolt(samples, index)

    const isUnmistakable =
        beneath !== null &&
        isJolted &&
        trend.offM > UNMISTAKABLE_SCATTERS * trend.scatterM
    const bridge = findBridge(air, samples, index)
    const replacedM = bridge
        ? heightOnBridge(bridge, timeS)
        : (beneath?.heightM ?? null)
    const noise =
        replacedM !== null
            ? air.noise
            : measureNoise(air.noise, samples, index, NOISE_REACH_S)
    return {
        air: {
            noise,
            lastGustS: isUnmistakable ? timeS : air.lastGustS,
            wasDisturbed: replacedM !== null,
            bridge,
        },
        height: {
            heightM: replacedM ?? heightM,
            noiseM:
                NOISE_PER_DEVIATION *
                noise.deviationM *
                (isGusty ? GUSTY_NOISE_FACTOR : 1),
        },
    }
}
