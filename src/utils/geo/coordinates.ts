import { forward } from 'mgrs'
import { fromLatLon } from 'utm'
import type { Position } from './position'

export const COORD_FORMATS = ['DD', 'DMS', 'DDM', 'UTM', 'MGRS'] as const
export type CoordFormat = (typeof COORD_FORMATS)[number]

const GRID_SOUTH_LIMIT = -80
const GRID_NORTH_LIMIT = 84
/** A nanodegree is a tenth of a millimetre. */
const NANODEGREES = 1e9

/**
 * An angle is rounded once, to whole steps of its last digit, and only then split up.
 * So 45.99999° carries over into 46°00'00.0" and never shows 60 seconds.
 */
const ANGLES = {
    DD: {
        stepsPerDegree: 1e6,
        write: (steps: number) => `${(steps / 1e6).toFixed(6)}°`,
    },
    DMS: {
        stepsPerDegree: 36_000,
        write: (steps: number) => {
            const minutes = Math.floor(steps / 600) % 60
            const seconds = (steps % 600) / 10
            return `${Math.floor(steps / 36_000)}°${twoDigits(minutes, 0)}'${twoDigits(seconds, 1)}"`
        },
    },
    DDM: {
        stepsPerDegree: 600_000,
        write: (steps: number) => {
            const minutes = (steps % 600_000) / 10_000
            return `${Math.floor(steps / 600_000)}°${twoDigits(minutes, 4)}'`
        },
    },
}

/**
 * Writes a position, such as `47°36'00.0"N 122°18'00.0"W` or `10TET5261972080`.
 * Null where it has no such form: UTM and MGRS outside 80°S to 84°N, and numbers that are no position.
 */
export function formatPosition(
    { lat, lon }: Position,
    format: CoordFormat,
): string | null {
    if (!Number.isFinite(lat + lon) || Math.abs(lat) > 90) return null
    if (format === 'UTM' || format === 'MGRS')
        return formatGrid({ lat, lon }, format)

    const { stepsPerDegree, write } = ANGLES[format]
    const angle = (degrees: number, positive: string, negative: string) => {
        const steps = Math.round(Math.abs(degrees) * stepsPerDegree)
        return write(steps) + (degrees < 0 && steps > 0 ? negative : positive)
    }
    return `${angle(lat, 'N', 'S')} ${angle(wrapLongitude(lon), 'E', 'W')}`
}

/** Brings a longitude into -180 to 180: a map that was dragged round the world reports more. */
export function wrapLongitude(lon: number): number {
    return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360)
}

/** Grid digits name the square that holds the point, so they are cut, not rounded. */
function formatGrid(position: Position, format: 'UTM' | 'MGRS') {
    if (position.lat < GRID_SOUTH_LIMIT || position.lat > GRID_NORTH_LIMIT)
        return null

    // Both libraries name zones that do not exist on the limits themselves (84°N, 180°),
    // and mix up the hemispheres within a rounding error of the equator.
    const lat = Math.min(snap(position.lat), GRID_NORTH_LIMIT - 1 / NANODEGREES)
    const snappedLon = snap(wrapLongitude(position.lon))
    const lon = snappedLon === 180 ? -180 : snappedLon

    if (format === 'MGRS') return forward([lon, lat])
    const { zoneNum, zoneLetter, easting, northing } = fromLatLon(lat, lon)
    return `${zoneNum}${zoneLetter} ${Math.floor(easting)}E ${Math.floor(northing)}N`
}

function snap(degrees: number) {
    return Math.round(degrees * NANODEGREES) / NANODEGREES
}

function twoDigits(value: number, decimals: number) {
    return (value < 10 ? '0' : '') + value.toFixed(decimals)
}
