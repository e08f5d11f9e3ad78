import { borders as source, iso1A2Code } from '@rapideditor/country-coder'
import borders from '../../../assets/places/borders.json'
import { countryAt } from './borders'

it.each([
    ['Lesotho, a hole in South Africa', -29.5, 28.3, 'LS'],
    ['Büsingen, an exclave', 47.697, 8.69, 'DE'],
    ['Chukotka, east of 180°', 66.5, -175, 'RU'],
    ['Greenland, apart from Denmark', 64.18, -51.7, 'GL'],
    ['Crimea, as GeoNames has it', 44.95, 34.1, 'UA'],
    ['the Atlantic', 30, -40, null],
])('knows %s', (_, lat, lon, country) => {
    expect(countryAt(borders, { lat, lon })).toBe(country)
})

it.each(['CH', 'DE', 'BE', 'NP', 'CA', 'BO'])(
    'agrees with country-coder all along the border of %s',
    (code) => {
        const corners = source.features
            .find(({ properties }) => properties.id === code)
            .geometry.coordinates.flat(2)
        const points = corners.map(([lon, lat], at) => ({
            lat: lat + 0.01 * Math.sin(at + 1),
            lon: lon + 0.01 * Math.cos(at + 1),
        }))
        expect(points.map((point) => countryAt(borders, point))).toEqual(
            points.map(({ lat, lon }) =>
                iso1A2Code([lon, lat], { level: 'territory' }),
            ),
        )
    },
)
