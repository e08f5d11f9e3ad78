import * as v from 'valibot'

import type { Position } from '../geo/position'
import { conditionOf } from './conditions'
import { type WeatherSnapshot, weatherSnapshotSchema } from './snapshot'

const ENDPOINT = 'https://api.open-meteo.com/v1/forecast'

/** About a kilometre: as fine as the forecast, and too coarse to tell a house. */
const COORDINATE_DECIMALS = 2

// A reply may leave out all but four values. Null is the service saying that it failed
// to work one out, which is in order only for those that some of its models lack.
const mayBeLeftOut = v.optional(v.number())
const mayBeNull = v.nullish(v.number())

const currentSchema = v.object({
    temperature_2m: v.number(),
    relative_humidity_2m: v.number(),
    wind_speed_10m: v.number(),
    pressure_msl: v.number(),
    apparent_temperature: mayBeLeftOut,
    wind_direction_10m: mayBeLeftOut,
    cloud_cover: mayBeLeftOut,
    weather_code: mayBeLeftOut,
    wind_gusts_10m: mayBeNull,
    visibility: mayBeNull,
    surface_pressure: mayBeNull,
    is_day: mayBeNull,
})
const replySchema = v.object({ current: currentSchema })

/** The request for the current weather, which carries the position only roughly. */
export function currentWeatherUrl({ lat, lon }: Position): string {
    const query = [
        `latitude=${lat.toFixed(COORDINATE_DECIMALS)}`,
        `longitude=${lon.toFixed(COORDINATE_DECIMALS)}`,
        `current=${Object.keys(currentSchema.entries).join(',')}`,
        'wind_speed_unit=ms',
    ]
    return `${ENDPOINT}?${query.join('&')}`
}

/** The snapshot in a reply, or null if a value is missing, unknown or impossible. */
export function snapshotFromReply(
    reply: unknown,
    { lat, lon }: Position,
    fetchedMs: number,
): WeatherSnapshot | null {
    const parsed = v.safeParse(replySchema, reply)
    if (!parsed.success) return null
    const { current } = parsed.output

    const snapshot = v.safeParse(weatherSnapshotSchema, {
        lat,
        lon,
        // The reply's own time has no zone, and is that of the model's last step.
        fetchedAt: new Date(fetchedMs).toISOString(),
        tempC: current.temperature_2m,
        feelsLikeC: current.apparent_temperature ?? null,
        humidityPct: current.relative_humidity_2m,
        windMs: current.wind_speed_10m,
        windDirDeg: current.wind_direction_10m ?? null,
        gustMs: current.wind_gusts_10m ?? null,
        cloudPct: current.cloud_cover ?? null,
        visibilityM: current.visibility ?? null,
        pressureHpa: current.pressure_msl,
        surfacePressureHpa: current.surface_pressure ?? null,
        condition:
            current.weather_code === undefined
                ? null
                : conditionOf(current.weather_code),
        isNight: current.is_day === 0,
    })
    return snapshot.success ? snapshot.output : null
}
