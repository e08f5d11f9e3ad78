import { create } from 'zustand'
import type { Position } from '../../utils/geo/position'

/** What the map is centred on. The list of saved places changes it too. */
interface MapFocus {
    /** Null while the map follows the user. */
    readonly centre: Position | null
    /** The map was put there by hand, so it must not be moved. */
    readonly byHand: boolean
    readonly visit: number
}

export const useMapFocus = create<MapFocus>(() => ({
    centre: null,
    byHand: false,
    visit: 0,
}))

/** Moves the map to a place, or with null back to the user. */
export function centreMapOn(centre: Position | null): void {
    useMapFocus.setState(({ visit }) => ({
        centre,
        byHand: false,
        visit: visit + 1,
    }))
}

/** Once the map has left the user, every move counts: Android does not put a fling down to the user. */
export function noteMapMove(centre: Position, byUser: boolean): void {
    if (byUser || useMapFocus.getState().centre)
        useMapFocus.setState({ centre, byHand: true })
}
