import { wrapLongitude } from './coordinates'
import { type Position, RADIANS_PER_DEGREE } from './position'

/** What a map looks at. Our maps keep north up and do not tilt. */
export interface MapCamera {
    readonly centre: Position
    readonly zoom: number
}

/** A camera and the size of its map, in dp. */
export interface Viewport extends MapCamera {
    readonly width: number
    readonly height: number
}

/** At zoom 0, MapLibre draws the world this wide; each level doubles it. */
const WORLD_DP = 512

/** Degrees of longitude to a dp. */
export function degreesPerDp(zoom: number): number {
    return 360 / (WORLD_DP * 2 ** zoom)
}

/** How far right (x) and down (y) of the map's centre a position is drawn, in dp. */
export function offsetInView({ centre, zoom }: MapCamera, position: Position) {
    return {
        x: wrapLongitude(position.lon - centre.lon) / degreesPerDp(zoom),
        y: (mercator(centre.lat) - mercator(position.lat)) / degreesPerDp(zoom),
    }
}

/** The latitude that is drawn this far below the map's centre. */
export function latitudeAt({ centre, zoom }: MapCamera, y: number): number {
    const height = mercator(centre.lat) - y * degreesPerDp(zoom)
    return (
        Math.atan(Math.sinh(height * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
    )
}

/** The closest zoom at which a position is within so many dp of the centre. */
export function zoomToShow(centre: Position, position: Position, dp: number) {
    const { x, y } = offsetInView({ centre, zoom: 0 }, position)
    return Math.log2(dp / Math.hypot(x, y))
}

/** A latitude's height on a Mercator map, in the same unit as longitude. */
function mercator(lat: number) {
    return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
}
