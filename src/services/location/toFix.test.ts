import { Platform } from 'react-native'
import { toFix } from './toFix'

const location = (coords) => ({
    timestamp: 1e12,
    coords: {
        latitude: 0,
        longitude: 0,
        accuracy: 5,
        altitude: 100,
        altitudeAccuracy: 8,
        speed: 0,
        ...coords,
    },
})

// The geoid heights are PROJ's, for EGM96.
describe.each([
    [47.6, -122.3, -22.323],
    [0, 0, 17.162],
    [27.9881, 86.925, -28.866],
])('at %d, %d, where the geoid is %d m', (latitude, longitude, geoidM) => {
    it.each(['foreground', 'task'])(
        'gives sea level from the %s',
        async (source) => {
            const fromSeaLevel =
                Platform.OS === 'ios' && source === 'foreground'
            const altitude = fromSeaLevel ? 1000 : 1000 + geoidM
            const fix = await toFix(
                location({ latitude, longitude, altitude }),
                source,
            )
            expect(fix.altitudeM).toBeCloseTo(1000, 1)
        },
    )
})

it.each([
    [0, 0],
    [0, -1],
    [0, null],
    [250, -1],
    [null, null],
])(
    'takes altitude %s with accuracy %s for no altitude',
    async (altitude, altitudeAccuracy) => {
        const fix = await toFix(
            location({ altitude, altitudeAccuracy }),
            'foreground',
        )
        expect(fix).toMatchObject({ altitudeM: null, altitudeAccuracyM: null })
    },
)

it.each([{ accuracy: -1 }, { latitude: NaN }])(
    'drops an invalid fix: %o',
    async (coords) => {
        expect(await toFix(location(coords), 'foreground')).toBeNull()
    },
)
