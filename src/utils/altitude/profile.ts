import type { Sample } from './estimate/series'
import { GAP_S } from './point'

/** About one column for every two dp of a phone's chart. */
const COLUMN_COUNT = 150
const TICK_STEPS = [1, 2, 5, 10]

/** The lowest and highest sample of each column, in order of time, with both ends of the stretch. */
function reduceStretch(
    stretch: readonly Sample[],
    columnOf: (sample: Sample) => number,
): Sample[] {
    const kept = new Set([stretch[0]])
    let [low, high] = [stretch[0], stretch[0]]
    const keepColumn = () => {
        kept.add(low.timeS < high.timeS ? low : high)
        kept.add(low.timeS < high.timeS ? high : low)
    }
    for (const sample of stretch) {
        if (columnOf(sample) !== columnOf(low)) {
            keepColumn()
            low = high = sample
        }
        if (sample.heightM < low.heightM) low = sample
        if (sample.heightM > high.heightM) high = sample
    }
    keepColumn()
    return [...kept.add(stretch[stretch.length - 1])]
}

/**
 * Splits a profile at its gaps and thins it to a few hundred vertices, keeping every column's
 * peak and dip. A gap narrower than a column could not be seen, so it does not split the line.
 */
export function drawableStretches(profile: readonly Sample[]): Sample[][] {
    if (profile.length === 0) return []
    const fromS = profile[0].timeS
    const columnS =
        (profile[profile.length - 1].timeS - fromS) / COLUMN_COUNT || 1
    const longestStepS = Math.max(GAP_S, columnS)

    const stretches: Sample[][] = []
    let lastS = -Infinity
    for (const sample of profile) {
        if (sample.timeS - lastS > longestStepS) stretches.push([])
        stretches[stretches.length - 1].push(sample)
        lastS = sample.timeS
    }
    return stretches.map((stretch) =>
        reduceStretch(stretch, ({ timeS }) =>
            Math.floor((timeS - fromS) / columnS),
        ),
    )
}

function multiplesOf(step: number, first: number, last: number): number[] {
    return Array.from(
        { length: last - first + 1 },
        (_, i) => (first + i) * step,
    )
}

/** Three to six round heights that enclose the range, at least `smallestSpan` apart so that noise stays flat. */
export function heightTicks(
    low: number,
    high: number,
    smallestSpan: number,
): number[] {
    const margin = Math.max(smallestSpan - (high - low), 0) / 2
    const roughStep = (high - low + 2 * margin) / 4
    const magnitude = 10 ** Math.floor(Math.log10(roughStep))
    const step =
        magnitude *
        (TICK_STEPS.find((size) => size * magnitude >= roughStep) ?? 10)
    return multiplesOf(
        step,
        Math.floor((low - margin) / step),
        Math.ceil((high + margin) / step),
    )
}

const TIME_STEPS_MIN = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360]
const MOST_TIME_STEPS = 4

/** Round times within the range, in seconds. */
export function timeTicks(fromS: number, toS: number): number[] {
    const roughMin = (toS - fromS) / 60 / MOST_TIME_STEPS
    const stepS =
        60 *
        (TIME_STEPS_MIN.find((size) => size >= roughMin) ??
            Math.ceil(roughMin / 720) * 720)
    return multiplesOf(stepS, Math.ceil(fromS / stepS), Math.floor(toS / stepS))
}
