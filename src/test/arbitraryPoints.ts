import fc from 'fast-check'

import { pointsOf } from './outings'

const maybe = (min, max) => fc.option(fc.double({ min, max, noNaN: true }))

/** The points of any readings at all: wild values, missing sources, bursts and gaps. */
export const arbitraryPoints = fc
    .array(
        fc.record({
            afterS: fc.oneof(
                {
                    arbitrary: fc.double({ min: 0, max: 8, noNaN: true }),
                    weight: 4,
                },
                { arbitrary: fc.integer({ min: 3, max: 400 }), weight: 1 },
            ),
            gpsAltM: maybe(-400, 9000),
            gpsAccuracyM: maybe(-1, 200),
            speedMs: maybe(-1, 40),
            pressureHpa: maybe(300, 1080),
        }),
        { maxLength: 60, size: 'max' },
    )
    .map((steps) => {
        let timeS = 0
        return pointsOf(
            steps.map(({ afterS, ...values }) => {
                timeS += afterS
                return { ...values, timeS }
            }),
        )
    })
