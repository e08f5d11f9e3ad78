import { isFresh, isPoorAccuracy } from './fix'

it.each([
    [29, null, true],
    [30, null, false],
    [600, 0, false],
    [-600, 0, false],
    [29, 1.5, true],
    [1.9, 25, true],
    [2, 25, false],
])('judges a fix %d s old at %s m/s fresh: %s', (ageS, speedMs, fresh) => {
    const fix = { timestamp: new Date(1e12).toISOString(), speedMs }
    expect(isFresh(fix, 1e12 + ageS * 1000)).toBe(fresh)
})

it('calls an accuracy poor only when it is worse than 50 m', () => {
    expect([50, 50.1].map(isPoorAccuracy)).toEqual([false, true])
})
