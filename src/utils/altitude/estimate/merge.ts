import { GAP_S, POINT_INTERVAL_S } from '../point'
import { type AirScale, learnScale, scaleOf, STANDARD_AIR } from './airScale'
import type { GpsHeight } from './gpsHeight'
import { clamp, type Height, type Sample } from './series'
import { findWeather } from './weather'

/** GPS corrects the barometer only by what they have disagreed on for ten minutes... */
const DISAGREEMENT_S = 600
/** ...and only beyond what its own slow wander explains. */
const TOLERATED_NOISES = 1.5
/** A correction is spread over this long, so that it never shows as a step. */
const CORRECTION_S = 120

export type Source = 'barometer' | 'gps'

/** The cleaned heights of one point. At least one is there. */
export interface Heights {
    readonly timeS: number
    readonly pressure: Height | null
    readonly gps: GpsHeight | null
}

/** Where the line was when a source last spoke, and what the source said. */
interface Tie {
    readonly timeS: number
    readonly lineM: number
    readonly sourceM: number
}

/** One line from both sources. It moves only by their changes, so a hand-over makes no step. */
export interface Line extends Sample {
    readonly source: Source
    readonly noiseM: number
    readonly crestM: number
    /** Add this for height above sea level. Totals never depend on it. */
    readonly datumM: number
    readonly datumWeight: number
    readonly disagreementM: number
    readonly ties: Readonly<Record<Source, Tie | null>>
    readonly level: Sample | null
    readonly air: AirScale
}

/** @param datumM What to add to the barometer's height until GPS knows better. */
export function startLine(first: Heights, datumM: number): Line {
    return {
        timeS: first.timeS - POINT_INTERVAL_S,
        heightM: (first.pressure ?? first.gps)?.heightM ?? 0,
        source: first.pressure ? 'barometer' : 'gps',
        noiseM: 0,
        crestM: 0,
        datumM,
        datumWeight: 0,
        disagreementM: 0,
        ties: { barometer: null, gps: null },
        level: null,
        air: STANDARD_AIR,
    }
}

function followBarometer(line: Line, timeS: number, pressure: Height): Line {
    const tie = line.ties.barometer
    const heightM = tie
        ? tie.lineM + (pressure.heightM - tie.sourceM) * scaleOf(line.air)
        : line.heightM
    const { level, weatherM } = findWeather(
        line.level,
        { timeS, heightM, noiseM: pressure.noiseM },
        timeS - line.timeS,
    )
    return {
        ...line,
        heightM: heightM - weatherM,
        source: 'barometer',
        noiseM: pressure.noiseM,
        crestM: 0,
        level,
    }
}

function followGps(line: Line, gps: GpsHeight): Line {
    const tie = line.ties.gps
    return {
        ...line,
        heightM: tie ? tie.lineM + gps.heightM - tie.sourceM : line.heightM,
        source: 'gps',
        noiseM: gps.noiseM,
        crestM: gps.crestM,
        level: null,
        air: { ...line.air, recent: null },
    }
}

/** Takes the level from GPS: the datum is the mean of GPS minus the line over the whole session. */
function alignWithGps(line: Line, gps: Height, stepS: number): Line {
    const weight = stepS / gps.noiseM ** 2
    const datumWeight = line.datumWeight + weight
    const datumM =
        line.datumM +
        ((gps.heightM - line.heightM - line.datumM) * weight) / datumWeight
    const offM = gps.heightM - line.heightM - datumM

    const disagreementM =
        line.disagreementM +
        ((offM - line.disagreementM) * stepS) / DISAGREEMENT_S
    const toleratedM = TOLERATED_NOISES * gps.noiseM
    const wrongM =
        line.source === 'gps'
            ? offM
            : disagreementM - clamp(disagreementM, -toleratedM, toleratedM)
    const correctionM = (wrongM * stepS) / CORRECTION_S
    return {
        ...line,
        heightM: line.heightM + correctionM,
        datumM,
        datumWeight,
        disagreementM: disagreementM - correctionM,
        level: line.level && {
            timeS: line.level.timeS,
            heightM: line.level.heightM + correctionM,
        },
    }
}

/** The barometer leads, except for the step in which it returns: weather moved it while it was away. */
function follow(line: Line, { timeS, pressure, gps }: Heights): Line {
    const lastPressureS = line.ties.barometer?.timeS ?? -Infinity
    const isReturning = line.source === 'gps' && timeS - lastPressureS > GAP_S
    if (pressure && !(isReturning && gps))
        return followBarometer(line, timeS, pressure)
    return gps ? followGps(line, gps) : line
}

export function extendLine(before: Line, heights: Heights): Line {
    const { timeS, pressure, gps } = heights
    // A fix after a gap is worth no more than any other.
    const stepS = Math.min(timeS - before.timeS, GAP_S)
    const followed = follow(before, heights)
    const line = gps ? alignWithGps(followed, gps, stepS) : followed
    const tie = (height: Height | null) =>
        height && { timeS, lineM: line.heightM, sourceM: height.heightM }
    return {
        ...line,
        timeS,
        ties: {
            barometer: tie(pressure) ?? line.ties.barometer,
            gps: tie(gps) ?? line.ties.gps,
        },
        air:
            pressure && gps
                ? learnScale(line.air, pressure, gps, stepS)
                : line.air,
    }
}
