import fc from 'fast-check'

import { countElevation, EMPTY_TALLY } from './threeMetreRule'

const tallyOf = (elevationsM) => elevationsM.reduce(countElevation, EMPTY_TALLY)
const elevations = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 1 })

it.each([
    [[0, 2, 4], 4, 0],
    [[0, 3], 0, 0],
    [[0, -3], 0, 0],
    [[0, 3.5, 1, 0], 3.5, 3.5],
    [[0, 2, -2, 2, -2], 0, 0],
    [[], 0, 0],
])('counts %j as %d m up and %d m down', (elevationsM, ascentM, descentM) => {
    expect(tallyOf(elevationsM)).toMatchObject({ ascentM, descentM })
})

it('ends within 3 m of the net change', () => {
    fc.assert(
        fc.property(elevations, (all) => {
            const { ascentM, descentM } = tallyOf(all)
            const netM = all.at(-1) - all[0]
            expect(Math.abs(ascentM - descentM - netM)).toBeLessThanOrEqual(3)
        }),
    )
})

it('never counts more than was climbed', () => {
    fc.assert(
        fc.property(elevations, (all) => {
            const rises = all.slice(1).map((m, i) => Math.max(m - all[i], 0))
            expect(tallyOf(all).ascentM).toBeLessThanOrEqual(
                rises.reduce((sum, m) => sum + m, 0),
            )
        }),
    )
})

it('treats up and down alike, at any height', () => {
    fc.assert(
        fc.property(elevations, fc.nat(8000), (all, baseM) => {
            expect(tallyOf(all.map((m) => baseM - m)).descentM).toBe(
                tallyOf(all).ascentM,
            )
        }),
    )
})
