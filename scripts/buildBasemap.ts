// Packs the bundled basemap from Natural Earth's 1:50 million outlines. See docs/places.md.
import { feature, mesh } from 'topojson-client'
import {
    CORNER_STEPS_PER_DEGREE,
    type PackedBasemap,
} from '../src/utils/places/basemap'
import { writeDigits } from '../src/utils/places/digits'
import { readPackageJson } from './places/gazetteer'
import { clipRing, type Ring } from './places/rings'
import { writeAsset } from './places/writeAsset'

/** Mercator maps end a little short of this. */
const SOUTH_EDGE = -86

/** Follows a ring across 180° without jumping, so that its longitudes may pass ±180. */
function unroll(ring: Ring): Ring {
    let previous = ring[0][0]
    const corners = ring.map(([lon, lat]) => {
        previous = lon + 360 * Math.round((previous - lon) / 360)
        return [previous, lat]
    })
    // Antarctica's coast goes once round the world: close it along the map's edge.
    const [start] = corners[0]
    return Math.abs(previous - start) < 180
        ? corners
        : [...corners, [previous, SOUTH_EDGE], [start, SOUTH_EDGE]]
}

/** A flat map would draw Russia and Fiji right across the world, so they are cut at 180°. */
function cutAtDateLine(polygon: Ring[]): Ring[][] {
    // Antarctica comes as a ring round the pole, with its coast as the hole.
    const rings = polygon
        .filter((ring) => ring.some(([, lat]) => lat > SOUTH_EDGE))
        .map(unroll)
    const pieces = [-360, 0, 360].map((shift) =>
        rings
            .map((ring) => ring.map(([lon, lat]) => [lon + shift, lat]))
            .map((ring) => clipRing(clipRing(ring, 0, -180, 1), 0, 180, -1))
            .filter((ring) => ring.some(([lon]) => Math.abs(lon) < 180)),
    )
    return pieces.filter((piece) => piece.length > 0)
}

function packLine(line: Ring) {
    const digits = (degrees: number) =>
        writeDigits(Math.round(degrees * CORNER_STEPS_PER_DEGREE), 3)
    return line
        .map(([lon, lat]) => digits(lon + 180) + digits(lat + 90))
        .join('')
}

function packRing(ring: Ring) {
    const line = packLine(ring)
    const first = packLine([ring[0]])
    return line.endsWith(first) ? line : line + first
}

const atlas = readPackageJson('world-atlas/countries-50m.json') as {
    objects: Record<'land' | 'countries', unknown>
}
const basemap: PackedBasemap = {
    land: feature(atlas, atlas.objects.land)
        .features.flatMap(({ geometry }) => geometry.coordinates)
        .flatMap(cutAtDateLine)
        .map((rings) => rings.map(packRing)),
    borders: mesh(
        atlas,
        atlas.objects.countries,
        (left, right) => left !== right,
    ).coordinates.map(packLine),
}
writeAsset('basemap.json', basemap)
