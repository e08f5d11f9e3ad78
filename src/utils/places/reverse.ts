import { distanceM, type Position } from '../geo/position'
import { type Borders, countryAt } from './borders'
import { nearestEntry } from './nearest'
import type { Place } from './place'
import {
    cityOf,
    type Entry,
    placeAt,
    type PlaceIndex,
    positionOf,
    regionOf,
} from './placeIndex'

/** Farther than this from any place, a position has no address. */
const ADDRESS_REACH_M = 50_000
/** Around a section's centre, and around a town that the borders misplace, the place itself is trusted. */
const CORE_M = 1500

/** The place that a position is named after: the nearest one in the country it is in. */
export function placeNear(
    index: PlaceIndex,
    borders: Borders,
    position: Position,
): Place | null {
    if (!Number.isFinite(position.lat + position.lon)) return null
    const entry = nearestInCountry(index, borders, position)
    if (!entry) return null
    const cityEntry = cityOf(index, entry)
    if (!cityEntry) return placeAt(index, entry)

    // A section speaks for its city, and shows that the city reaches this far.
    const city = placeAt(index, cityEntry)
    const section = positionOf(index, entry)
    if (distanceM(position, section) > CORE_M) return city
    const reachM = Math.ceil(distanceM(city, section) + CORE_M)
    return { ...city, radiusM: Math.max(city.radiusM, reachM) }
}

function nearestInCountry(
    index: PlaceIndex,
    borders: Borders,
    position: Position,
): Entry | null {
    const nearest = nearestEntry(index, position, ADDRESS_REACH_M)
    if (!nearest) return null
    const country = countryAt(borders, position)
    if (country === null || country === regionOf(index, nearest)[0])
        return nearest

    // Borders are drawn coarsely. Where they put a town itself abroad, it is they that are wrong.
    const town = positionOf(index, nearest)
    if (
        distanceM(position, town) <= CORE_M &&
        countryAt(borders, town) === country
    )
        return nearest
    return nearestEntry(index, position, ADDRESS_REACH_M, country)
}
