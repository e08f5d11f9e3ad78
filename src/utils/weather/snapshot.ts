import * as v from 'valibot'

import { CONDITIONS } from './conditions'

const within = (least: number, most: number) =>
    v.pipe(v.number(), v.minValue(least), v.maxValue(most))

// Wider than any record on Earth, yet narrow enough to catch a wrong unit.
const celsius = within(-120, 80)
const percent = within(0, 100)
const speed = within(0, 150)

export const weatherSnapshotSchema = v.object({
    lat: within(-90, 90),
    lon: within(-180, 180),
    fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
    tempC: celsius,
    feelsLikeC: v.nullable(celsius),
    humidityPct: percent,
    windMs: speed,
    /** Where the wind comes from. */
    windDirDeg: v.nullable(within(0, 360)),
    gustMs: v.nullable(speed),
    cloudPct: v.nullable(percent),
    visibilityM: v.nullable(within(0, 1_000_000)),
    /** At sea level. */
    pressureHpa: within(800, 1150),
    /** On the ground at the place. */
    surfacePressureHpa: v.nullable(within(250, 1150)),
    condition: v.nullable(v.picklist(CONDITIONS)),
    isNight: v.boolean(),
})

export type WeatherSnapshot = Readonly<
    v.InferOutput<typeof weatherSnapshotSchema>
>
