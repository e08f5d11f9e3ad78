import type { Position } from '../geo/position'
import { BASE, read3, SEPARATOR } from './digits'

/**
 * Countries as a quadtree over the world, written by scripts/places/packBorders.ts.
 * A number is a branch: the index of its four tiles, south-west, south-east, north-west, north-east.
 * A string is a tile: the country that fills it, then the outlines of others that reach into it.
 */
export type Borders = readonly (number | string)[]

/** An outline is a country code, then x and y within the tile, from 0 to this, for each corner. */
export const TILE_STEPS = BASE ** 3 - 1
const CODE_LENGTH = 2
const CORNER_LENGTH = 6

/** The ISO code of the country whose land or coastal water holds a point; null on the high seas. */
export function countryAt(borders: Borders, { lat, lon }: Position) {
    let x = (lon + 180) / 360
    let y = (lat + 90) / 180
    let node = borders[0]
    while (typeof node === 'number') {
        const east = x < 0.5 ? 0 : 1
        const north = y < 0.5 ? 0 : 1
        x = 2 * x - east
        y = 2 * y - north
        node = borders[node + east + 2 * north]
    }

    const [filling, ...outlines] = node.split(SEPARATOR)
    const outline = outlines.find((each) =>
        encloses(each, x * TILE_STEPS, y * TILE_STEPS),
    )
    return (outline?.slice(0, CODE_LENGTH) ?? filling) || null
}

/** A point is inside when a line from it to the east crosses the outline an odd number of times. */
function encloses(outline: string, x: number, y: number) {
    let inside = false
    let from = outline.length - CORNER_LENGTH
    let fromY = read3(outline, from + 3)
    for (let to = CODE_LENGTH; to < outline.length; to += CORNER_LENGTH) {
        const toY = read3(outline, to + 3)
        if (fromY > y !== toY > y) {
            const fromX = read3(outline, from)
            const slope = (read3(outline, to) - fromX) / (toY - fromY)
            if (x < fromX + slope * (y - fromY)) inside = !inside
        }
        from = to
        fromY = toY
    }
    return inside
}
