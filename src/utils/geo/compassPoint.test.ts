import { compassPoint, wholeDegrees } from './compassPoint'

it.each([
    [0, 'N'],
    [22.4, 'N'],
    [22.6, 'NE'],
    [247, 'SW'],
    [350, 'N'],
    [-90, 'W'],
])('names %d° %s', (degrees, point) => {
    expect(compassPoint(degrees)).toBe(point)
})

it('never reads 360°', () => {
    expect([359.4, 359.6, -0.1, 720].map(wholeDegrees)).toEqual([359, 0, 0, 0])
})
