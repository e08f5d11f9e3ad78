import type { Position } from '../geo/position'
import { BASE, read1, read2, read3, SEPARATOR } from './digits'
import { type Place, radiusOf } from './place'
import { readSpelling } from './spelling'

/**
 * The world in bands of latitude, each with its places from west to east. It is read in place.
 * scripts/places/packPlaces.ts writes it, and docs/places.md describes it.
 */
export interface PlaceIndex {
    /** For each band, one record of `RECORD_LENGTH` digits a place. */
    readonly records: readonly string[]
    /** For each band, its places' search keys. */
    readonly keys: readonly string[]
    /** For each band, its places' spelling patches. */
    readonly spellings: readonly string[]
    /** Each is a country code, the English name, then, where it has them, the German name and a postal code. */
    readonly regions: readonly (readonly string[])[]
    /** By code: the English name, the German name, and the short forms that people type. */
    readonly countries: Readonly<Record<string, readonly string[]>>
}

/** Where a place is in the index. */
export interface Entry {
    readonly band: number
    readonly row: number
}

const BANDS_PER_DEGREE = 20
export const BAND_COUNT = 180 * BANDS_PER_DEGREE
export const LAT_STEPS_PER_DEGREE = BANDS_PER_DEGREE * BASE
export const LON_STEPS_PER_DEGREE = 2000
export const LON_STEPS = 360 * LON_STEPS_PER_DEGREE

// A record: longitude (3 digits), latitude within the band (1), region (2), size (1).
export const LAT_AT = 3
export const REGION_AT = 4
export const SIZE_AT = 6
export const RECORD_LENGTH = 7

/** A size is the logarithm of the population, in this many steps to a doubling. */
export const SIZES_PER_DOUBLING = 3
/** The size of a city's section, which has no say of its own in addresses and on the map. */
export const SECTION_SIZE = 0
/** In a spelling, this comes before a section's city (band and row) or another place's German name. */
export const NOTE_MARK = '}'
/** In a key, this comes before each other name that finds the place. */
export const ALIAS_MARK = '/'

export function bandOf(lat: number): number {
    return Math.min(BAND_COUNT - 1, Math.floor((lat + 90) * BANDS_PER_DEGREE))
}

/** The first row of a band that is not west of a longitude, given in steps. */
export function firstRowFrom(records: string, lonSteps: number): number {
    let low = 0
    let high = records.length / RECORD_LENGTH
    while (low < high) {
        const middle = (low + high) >> 1
        if (read3(records, middle * RECORD_LENGTH) < lonSteps) low = middle + 1
        else high = middle
    }
    return low
}

export function positionOf(index: PlaceIndex, { band, row }: Entry): Position {
    const records = index.records[band]
    const at = row * RECORD_LENGTH
    const latSteps = band * BASE + read1(records, at + LAT_AT)
    return {
        lat: latSteps / LAT_STEPS_PER_DEGREE - 90,
        lon: read3(records, at) / LON_STEPS_PER_DEGREE - 180,
    }
}

export function sizeOf(index: PlaceIndex, { band, row }: Entry): number {
    return read1(index.records[band], row * RECORD_LENGTH + SIZE_AT)
}

export function regionOf(index: PlaceIndex, { band, row }: Entry) {
    const at = row * RECORD_LENGTH + REGION_AT
    return index.regions[read2(index.records[band], at)]
}

/** The city that a section belongs to; null for a place in its own right. */
export function cityOf(index: PlaceIndex, entry: Entry): Entry | null {
    if (sizeOf(index, entry) !== SECTION_SIZE) return null
    const spelling = itemAt(index.spellings[entry.band], entry.row)
    const at = spelling.indexOf(NOTE_MARK) + 1
    return { band: read2(spelling, at), row: read2(spelling, at + 2) }
}

export function placeAt(index: PlaceIndex, entry: Entry): Place {
    const { band, row } = entry
    const [country, regionEn, regionDe] = regionOf(index, entry)
    const [countryEn, countryDe] = index.countries[country]
    const [patch, note] = itemAt(index.spellings[band], row).split(NOTE_MARK)
    const en = readSpelling(itemAt(index.keys[band], row), patch)
    const size = sizeOf(index, entry)
    const name = { en, de: note && size !== SECTION_SIZE ? note : en }
    const { lat, lon } = positionOf(index, entry)
    return {
        lat,
        lon,
        name,
        area: {
            en: joinArea(name.en, regionEn, countryEn),
            de: joinArea(name.de, regionDe || regionEn, countryDe),
        },
        radiusM: radiusOf(2 ** (size / SIZES_PER_DOUBLING)),
    }
}

/** "Vienna, Austria", not "Vienna, Vienna, Austria". */
function joinArea(name: string, region: string, country: string) {
    return region === '' || region === name ? country : `${region}, ${country}`
}

function itemAt(list: string, row: number) {
    return list.split(SEPARATOR, row + 1)[row]
}
