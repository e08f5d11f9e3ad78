import { borders as countryCoder } from '@rapideditor/country-coder'
import type { MultiPolygon } from 'geojson'
import { type Borders, TILE_STEPS } from '../../src/utils/places/borders'
import { SEPARATOR, writeDigits } from '../../src/utils/places/digits'
import { clipRing, type Ring, signedArea } from './rings'

/** A tile's countries, each with its rings. Within a tile, x and y run from 0 to 1. */
type Tile = [country: string, rings: Ring[]][]

/** A tile with more corners than this is split: it bounds the work of a look-up. */
const MAX_CORNERS = 64
const MAX_DEPTH = 16
const SLIVER = 1e-9

/** An address takes its country's name from GeoNames, so the borders follow GeoNames here. */
const AS_IN_GEONAMES: Partial<Record<string, string>> = {
    Akrotiri: 'CY',
    Crimea: 'UA',
    Dhekelia: 'CY',
    'Northern Cyprus': 'CY',
}

/** Packs country-coder's outlines, for the countries that have places. */
export function packBorders(countries: Set<string>): Borders {
    const world = new Map<string, Ring[]>()
    for (const feature of countryCoder.features) {
        const { properties } = feature
        // A group, such as a continent, has no outline of its own.
        const geometry = feature.geometry as MultiPolygon | null
        const country =
            AS_IN_GEONAMES[properties.nameEn] ??
            [properties.id, ...properties.groups].find((id) =>
                countries.has(id),
            )
        if (!geometry || !country) continue
        const rings = geometry.coordinates
            .flat()
            .map((ring) =>
                ring
                    .slice(1)
                    .map(([lon, lat]) => [(lon + 180) / 360, (lat + 90) / 180]),
            )
        world.set(country, [...(world.get(country) ?? []), ...rings])
    }

    const nodes: (number | string)[] = ['']
    const pack = (at: number, tile: Tile, depth: number) => {
        const corners = tile.flatMap(([, rings]) => rings.flat()).length
        if (corners <= MAX_CORNERS || depth === MAX_DEPTH) {
            nodes[at] = writeTile(tile)
            return
        }
        const first = nodes.push('', '', '', '') - 4
        nodes[at] = first
        for (const child of [0, 1, 2, 3])
            pack(first + child, quarter(tile, child % 2, child >> 1), depth + 1)
    }
    pack(0, [...world], 0)
    return nodes
}

function quarter(tile: Tile, east: number, north: number): Tile {
    const cut = (ring: Ring) =>
        clipRing(
            clipRing(ring, 0, 0.5, east ? 1 : -1),
            1,
            0.5,
            north ? 1 : -1,
        ).map(([x, y]) => [2 * x - east, 2 * y - north])
    return tile
        .map(([country, rings]): Tile[number] => [
            country,
            rings.map(cut).filter((ring) => areaOf([ring]) > SLIVER),
        ])
        .filter(([, rings]) => areaOf(rings) > SLIVER)
}

/** Where countries cover the tile, the one with most corners needs no outline: it is what is left. */
function writeTile(tile: Tile) {
    const outlines = tile
        .map(([country, rings]) => country + writeOutline(rings))
        .toSorted((a, b) => b.length - a.length)
    const covered = tile.reduce((area, [, rings]) => area + areaOf(rings), 0)
    const filling = covered > 1 - SLIVER ? outlines.shift()?.slice(0, 2) : ''
    return [filling, ...outlines].join(SEPARATOR)
}

/** Islands and holes hang on the first ring by a line that is drawn twice, and so counts for nothing. */
function writeOutline([first, ...others]: Ring[]) {
    const anchor = first[first.length - 1]
    return [...first, ...others.flatMap((ring) => [...ring, ring[0], anchor])]
        .flat()
        .map((value) => writeDigits(Math.round(value * TILE_STEPS), 3))
        .join('')
}

/** Holes run the other way round, so they subtract. */
function areaOf(rings: Ring[]) {
    return Math.abs(rings.reduce((area, ring) => area + signedArea(ring), 0))
}
