import type { Height } from './series'

/** Air 10 °C off the standard atmosphere stretches barometric climbs by about 3 %. */
const USUAL_STRETCH = 0.03
/** Heights are compared with their own last ten minutes, so slow weather drops out. */
const RECENT_S = 600
/** GPS errors persist, so only about one fix in this time brings news. */
const INDEPENDENT_FIX_S = 200

/** A running regression of GPS climbs on barometric ones. */
export interface AirScale {
    readonly recent: {
        readonly pressureM: number
        readonly apartM: number
    } | null
    readonly evidence: number
    readonly stretchedEvidence: number
}

export const STANDARD_AIR: AirScale = {
    recent: null,
    evidence: 1 / USUAL_STRETCH ** 2,
    stretchedEvidence: 0,
}

/** True metres for each barometric metre. It stays 1 until real climbs say otherwise. */
export function scaleOf(air: AirScale): number {
    return 1 + air.stretchedEvidence / air.evidence
}

export function learnScale(
    air: AirScale,
    pressure: Height,
    gps: Height,
    stepS: number,
): AirScale {
    const now = {
        pressureM: pressure.heightM,
        apartM: gps.heightM - pressure.heightM,
    }
    const recent = air.recent ?? now
    const climbM = now.pressureM - recent.pressureM
    const missedM = now.apartM - recent.apartM
    const weight = stepS / INDEPENDENT_FIX_S / gps.noiseM ** 2
    return {
        recent: {
            pressureM: recent.pressureM + (climbM * stepS) / RECENT_S,
            apartM: recent.apartM + (missedM * stepS) / RECENT_S,
        },
        evidence: air.evidence + weight * climbM ** 2,
        stretchedEvidence: air.stretchedEvidence + weight * climbM * missedM,
    }
}
