import { bearingDeg, distanceM } from './position'

it('measures a degree of latitude as 111.2 km', () => {
    expect(distanceM({ lat: 46, lon: 7 }, { lat: 47, lon: 7 })).toBeCloseTo(
        111_195,
        -1,
    )
})

it('takes the short way across 180°', () => {
    const [west, east] = [
        { lat: 0, lon: 179.5 },
        { lat: 0, lon: -179.5 },
    ]
    expect(distanceM(west, east)).toBeCloseTo(111_195, -1)
    expect(bearingDeg(west, east)).toBeCloseTo(90)
    expect(bearingDeg(east, west)).toBeCloseTo(270)
})
