import fc from 'fast-check'
import borders from '../../../assets/places/borders.json'
import index from '../../../assets/places/index.json'
import { distanceM } from '../geo/position'
import { countryAt } from './borders'
import { nearestEntry } from './nearest'
import { placeAt, positionOf, RECORD_LENGTH, regionOf } from './placeIndex'
import { placeNear } from './reverse'

const entries = index.records.flatMap((records, band) =>
    Array.from({ length: records.length / RECORD_LENGTH }, (_, row) => ({
        band,
        row,
    })),
)
const everyPlace = entries.map((entry) => positionOf(index, entry))

function describeAt(lat, lon) {
    const place = placeNear(index, borders, { lat, lon })
    const inside = distanceM(place, { lat, lon }) <= place.radiusM
    return `${inside ? 'in' : 'near'} ${place.name.en}, ${place.area.en}`
}

it('holds 130,000 places or more in 4 MB or less, borders included', () => {
    expect(everyPlace.length).toBeGreaterThanOrEqual(130_000)
    expect(Buffer.byteLength(JSON.stringify([index, borders]))).toBeLessThan(
        4e6,
    )
})

it.each([
    [46.0207, 7.7491, 'in Zermatt, Valais, Switzerland'],
    [45.98, 7.68, 'near Zermatt, Valais, Switzerland'],
    [47.6, -122.3, 'in Seattle, Washington, United States'],
    [69.65, 18.96, 'in Tromsø, Troms, Norway'],
    [48.21, 16.37, 'in Vienna, Austria'],
    [41.9029, 12.4534, 'in Vatican City, Vatican City'],
])('names %d, %d', (lat, lon, address) => {
    expect(describeAt(lat, lon)).toBe(address)
})

it.each([
    ['the Eiffel Tower', 48.8582, 2.2945, 'in Paris, Île-de-France, France'],
    ['Kreuzberg', 52.5, 13.4, 'in Berlin, Germany'],
    ['Oerlikon', 47.41, 8.545, 'in Zürich, Switzerland'],
])('names %s after its city, not its section', (_, lat, lon, address) => {
    expect(describeAt(lat, lon)).toBe(address)
})

it('does not let a large city swallow its neighbour', () => {
    expect(describeAt(40.744, -74.03)).toBe(
        'in Hoboken, New Jersey, United States',
    )
})

it('stays in the country, though the nearest town is across the Rhine', () => {
    const westBank = { lat: 48.575, lon: 7.79 }
    const nearest = positionOf(index, nearestEntry(index, westBank, 50_000))
    expect(describeAt(nearest.lat, nearest.lon)).toMatch(/Kehl.*Germany/)
    expect(describeAt(westBank.lat, westBank.lon)).toMatch(/Strasbourg.*France/)
})

it('gives a town its own country even where the coarse borders do not', () => {
    const misplaced = entries.filter((entry) => {
        const country = countryAt(borders, positionOf(index, entry))
        return country !== null && country !== regionOf(index, entry)[0]
    })
    expect(misplaced.length).toBeGreaterThan(50)
    for (const entry of misplaced)
        expect(
            placeNear(index, borders, positionOf(index, entry)).area,
        ).toEqual(placeAt(index, entry).area)
})

it('has German names', () => {
    expect(placeNear(index, borders, { lat: 48.15, lon: 11.55 })).toMatchObject(
        {
            name: { en: 'Munich', de: 'München' },
            area: { en: 'Bavaria, Germany', de: 'Bayern, Deutschland' },
        },
    )
})

it.each([
    [0, 0],
    [23, 12],
    [90, 0],
    [-90, 180],
    [NaN, NaN],
])('has no address at %d, %d', (lat, lon) => {
    expect(placeNear(index, borders, { lat, lon })).toBeNull()
})

it('looks across 180°', () => {
    const entry = nearestEntry(index, { lat: -16.5, lon: -179.99 }, 100_000)
    expect(positionOf(index, entry).lon).toBeGreaterThan(179)
})

it('finds what a look at every place finds', () => {
    const shift = fc.integer({ min: -600, max: 600 }).map((n) => n / 1000)
    const anyPlace = fc.noBias(fc.nat(everyPlace.length - 1))
    fc.assert(
        fc.property(anyPlace, shift, shift, (at, north, east) => {
            const { lat, lon } = everyPlace[at]
            const position = { lat: lat + north, lon: lon + east }
            const expectedM = everyPlace
                .filter((place) => Math.abs(place.lat - position.lat) < 0.5)
                .reduce(
                    (m, place) => Math.min(m, distanceM(position, place)),
                    50_000,
                )
            const entry = nearestEntry(index, position, 50_000)
            const foundM = entry
                ? distanceM(position, positionOf(index, entry))
                : 50_000
            expect(foundM).toBeLessThanOrEqual(expectedM * 1.005)
        }),
        { numRuns: 100 },
    )
})
