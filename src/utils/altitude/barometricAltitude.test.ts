import { barometricAltitudeM } from './barometricAltitude'

it('reads the standard atmosphere: 898.75 hPa at 1000 m', () => {
    expect(barometricAltitudeM(1013.25)).toBe(0)
    expect(barometricAltitudeM(898.75)).toBeCloseTo(1000, 0)
})

it('measures from the sea-level pressure that it is given', () => {
    expect(barometricAltitudeM(990, 990)).toBe(0)
    expect(barometricAltitudeM(1013.25, 990)).toBeCloseTo(-196.3, 0)
})
