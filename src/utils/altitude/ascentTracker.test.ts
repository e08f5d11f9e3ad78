import fc from 'fast-check'

import { arbitraryPoints } from '../../test/arbitraryPoints'
import {
    outing,
    PHONES,
    pointsOf,
    pressureAt,
    sense,
    totalsOf,
    walk,
} from '../../test/outings'
import { AscentTracker, NO_TOTALS } from './ascentTracker'
import { barometricAltitudeM } from './barometricAltitude'

const SEEDS = [1, 2, 3, 4, 5]
const onBarometer = (heightsM) =>
    heightsM.map((heightM, timeS) => ({
        timeS,
        pressureHpa: pressureAt(heightM),
    }))
const onGps = (heightsM, gpsAccuracyM = 4) =>
    heightsM.map((gpsAltM, timeS) => ({
        timeS,
        gpsAltM,
        gpsAccuracyM,
        speedMs: 0,
    }))
const onBoth = (heightsM, hasPressure) =>
    onGps(heightsM).map((fix) => ({
        ...fix,
        // A low: the barometer reads 200 m above GPS.
        pressureHpa: hasPressure(fix.timeS)
            ? pressureAt(fix.gpsAltM, 989)
            : null,
    }))

expect.extend({
    toBeNear: (actual, wanted, by) => ({
        pass: Math.abs(actual - wanted) <= by,
        message: () => `expected ${actual} to be ${wanted} ± ${by}`,
    }),
})

describe('at rest', () => {
    it('has no figures before the first point', () => {
        expect(new AscentTracker().read()).toEqual({
            totals: NO_TOTALS,
            profile: [],
        })
    })

    it('counts nothing for GPS that swings by 8 m for an hour', () => {
        const heightsM = Array.from(
            { length: 3600 },
            (_, s) => 500 + 8 * Math.sin((2 * Math.PI * s) / 120),
        )
        expect(totalsOf(onGps(heightsM, 10)).ascentM).toBe(0)
    })

    it('does not take a missing altitude for 0 m', () => {
        const readings = [1000, null, 1000, null, 1000].map((gpsAltM, i) => ({
            timeS: 5 * i,
            gpsAltM,
        }))
        expect(totalsOf(readings)).toEqual({
            ascentM: 0,
            descentM: 0,
            minM: expect.closeTo(1000),
            maxM: expect.closeTo(1000),
        })
    })

    it.each(['barometer alone, calm', 'both, calm'])(
        'counts 0 in an hour with %s',
        (phone) => {
            for (const seed of SEEDS)
                expect(
                    totalsOf(sense(walk(500, [3600, 0]), PHONES[phone], seed)),
                ).toMatchObject({ ascentM: 0, descentM: 0 })
        },
    )

    it('takes a night of falling pressure for weather', () => {
        const totals = totalsOf(onBarometer(walk(500, [8 * 3600, 120])))
        expect(totals.ascentM).toBe(0)
        expect(totals.maxM).toBeNear(500, 2)
    })

    it.each([3, -3])(
        'ignores a first pressure that is %d hPa off',
        (offHpa) => {
            const readings = onBarometer(walk(500, [60, 0]))
            readings[0].pressureHpa += offHpa
            for (const seconds of [2, 6, 60])
                expect(totalsOf(readings.slice(0, seconds))).toEqual({
                    ascentM: 0,
                    descentM: 0,
                    minM: expect.closeTo(500, 0),
                    maxM: expect.closeTo(500, 0),
                })
        },
    )

    it.each([
        ['a gust', walk(500, [100, 0], [8, 20], [8, -20], [100, 0])],
        [
            'a jump that ebbs away',
            walk(500, [100, 0], [4, 30], [80, -30], [100, 0]),
        ],
    ])('counts nothing for %s', (_, heightsM) => {
        expect(totalsOf(onBarometer(heightsM)).ascentM).toBe(0)
    })
})

describe('climbing', () => {
    it.each([0, 1, 2, 3, 4, 33, 600])(
        'counts one flight of stairs after %d s, with Stop at the top',
        (waitS) => {
            const heightsM = walk(40, [waitS, 0], [12, 3.5])
            expect(totalsOf(onBarometer(heightsM)).ascentM).toBeNear(3.5, 0.2)
            expect(
                totalsOf(onBoth(heightsM, (timeS) => waitS < 5 || timeS > 0))
                    .ascentM,
            ).toBeNear(3.5, 0.2)
        },
    )

    it('counts stairs soon after the barometer comes back', () => {
        const heightsM = walk(40, [620, 0], [14, 4], [5, 0])
        const readings = onBoth(heightsM, (timeS) => timeS < 20 || timeS > 600)
        expect(totalsOf(readings).ascentM).toBeNear(4, 0.5)
    })

    it.each([
        ['a lift', 60, 30],
        ['a fast lift', 60, 15],
        ['a ladder', 12, 40],
        ['a rock face', 150, 7200],
    ])('counts %s, where there is no ground speed', (_, riseM, seconds) => {
        const heightsM = walk(100, [120, 0], [seconds, riseM], [3, 0])
        expect(totalsOf(onBoth(heightsM, () => true)).ascentM).toBeNear(
            riseM,
            1,
        )
    })

    it('counts a rock face on GPS alone', () => {
        const heightsM = walk(100, [300, 0], [3600, 150], [300, 0])
        expect(totalsOf(onGps(heightsM)).ascentM).toBeNear(150, 2)
    })

    it('keeps quick hills whole on a steady barometer', () => {
        const hills = Array.from({ length: 20 }, (_, i) => [20, i % 2 ? -7 : 7])
        expect(totalsOf(onBarometer(walk(100, ...hills))).ascentM).toBeNear(
            70,
            1,
        )
    })

    it('lets GPS restore most of a slope as gentle as weather', () => {
        const readings = onBoth(walk(100, [6 * 3600, 90]), () => true)
        expect(totalsOf(readings).ascentM).toBeNear(80, 15)
    })

    it('learns that cold air stretches barometric climbs', () => {
        const readings = onGps(walk(500, [8000, 1000])).map((fix) => ({
            ...fix,
            pressureHpa: pressureAt(fix.gpsAltM * 1.06),
        }))
        expect(totalsOf(readings).ascentM).toBeNear(1000, 12)
    })

    it('counts what was climbed during a gap', () => {
        const readings = onBarometer(walk(500, [60, 0], [600, 80], [60, 0]))
        const heard = readings.filter(({ timeS }) => timeS < 60 || timeS > 660)
        expect(totalsOf(heard).ascentM).toBeNear(80, 1)
    })
})

describe('with both sources', () => {
    it('takes the level from GPS', () => {
        const totals = totalsOf(
            onBoth(walk(500, [60, 0], [400, 50], [60, 0]), () => true),
        )
        expect(totals.minM).toBeNear(500, 1)
        expect(totals.maxM).toBeNear(550, 1)
    })

    it('makes no step when the barometer goes or comes back', () => {
        const heightsM = walk(500, [120, 0], [600, 100], [120, 0])
        const readings = onBoth(heightsM, (timeS) => timeS < 120 || timeS > 720)
        const { totals, profile } = new AscentTracker(pointsOf(readings)).read()
        expect(totals.ascentM).toBeNear(100, 3)
        expect(totals.descentM).toBe(0)
        for (const { timeS, heightM } of profile)
            expect(heightM).toBeNear(heightsM[timeS], 2.5)
    })

    it('is not moved by a new sea-level pressure', () => {
        const readings = onBarometer(walk(500, [400, 50], [400, -50]))
        const shownWith = (seaLevelAt) =>
            totalsOf(
                readings.map((one) => ({
                    ...one,
                    baroAltM: barometricAltitudeM(
                        one.pressureHpa,
                        seaLevelAt(one.timeS),
                    ),
                })),
            )
        const steady = shownWith(() => 1020)
        expect(steady.minM).toBeNear(555, 1)
        expect(shownWith((timeS) => (timeS < 300 ? 1020 : 1025))).toEqual(
            steady,
        )
    })
})

describe('whole outings', () => {
    it.each(Object.keys(PHONES))(
        'gets a mountain day within 6 percent with %s',
        (phone) => {
            const { ascentM, readings } = outing('mountain day', phone, 1)
            expect(totalsOf(readings).ascentM).toBeNear(ascentM, 0.06 * ascentM)
        },
    )

    it('gives the same totals live as afterwards, and never takes much back', () => {
        const points = pointsOf(
            outing('hill walk', 'both, screen mostly off', 2).readings,
        ).slice(0, 600)
        const live = new AscentTracker()
        let shownM = 0
        for (const point of points) {
            live.add(point)
            const { ascentM } = live.read(1800).totals
            expect(ascentM).toBeGreaterThan(shownM - 3)
            shownM = ascentM
        }
        expect(live.read()).toEqual(new AscentTracker(points).read())
        expect(live.read(1800).profile[0].timeS).toBeNear(
            points.at(-1).timeS - 1800,
            15,
        )
    })

    it('gives sound figures for any points at all', () => {
        fc.assert(
            fc.property(arbitraryPoints, (points) => {
                fc.pre(points.length > 0)
                const { totals, profile } = new AscentTracker(points).read()
                const figures = [
                    ...Object.values(totals),
                    ...profile.map(({ heightM }) => heightM),
                ]
                expect(figures.every(Number.isFinite)).toBe(true)
                expect(totals.maxM).toBeGreaterThanOrEqual(totals.minM)
            }),
        )
    })
})
