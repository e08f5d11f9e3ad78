import { guessNoise, measureNoise, type Noise } from './noise'
import {
    clamp,
    type Height,
    LONGEST_REACH_S,
    type Sample,
    spanAround,
} from './series'

/** What a phone under open sky claims, for recordings that do not say. */
export const USUAL_ACCURACY_M = 6
/** Receivers claim about 1.4 times their standard deviation. */
const NOISE_PER_CLAIM = 0.7
/** A receiver that is still starting up claims far more than it will soon deliver. */
const LARGEST_FIRST_CLAIM_M = 10
/** GPS wanders over tens of seconds, so it is measured across about that long. */
const NOISE_REACH_S = 47
/** The standard deviation of such wander, for each metre of measured deviation. */
const NOISE_PER_DEVIATION = 1.4
/** Smoothing reaches this far at 1 m of noise, and grows with its square root. */
const REACH_AT_ONE_METRE_S = 32
const SHORTEST_REACH_S = 20
/** Smoothing rounds crests off. Their height is read from a line with a third of the reach. */
const CREST_REACH_SHARE = 0.35
/** Damps the slope where a few samples, seconds apart, are all there is. */
const SLOPE_DAMPING_S = 6
/** With samples on one side only (at the start, a gap or the live end) a line is about 1.7 times as noisy. */
const NOISE_PER_LOPSIDEDNESS = 2

/** Below this ground speed the user is standing, or climbing straight up. */
export const STILL_BELOW_MS = 0.4
/** Standing is the likelier of the two, so a change must then be larger by this share. It still counts. */
const NOISE_WHEN_STILL = 0.35

export interface GpsSample extends Sample {
    readonly accuracyM: number
    readonly isStill: boolean
}

export interface GpsHeight extends Height {
    /** What smoothing took off here: add it back at a turning point. */
    readonly crestM: number
}

/** Fits a straight line around one sample. Near and accurate samples weigh most. */
function fitLine(samples: readonly GpsSample[], index: number, reachS: number) {
    const { first, last } = spanAround(samples, index, reachS)
    const centreS = samples[index].timeS
    const sum = { weight: 0, t: 0, h: 0, tt: 0, th: 0, still: 0 }
    for (let i = first; i <= last; i++) {
        const { timeS, heightM, accuracyM, isStill } = samples[i]
        const t = timeS - centreS
        const weight =
            (1 - Math.abs(t) / (reachS + 1)) / (accuracyM * accuracyM)
        sum.weight += weight
        if (isStill) sum.still += weight
        sum.t += weight * t
        sum.h += weight * heightM
        sum.tt += weight * t * t
        sum.th += weight * t * heightM
    }
    const meanT = sum.t / sum.weight
    const meanH = sum.h / sum.weight
    const slope =
        (sum.th / sum.weight - meanT * meanH) /
        (sum.tt / sum.weight - meanT ** 2 + SLOPE_DAMPING_S ** 2)
    return {
        heightM: meanH - slope * meanT,
        lopsidedness: Math.abs(meanT) / reachS,
        stillness: sum.still / sum.weight,
    }
}

/** Smooths one GPS sample, more the noisier the receiver is. */
export function smoothGps(
    noiseBefore: Noise | null,
    samples: readonly GpsSample[],
    index: number,
): { noise: Noise; height: GpsHeight } {
    const { accuracyM } = samples[index]
    const noise = measureNoise(
        noiseBefore ??
            guessNoise(
                NOISE_PER_CLAIM * Math.min(accuracyM, LARGEST_FIRST_CLAIM_M),
            ),
        samples,
        index,
        NOISE_REACH_S,
    )
    // The measure misses slow wander and the claim is only rough, so each has half the say.
    const noiseM = Math.sqrt(
        NOISE_PER_DEVIATION * noise.deviationM * NOISE_PER_CLAIM * accuracyM,
    )
    const reachS = clamp(
        REACH_AT_ONE_METRE_S * Math.sqrt(noiseM),
        SHORTEST_REACH_S,
        LONGEST_REACH_S,
    )
    const smooth = fitLine(samples, index, reachS)
    const sharp = fitLine(samples, index, reachS * CREST_REACH_SHARE)
    return {
        noise,
        height: {
            heightM: smooth.heightM,
            crestM: sharp.heightM - smooth.heightM,
            noiseM:
                noiseM *
                (1 + NOISE_PER_LOPSIDEDNESS * smooth.lopsidedness) *
                (1 + NOISE_WHEN_STILL * smooth.stillness),
        },
    }
}
