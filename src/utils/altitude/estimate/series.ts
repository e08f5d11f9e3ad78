/** No stage looks further than this from the point it works on, so older points are final. */
export const LONGEST_REACH_S = 120

/** One source's height at one moment. */
export interface Sample {
    readonly timeS: number
    readonly heightM: number
}

/** What a cleaning stage makes of one sample. */
export interface Height {
    readonly heightM: number
    /** How far the source is wandering just now, as one standard deviation. */
    readonly noiseM: number
}

export function clamp(value: number, low: number, high: number): number {
    return Math.min(Math.max(value, low), high)
}

export function median(values: readonly number[]): number {
    const sorted = new Float64Array(values).sort()
    const middle = (sorted.length - 1) / 2
    return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
}

/** The first and last index of the samples within `reachS` of the one at `index`. */
export function spanAround(
    samples: readonly Sample[],
    index: number,
    reachS: number,
): { first: number; last: number } {
    const fromS = samples[index].timeS - reachS
    const toS = samples[index].timeS + reachS
    let first = index
    let last = index
    while (first > 0 && samples[first - 1].timeS >= fromS) first--
    while (last + 1 < samples.length && samples[last + 1].timeS <= toS) last++
    return { first, last }
}
