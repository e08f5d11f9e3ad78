import fc from 'fast-check'

import { SEATTLE } from '../../test/heldPhone'
import { earthFieldAt, trueHeadingDeg } from './earthField'

const JANUARY_2027 = Date.parse('2027-01-06')

it.each([
    ['Seattle', SEATTLE, 14.8, 68.6, 52.6],
    ['Zermatt', { lat: 46.02, lon: 7.75 }, 3.4, 62.2, 47.8],
    ['Cape Town', { lat: -33.92, lon: 18.42 }, -26.8, -64.6, 24.9],
])(
    'knows the field in %s',
    (_, position, declination, inclination, strength) => {
        const field = earthFieldAt(position, JANUARY_2027)
        expect(field.declinationDeg).toBeCloseTo(declination, 0)
        expect(field.inclinationDeg).toBeCloseTo(inclination, 0)
        expect(field.strengthUT).toBeCloseTo(strength, 0)
        expect(field.outOfDate).toBe(false)
    },
)

it.each(['2030-06-01', '1970-01-01'])(
    'gives a declination marked as out of date on %s',
    (date) => {
        const field = earthFieldAt(SEATTLE, Date.parse(date))
        expect(field.outOfDate).toBe(true)
        expect(field.declinationDeg).toBeCloseTo(14.8, 0)
    },
)

it('has a value everywhere, the poles included', () => {
    fc.assert(
        fc.property(
            fc.double({ min: -90, max: 90, noNaN: true }),
            fc.double({ min: -180, max: 180, noNaN: true }),
            (lat, lon) => {
                const field = earthFieldAt({ lat, lon }, JANUARY_2027)
                expect(Math.abs(field.declinationDeg)).toBeLessThanOrEqual(180)
                expect(field.strengthUT).toBeGreaterThan(21)
                expect(field.strengthUT).toBeLessThan(68)
            },
        ),
        {
            examples: [
                [90, 0],
                [-90, 180],
            ],
        },
    )
})

it('adds the declination through north', () => {
    expect(trueHeadingDeg(350, 15)).toBe(5)
    expect(trueHeadingDeg(10, -26)).toBe(344)
})
