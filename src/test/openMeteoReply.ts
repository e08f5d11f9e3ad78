/** A reply of Open-Meteo's for a mild day in Seattle, with `changes` to its current values. */
export function openMeteoReply(changes = {}) {
    return {
        latitude: 47.595562,
        longitude: -122.29511,
        utc_offset_seconds: 0,
        timezone: 'GMT',
        elevation: 84,
        current: {
            time: '2025-01-01T12:00',
            interval: 900,
            temperature_2m: 8.4,
            apparent_temperature: 5.6,
            relative_humidity_2m: 71,
            wind_speed_10m: 3.2,
            wind_direction_10m: 225,
            wind_gusts_10m: 7.5,
            cloud_cover: 62,
            visibility: 24140,
            pressure_msl: 1016.2,
            surface_pressure: 1005.9,
            weather_code: 2,
            is_day: 1,
            ...changes,
        },
    }
}
