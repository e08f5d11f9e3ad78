import fc from 'fast-check'

import { samplesOf, SEATTLE } from '../../test/heldPhone'
import { shortestTurnDeg } from './attitude'
import { earthFieldAt } from './earthField'
import { lensDirection } from './lensDirection'

const inSeattle = earthFieldAt(SEATTLE, Date.parse('2027-01-06'))
const between = (min, max) => fc.double({ min, max, noNaN: true })
const upright = samplesOf(() => ({ heading: 232, pitch: 90 }))

it('is right for both lenses in portrait, landscape and anything between', () => {
    fc.assert(
        fc.property(
            between(0, 360),
            between(21, 159),
            between(0, 360),
            (heading, pitch, spin) => {
                const samples = samplesOf(() => ({ heading, pitch, spin }), 200)
                const facing = (lens) =>
                    lensDirection(samples, lens, null, 2000).degrees
                expect(shortestTurnDeg(facing('back'), heading)).toBeCloseTo(0)
                expect(
                    shortestTurnDeg(facing('front'), heading + 180),
                ).toBeCloseTo(0)
            },
        ),
    )
})

it('counts from true north only where the place is known', () => {
    expect(lensDirection(upright, 'back', inSeattle, 2000)).toEqual({
        degrees: expect.closeTo(247, 0),
        reference: 'TRUE',
    })
    expect(lensDirection(upright, 'back', null, 2000)).toEqual({
        degrees: expect.closeTo(232),
        reference: 'MAGNETIC',
    })
})

it.each([
    ['there are no samples', []],
    ['the sensors have only just started', upright.slice(-3)],
    ['the sensors have stopped', upright.slice(0, 20)],
    ['the lens points at the ground', samplesOf(() => ({ pitch: 10 }))],
    ['the lens points at the sky', samplesOf(() => ({ pitch: 170 }))],
    [
        'the phone is being swung',
        samplesOf((step) => ({ pitch: 90, heading: step * 3 })),
    ],
    [
        'the readings jump',
        samplesOf((step) => ({ pitch: 90, heading: step % 2 ? 20 : -20 })),
    ],
    ['iron is near', samplesOf(() => ({ pitch: 90, field: [60, 20, -49] }))],
])('gives none when %s', (_, samples) => {
    expect(lensDirection(samples, 'back', inSeattle, 2000)).toBeNull()
})
