import { barometricAltitudeM } from './barometricAltitude'
import {
    type GpsSample,
    smoothGps,
    STILL_BELOW_MS,
    USUAL_ACCURACY_M,
} from './estimate/gpsHeight'
import { extendLeg, type Leg, reachOf, startLeg } from './estimate/legs'
import {
    extendLine,
    type Heights,
    type Line,
    startLine,
} from './estimate/merge'
import type { Noise } from './estimate/noise'
import {
    type Air,
    CALM_AIR,
    isStaleStart,
    removeGust,
} from './estimate/pressureHeight'
import { LONGEST_REACH_S, type Sample } from './estimate/series'
import { type AltitudePoint, POINT_INTERVAL_S } from './point'
import { countElevation, EMPTY_TALLY, type Tally } from './threeMetreRule'

export type { Source } from './estimate/merge'
export type { Sample } from './estimate/series'

/** A barometer that misses a point or two has not gone away, and GPS would only add noise. */
const BRIEF_SILENCE_S = 2.5 * POINT_INTERVAL_S

export interface Totals {
    readonly ascentM: number
    readonly descentM: number
    /** Null until there is a point. */
    readonly minM: number | null
    readonly maxM: number | null
}

export const NO_TOTALS: Totals = {
    ascentM: 0,
    descentM: 0,
    minM: null,
    maxM: null,
}

/** Everything the stages remember after one point. It is never changed, only replaced. */
interface Progress {
    /** How many points, fixes and pressures have been worked through. */
    readonly done: { points: number; gps: number; pressure: number }
    readonly gpsNoise: Noise | null
    readonly air: Air
    readonly walk: Walk | null
}

interface Walk {
    readonly line: Line
    readonly leg: Leg
    readonly tally: Tally
    readonly lowM: number
    readonly highM: number
}

function count(walk: Walk, turnM: number | null): Walk {
    if (turnM === null) return walk
    return {
        ...walk,
        tally: countElevation(walk.tally, turnM),
        lowM: Math.min(walk.lowM, turnM),
        highM: Math.max(walk.highM, turnM),
    }
}

function walkOn(walk: Walk | null, heights: Heights, point: AltitudePoint) {
    const line = extendLine(
        walk?.line ?? startLine(heights, weatherDatumM(point)),
        heights,
    )
    const { leg, turnM } = extendLeg(walk?.leg ?? startLeg(line), line)
    const tally = walk?.tally ?? EMPTY_TALLY
    const lowM = Math.min(walk?.lowM ?? Infinity, line.heightM)
    const highM = Math.max(walk?.highM ?? -Infinity, line.heightM)
    return count({ line, leg, tally, lowM, highM }, turnM)
}

/** Only the first point's sea-level pressure is used, so a weather refresh moves nothing. */
function weatherDatumM({ pressureHpa, baroAltM }: AltitudePoint): number {
    if (pressureHpa === null || baroAltM === null) return 0
    return baroAltM - barometricAltitudeM(pressureHpa)
}

/**
 * Runs points through the stages: clean each source, merge them into one line, find its turning
 * points, and give those to the 3 m rule. A point is final two minutes after it came; the newer
 * ones are worked out afresh for each answer. So the cost of a point does not grow with the
 * session, and the answer depends only on the points, not on when it was asked for.
 */
export class AscentTracker {
    private readonly points: AltitudePoint[] = []
    private readonly fixes: GpsSample[] = []
    private readonly pressures: Sample[] = []
    private readonly finalLine: Sample[] = []
    private final: Progress = {
        done: { points: 0, gps: 0, pressure: 0 },
        gpsNoise: null,
        air: CALM_AIR,
        walk: null,
    }

    constructor(points: readonly AltitudePoint[] = []) {
        for (const point of points) this.add(point)
    }

    add(point: AltitudePoint): void {
        const { timeS, gpsAltM, gpsAccuracyM, speedMs, pressureHpa } = point
        this.points.push(point)
        if (gpsAltM !== null) {
            const accuracyM = gpsAccuracyM ?? USUAL_ACCURACY_M
            const isStill = speedMs !== null && speedMs < STILL_BELOW_MS
            this.fixes.push({ timeS, heightM: gpsAltM, accuracyM, isStill })
        }
        if (pressureHpa !== null)
            this.addPressure({
                timeS,
                heightM: barometricAltitudeM(pressureHpa),
            })

        const finalBeforeS = timeS - LONGEST_REACH_S - 2 * BRIEF_SILENCE_S
        while (this.points[this.final.done.points].timeS < finalBeforeS)
            this.final = this.advance(this.final, this.finalLine)
    }

    /** The totals, and the estimate above sea level for the last `spanS` seconds. */
    read(spanS = Infinity): { totals: Totals; profile: Sample[] } {
        const recentLine: Sample[] = []
        let progress = this.final
        while (progress.done.points < this.points.length)
            progress = this.advance(progress, recentLine)
        if (!progress.walk) return { totals: NO_TOTALS, profile: [] }

        const { line, tally, lowM, highM } = count(
            progress.walk,
            reachOf(progress.walk.leg),
        )
        let first = this.finalLine.length
        while (
            first > 0 &&
            line.timeS - this.finalLine[first - 1].timeS <= spanS
        )
            first--
        return {
            totals: {
                ascentM: tally.ascentM,
                descentM: tally.descentM,
                minM: lowM + line.datumM,
                maxM: highM + line.datumM,
            },
            profile: [...this.finalLine.slice(first), ...recentLine]
                .filter(({ timeS }) => line.timeS - timeS <= spanS)
                .map(({ timeS, heightM }) => ({
                    timeS,
                    heightM: heightM + line.datumM,
                })),
        }
    }

    private addPressure(sample: Sample): void {
        const last = this.pressures.at(-1)
        if (last && isStaleStart(this.pressures.at(-2), last, sample))
            this.pressures.splice(-1, 1, { ...last, heightM: sample.heightM })
        this.pressures.push(sample)
    }

    /** Works through the next point, and adds its estimate to `line`. */
    private advance(progress: Progress, line: Sample[]): Progress {
        const { done, gpsNoise, air, walk } = progress
        const point = this.points[done.points]
        const { timeS } = point
        const gps =
            point.gpsAltM === null
                ? null
                : smoothGps(gpsNoise, this.fixes, done.gps)
        const pressure =
            point.pressureHpa === null
                ? null
                : removeGust(air, this.pressures, done.pressure)

        const heights = {
            timeS,
            gps: gps?.height ?? null,
            pressure: pressure?.height ?? null,
        }
        const isUsed =
            pressure ?? (gps && !this.hasPressureNear(timeS, done.pressure))
        const walked = isUsed ? walkOn(walk, heights, point) : null
        if (walked) line.push({ timeS, heightM: walked.line.heightM })
        return {
            done: {
                points: done.points + 1,
                gps: done.gps + (gps ? 1 : 0),
                pressure: done.pressure + (pressure ? 1 : 0),
            },
            gpsNoise: gps?.noise ?? gpsNoise,
            air: pressure?.air ?? air,
            walk: walked ?? walk,
        }
    }

    private hasPressureNear(timeS: number, next: number): boolean {
        return this.pressures
            .slice(Math.max(next - 1, 0), next + 1)
            .some((near) => Math.abs(near.timeS - timeS) <= BRIEF_SILENCE_S)
    }
}
