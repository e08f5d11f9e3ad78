import { clamp, type Sample, spanAround } from './series'

/** A first guess counts as two minutes of samples. */
const GUESS_WEIGHT = 24
/** Reception and wind change with the ground, so the measure forgets over a quarter of an hour. */
const MEMORY = 180
/** A real crest is far off the chord too; capping each sample keeps hills from passing as noise. */
const LARGEST_SURPRISE = 2
/** A source that repeats itself exactly must not bring the measure to a zero it cannot leave. */
const SMALLEST_DEVIATION_M = 0.05

/** A running measure of how far a source strays from a steady slope. */
export interface Noise {
    readonly deviationM: number
    /** How many samples the measure stands on. */
    readonly weight: number
}

export function guessNoise(deviationM: number): Noise {
    return { deviationM, weight: GUESS_WEIGHT }
}

/** Adds how far one sample lies off the chord between its neighbours `reachS` before and after. */
export function measureNoise(
    noise: Noise,
    samples: readonly Sample[],
    index: number,
    reachS: number,
): Noise {
    const { first, last } = spanAround(samples, index, reachS)
    const here = samples[index]
    const backS = here.timeS - samples[first].timeS
    const aheadS = samples[last].timeS - here.timeS
    if (Math.min(backS, aheadS) < reachS / 2) return noise

    const chordM =
        (samples[first].heightM * aheadS + samples[last].heightM * backS) /
        (backS + aheadS)
    const seenM = clamp(
        Math.abs(here.heightM - chordM),
        SMALLEST_DEVIATION_M,
        LARGEST_SURPRISE * noise.deviationM,
    )
    const weight = Math.min(noise.weight + 1, MEMORY)
    return {
        deviationM: noise.deviationM + (seenM - noise.deviationM) / weight,
        weight,
    }
}
