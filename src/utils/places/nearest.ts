import {
    EARTH_RADIUS_M,
    type Position,
    RADIANS_PER_DEGREE,
} from '../geo/position'
import { BASE, read1, read2, read3 } from './digits'
import {
    BAND_COUNT,
    bandOf,
    type Entry,
    firstRowFrom,
    LAT_AT,
    LAT_STEPS_PER_DEGREE,
    LON_STEPS,
    LON_STEPS_PER_DEGREE,
    type PlaceIndex,
    RECORD_LENGTH,
    REGION_AT,
} from './placeIndex'

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE
const METRES_PER_LAT_STEP = METRES_PER_DEGREE / LAT_STEPS_PER_DEGREE

/**
 * The place nearest to a point, if one is within reach, and only in the given country if there is one.
 * It works outwards, band by band and row by row, and stops where nothing can be nearer.
 * The ground is taken as flat, which over 50 km is right to a few parts in a thousand.
 */
export function nearestEntry(
    index: PlaceIndex,
    { lat, lon }: Position,
    reachM: number,
    country: string | null = null,
): Entry | null {
    const x = (lon + 180) * LON_STEPS_PER_DEGREE
    const y = (lat + 90) * LAT_STEPS_PER_DEGREE
    const metresPerLonStep =
        (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) /
        LON_STEPS_PER_DEGREE
    let nearest: Entry | null = null
    let nearestM2 = reachM * reachM

    /** Walks a band east (1) or west (-1) from a row, on across 180° if need be. */
    const walk = (band: number, from: number, direction: number) => {
        const records = index.records[band]
        const count = records.length / RECORD_LENGTH
        for (let step = 0; step < count; step++) {
            const row = (from + step * direction + count) % count
            const at = row * RECORD_LENGTH
            const apart = (read3(records, at) - x) * direction
            const eastM =
                (apart < 0 ? apart + LON_STEPS : apart) * metresPerLonStep
            if (eastM * eastM >= nearestM2) return

            const northM =
                (band * BASE + read1(records, at + LAT_AT) - y) *
                METRES_PER_LAT_STEP
            const m2 = eastM * eastM + northM * northM
            if (m2 >= nearestM2) continue
            const region = index.regions[read2(records, at + REGION_AT)]
            if (country !== null && region[0] !== country) continue
            nearest = { band, row }
            nearestM2 = m2
        }
    }

    /** False once the band lies too far north or south to matter. */
    const visit = (band: number) => {
        const gap = Math.max(0, band * BASE - y, y - (band + 1) * BASE)
        const gapM = gap * METRES_PER_LAT_STEP
        if (band < 0 || band >= BAND_COUNT || gapM * gapM >= nearestM2)
            return false
        const firstEast = firstRowFrom(index.records[band], x)
        walk(band, firstEast, 1)
        walk(band, firstEast - 1, -1)
        return true
    }

    let north = bandOf(lat)
    let south = north - 1
    let isOpen = true
    while (isOpen) {
        const isNorthOpen = visit(north++)
        isOpen = visit(south--) || isNorthOpen
    }
    return nearest
}
