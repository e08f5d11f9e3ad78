import fc from 'fast-check'

import { drawableStretches, heightTicks, timeTicks } from './profile'

const profileOf = (heightsM, fromS = 0) =>
    heightsM.map((heightM, i) => ({ timeS: fromS + 5 * i, heightM }))

it('draws a day from a few hundred vertices, with a one-point peak and dip', () => {
    const heightsM = Array.from({ length: 17_280 }, (_, i) => 500 + Math.sin(i))
    heightsM[7777] = 900
    heightsM[7778] = 100
    const [line, ...others] = drawableStretches(profileOf(heightsM))
    expect(others).toEqual([])
    expect(line.length).toBeLessThan(310)
    expect(line.map(({ heightM }) => heightM)).toEqual(
        expect.arrayContaining([900, 100]),
    )
})

it('keeps the ends, the extremes and the order of any profile', () => {
    const heights = fc.array(fc.nat(3000), {
        minLength: 1,
        maxLength: 600,
        size: 'max',
    })
    fc.assert(
        fc.property(heights, (heightsM) => {
            const profile = profileOf(heightsM)
            const line = drawableStretches(profile).flat()
            const drawnM = line.map(({ heightM }) => heightM)
            expect([line[0], line.at(-1)]).toEqual([profile[0], profile.at(-1)])
            expect(Math.max(...drawnM)).toBe(Math.max(...heightsM))
            expect(Math.min(...drawnM)).toBe(Math.min(...heightsM))
            expect(
                line.every(
                    ({ timeS }, i) => i === 0 || timeS > line[i - 1].timeS,
                ),
            ).toBe(true)
        }),
    )
})

it('breaks the line at a gap', () => {
    const stretches = [
        profileOf([1, 2, 3]),
        profileOf([9], 100),
        profileOf([4, 5], 200),
    ]
    expect(drawableStretches(stretches.flat())).toEqual(stretches)
    expect(drawableStretches([])).toEqual([])
})

it('does not blow a metre of noise up into hills', () => {
    expect(heightTicks(499.5, 500.5, 20)).toEqual([490, 495, 500, 505, 510])
})

it('encloses any range in a few round heights', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: -400, max: 8000 }),
            fc.nat(9000),
            (low, span) => {
                const ticks = heightTicks(low, low + span, 20)
                expect(ticks[0]).toBeLessThanOrEqual(low)
                expect(ticks.at(-1)).toBeGreaterThanOrEqual(low + span)
                expect(ticks.length).toBeLessThanOrEqual(6)
                expect(ticks.every((tick) => tick % 5 === 0)).toBe(true)
            },
        ),
    )
})

it('marks round times', () => {
    expect(timeTicks(0, 60)).toEqual([0, 60])
    expect(timeTicks(700, 2500)).toEqual([1200, 1800, 2400])
    expect(timeTicks(0, 86_400)).toEqual([0, 21_600, 43_200, 64_800, 86_400])
})
