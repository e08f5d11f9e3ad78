import { COUNTED_CHANGE_M } from '../threeMetreRule'
import type { Line } from './merge'

/** How many times its noise a source must move to be believed. GPS has been smoothed by now. */
const BELIEVED_NOISES = { barometer: 4, gps: 2.6 }
/** Noise has more chances the longer it has, so a slow change must be up to 60 % larger. */
const SLOW_CHANGE_SHARE = 0.6
const SLOW_CHANGE_S = 900

type Spot = Pick<Line, 'timeS' | 'heightM' | 'crestM' | 'noiseM' | 'source'>
/** 1 is up, -1 is down. */
type Direction = 1 | -1

/** The highest or lowest spot so far, and the most that noise could have moved the line since. */
interface Extreme {
    readonly spot: Spot
    readonly doubtM: number
}

/** Where a leg may turn out to have ended. */
interface End {
    readonly overall: Extreme
    /** Since GPS last led: the barometer can vouch for a turn that GPS would leave in doubt. */
    readonly onBarometer: Extreme | null
}

/** The leg being walked. Until the first one is clear, either end may be where it began. */
export interface Leg {
    readonly top: End | null
    readonly bottom: End | null
}

function pushExtreme(
    extreme: Extreme | null | undefined,
    spot: Spot,
    direction: Direction,
): Extreme {
    const doubtM = BELIEVED_NOISES[spot.source] * spot.noiseM
    if (!extreme || direction * (spot.heightM - extreme.spot.heightM) > 0)
        return { spot, doubtM }
    return doubtM > extreme.doubtM ? { spot: extreme.spot, doubtM } : extreme
}

function pushEnd(end: End | null, spot: Spot, direction: Direction): End {
    return {
        overall: pushExtreme(end?.overall, spot, direction),
        onBarometer:
            spot.source === 'barometer'
                ? pushExtreme(end?.onBarometer, spot, direction)
                : null,
    }
}

function isClearOf(extreme: Extreme | null, spot: Spot): boolean {
    if (!extreme) return false
    const slowness = (spot.timeS - extreme.spot.timeS) / SLOW_CHANGE_S
    const doubtM =
        extreme.doubtM * (1 + SLOW_CHANGE_SHARE * Math.min(slowness, 1))
    return (
        Math.abs(spot.heightM - extreme.spot.heightM) >
        Math.max(doubtM, COUNTED_CHANGE_M)
    )
}

const hasLeft = (end: End, spot: Spot) =>
    isClearOf(end.overall, spot) || isClearOf(end.onBarometer, spot)

const heightOf = ({ overall: { spot } }: End) => spot.heightM + spot.crestM

export function startLeg(spot: Spot): Leg {
    return { top: pushEnd(null, spot, 1), bottom: pushEnd(null, spot, -1) }
}

/** Follows the line. When it has left an end by more than noise explains, that end was a turning point. */
export function extendLeg(
    leg: Leg,
    spot: Spot,
): { leg: Leg; turnM: number | null } {
    const top = leg.top && pushEnd(leg.top, spot, 1)
    const bottom = leg.bottom && pushEnd(leg.bottom, spot, -1)
    if (bottom && hasLeft(bottom, spot))
        return {
            leg: { top: pushEnd(null, spot, 1), bottom: null },
            turnM: heightOf(bottom),
        }
    if (top && hasLeft(top, spot))
        return {
            leg: { top: null, bottom: pushEnd(null, spot, -1) },
            turnM: heightOf(top),
        }
    return { leg: { top, bottom }, turnM: null }
}

/** How far the unfinished leg has got; null while no leg is clear. */
export function reachOf({ top, bottom }: Leg): number | null {
    const end = top && bottom ? null : (top ?? bottom)
    return end && heightOf(end)
}
