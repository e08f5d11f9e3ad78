import packed from '../../../assets/places/basemap.json'
import { unpackBasemap } from './basemap'

const rings = unpackBasemap(packed)
    .features.filter(({ properties }) => properties.kind === 'land')
    .flatMap(({ geometry }) => geometry.coordinates)
const edges = rings.flatMap((ring) =>
    ring.slice(1).map((to, at) => [ring[at], to]),
)

function isLand(lat, lon) {
    const crossings = edges.filter(
        ([[x0, y0], [x1, y1]]) =>
            y0 > lat !== y1 > lat &&
            lon < x0 + ((x1 - x0) * (lat - y0)) / (y1 - y0),
    )
    return crossings.length % 2 === 1
}

it.each([
    ['Zermatt', 46.02, 7.75, true],
    ['Chukotka, east of 180°', 67, -177, true],
    ['Antarctica', -80, 60, true],
    ['the Caspian Sea', 42, 51, false],
    ["the Atlantic at Chukotka's latitude", 67, -5, false],
    ["the Indian Ocean at Fiji's latitude", -16.7, 80, false],
])('tells land from water in %s', (_, lat, lon, land) => {
    expect(isLand(lat, lon)).toBe(land)
})

it('closes every ring, as GeoJSON asks', () => {
    expect(rings.map((ring) => ring.at(-1))).toEqual(
        rings.map((ring) => ring[0]),
    )
})
