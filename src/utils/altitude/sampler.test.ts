import { pointsOf } from '../../test/outings'
import { Sampler } from './sampler'

const timesOf = (timesS) =>
    pointsOf(timesS.map((timeS) => ({ timeS, gpsAltM: 500 }))).map(
        ({ timeS }) => timeS,
    )

it('makes a point every 5 s without drifting, and one more at the end', () => {
    const timesS = Array.from({ length: 16 }, (_, i) => i * 1.1)
    expect(timesOf(timesS)).toEqual([0, 5.5, 11, 15.4, 16.5])
})

it('keeps a gap as a gap, and ignores readings from the past', () => {
    expect(timesOf([0, 5, 600, 3, 600, 605])).toEqual([0, 5, 600, 605])
})

it('joins the newest reading of each sensor, and uses each once', () => {
    const points = pointsOf([
        { timeS: 0, pressureHpa: 900 },
        { timeS: 3, gpsAltM: 990 },
        { timeS: 4, gpsAltM: 1000, gpsAccuracyM: 4, speedMs: 1.2 },
        { timeS: 5, pressureHpa: 901, baroAltM: 1002 },
        { timeS: 10, pressureHpa: 902 },
    ])
    expect(points[1]).toEqual({
        timeS: 5,
        gpsAltM: 1000,
        gpsAccuracyM: 4,
        speedMs: 1.2,
        pressureHpa: 901,
        baroAltM: 1002,
    })
    expect(points[2].gpsAltM).toBeNull()
})

it('lets a pressure expire while GPS is silent', () => {
    const points = pointsOf([
        { timeS: 0, pressureHpa: 900 },
        { timeS: 1, pressureHpa: 900 },
        { timeS: 60, gpsAltM: 1000 },
    ])
    expect(points[1]).toMatchObject({ timeS: 60, pressureHpa: null })
})

it.each([
    { gpsAltM: NaN },
    { gpsAltM: 1e9 },
    { pressureHpa: 0 },
    { speedMs: 1 },
])('makes no point of %j', (values) => {
    expect(pointsOf([{ timeS: 0, ...values }])).toEqual([])
})

it('takes an accuracy of 0 and a speed of -1 as unknown', () => {
    const [point] = pointsOf([
        { timeS: 0, gpsAltM: 5, gpsAccuracyM: 0, speedMs: -1 },
    ])
    expect(point).toMatchObject({ gpsAccuracyM: null, speedMs: null })
})

it('goes on after the last point of an earlier run', () => {
    const sampler = new Sampler(100)
    expect(sampler.add({ timeS: 104, gpsAltM: 5 })).toBeNull()
    expect(sampler.add({ timeS: 105, gpsAltM: 5 }).timeS).toBe(105)
})
