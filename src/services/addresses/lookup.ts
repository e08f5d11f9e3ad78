import type { Place } from '../../utils/places/place'
import { placeNear } from '../../utils/places/reverse'
import { searchPlaces } from '../../utils/places/search'
import { loadBorders, loadPlaceIndex } from './placeData'

export interface AddressLookup {
    /** The place that a position is named after, or null if there is none near. */
    reverse(lat: number, lon: number): Promise<Place | null>
    /** The places that match what the user typed, best first. */
    search(query: string): Promise<Place[]>
}

/** The bundled index: no position or query leaves the phone. Tests replace this module with src/test/localLookup.ts. */
export const addressLookup: AddressLookup = {
    async reverse(lat, lon) {
        const [index, borders] = await Promise.all([
            loadPlaceIndex(),
            loadBorders(),
        ])
        return placeNear(index, borders, { lat, lon })
    },
    async search(query) {
        return searchPlaces(await loadPlaceIndex(), query)
    },
}
