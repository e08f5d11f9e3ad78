export const COUNTED_CHANGE_M = 3

export interface Tally {
    /** The last counted elevation; null before the first one. */
    readonly countedM: number | null
    readonly ascentM: number
    readonly descentM: number
}

export const EMPTY_TALLY: Tally = { countedM: null, ascentM: 0, descentM: 0 }

/** A change counts only when it exceeds 3 m from the last counted point. */
export function countElevation(tally: Tally, elevationM: number): Tally {
    if (tally.countedM === null) return { ...tally, countedM: elevationM }
    const changeM = elevationM - tally.countedM
    if (Math.abs(changeM) <= COUNTED_CHANGE_M) return tally
    return {
        countedM: elevationM,
        ascentM: tally.ascentM + Math.max(changeM, 0),
        descentM: tally.descentM + Math.max(-changeM, 0),
    }
}
