import { LONGEST_REACH_S, type Sample, spanAround } from './series'

/** From standing to this vertical speed within one point: only a fast lift does that. */
const LEAP_MS = 2
/** A lift keeps going. A jump has done all it will do after this many points. */
const LEAP_POINTS = 3
/** What is half gone this soon is a gust, which the trend beneath it replaces better. */
const GUST_POINTS = 4

/** The samples on either side of a jump. */
export interface Bridge {
    readonly from: Sample
    readonly to: Sample
}

const speedMs = (from: Sample, to: Sample) =>
    (to.heightM - from.heightM) / (to.timeS - from.timeS)

/**
 * A knock or water on the sensor makes pressure leap and then ebb back over a minute or so, too
 * long for a gust. If such a jump starts at `index`, this returns the way across it.
 */
export function bridgeJump(
    samples: readonly Sample[],
    index: number,
): Bridge | null {
    if (index < 2) return null
    const from = samples[index - 1]
    const leapMs = speedMs(from, samples[index])
    const wasSteady =
        Math.abs(speedMs(samples[index - 2], from)) < Math.abs(leapMs) / 2
    if (Math.abs(leapMs) < LEAP_MS || !wasSteady) return null

    const { last } = spanAround(samples, index, LONGEST_REACH_S)
    const awayM = samples
        .slice(index, last + 1)
        .map(({ heightM }) => Math.sign(leapMs) * (heightM - from.heightM))
    const furthestM = Math.max(...awayM)
    const peak = awayM.indexOf(furthestM)
    let end = awayM.findIndex((m, i) => i > peak && m < furthestM / 2)
    if (peak >= LEAP_POINTS || end <= GUST_POINTS) return null
    while (
        end + 1 < awayM.length &&
        awayM[end] > 0 &&
        awayM[end + 1] <= awayM[end]
    )
        end++
    return { from, to: samples[index + end] }
}

export function heightOnBridge({ from, to }: Bridge, timeS: number): number {
    return from.heightM + speedMs(from, to) * (timeS - from.timeS)
}
