/** A point on the WGS84 ellipsoid, in degrees. */
export interface Position {
    readonly lat: number
    readonly lon: number
}

export const EARTH_RADIUS_M = 6_371_008.8
export const RADIANS_PER_DEGREE = Math.PI / 180

/** Brings an angle into 0 <= angle < 360. */
export function normaliseDegrees(degrees: number): number {
    return ((degrees % 360) + 360) % 360
}

/** The great-circle distance between two points. */
export function distanceM(from: Position, to: Position): number {
    const halfLat = ((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2
    const halfLon = ((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2
    const haversine =
        Math.sin(halfLat) ** 2 +
        Math.cos(from.lat * RADIANS_PER_DEGREE) *
            Math.cos(to.lat * RADIANS_PER_DEGREE) *
            Math.sin(halfLon) ** 2
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** The direction in which to set off, clockwise from true north. */
export function bearingDeg(from: Position, to: Position): number {
    const fromLat = from.lat * RADIANS_PER_DEGREE
    const toLat = to.lat * RADIANS_PER_DEGREE
    const apart = (to.lon - from.lon) * RADIANS_PER_DEGREE
    const east = Math.sin(apart) * Math.cos(toLat)
    const north =
        Math.cos(fromLat) * Math.sin(toLat) -
        Math.sin(fromLat) * Math.cos(toLat) * Math.cos(apart)
    return normaliseDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE)
}
