import type { FeatureCollection } from 'geojson'
import { read3 } from './digits'
import { LON_STEPS_PER_DEGREE } from './placeIndex'

/** Natural Earth's outlines as scripts/buildBasemap.ts packs them: a string a line. */
export interface PackedBasemap {
    /** Polygons: each is its coast, then the shores of the seas within it. */
    readonly land: readonly (readonly string[])[]
    readonly borders: readonly string[]
}

/** A corner is its longitude, then its latitude, three digits each, in steps of about 55 m. */
export const CORNER_STEPS_PER_DEGREE = LON_STEPS_PER_DEGREE
const CORNER_LENGTH = 6

/** Land as polygons and borders as lines, ready for a map. */
export function unpackBasemap({
    land,
    borders,
}: PackedBasemap): FeatureCollection {
    const geometries = [
        ...land.map((rings) => ({
            type: 'Polygon' as const,
            coordinates: rings.map(unpackLine),
        })),
        {
            type: 'MultiLineString' as const,
            coordinates: borders.map(unpackLine),
        },
    ]
    return {
        type: 'FeatureCollection',
        features: geometries.map((geometry) => ({
            type: 'Feature',
            properties: {
                kind: geometry.type === 'Polygon' ? 'land' : 'border',
            },
            geometry,
        })),
    }
}

function unpackLine(line: string) {
    // Subtracting first keeps the numbers short in the JSON that goes to the native map.
    const degrees = (at: number, origin: number) =>
        (read3(line, at) - origin * CORNER_STEPS_PER_DEGREE) /
        CORNER_STEPS_PER_DEGREE
    const corners: number[][] = []
    for (let at = 0; at < line.length; at += CORNER_LENGTH)
        corners.push([degrees(at, 180), degrees(at + 3, 90)])
    return corners
}
