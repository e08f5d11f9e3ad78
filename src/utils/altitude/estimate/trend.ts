import { clamp, median, type Sample, spanAround } from './series'

/** A straight line around one sample that a minority of wild samples cannot bend. */
export interface Trend {
    /** The line's height at the sample. */
    readonly heightM: number
    /** How far the sample is off the line, and how far its neighbours are, oldest first. */
    readonly offM: number
    readonly offBeforeM: readonly number[]
    readonly offAfterM: readonly number[]
    /** The median of those distances. It is large on a real crest, which no line fits. */
    readonly scatterM: number
    /** The sharpest change of vertical speed between one sample and the next. */
    readonly joltMs: number
}

export function trendAround(
    samples: readonly Sample[],
    index: number,
    reachS: number,
): Trend {
    const { first, last } = spanAround(samples, index, reachS)
    const speedsMs: number[] = []
    let joltMs = 0
    for (let i = first; i < last; i++) {
        const speedMs =
            (samples[i + 1].heightM - samples[i].heightM) /
            (samples[i + 1].timeS - samples[i].timeS)
        const speedBeforeMs = i > first ? speedsMs[i - first - 1] : speedMs
        joltMs = Math.max(joltMs, Math.abs(speedMs - speedBeforeMs))
        speedsMs.push(speedMs)
    }
    const slopeMs = speedsMs.length > 0 ? median(speedsMs) : 0
    const centreS = samples[index].timeS
    const near = samples.slice(first, last + 1)
    const heightsM = near.map(({ heightM }) => heightM)
    const levelledM = near.map(
        ({ timeS, heightM }) => heightM - slopeMs * (timeS - centreS),
    )
    const heightM = median(levelledM)
    const offsM = levelledM.map((levelM) => Math.abs(levelM - heightM))
    return {
        // Where a lift stops, its line runs on to heights that were never reached.
        heightM: clamp(heightM, Math.min(...heightsM), Math.max(...heightsM)),
        offM: offsM[index - first],
        offBeforeM: offsM.slice(0, index - first),
        offAfterM: offsM.slice(index - first + 1),
        scatterM: median(offsM),
        joltMs,
    }
}
