import { clamp, type Height, type Sample } from './series'

/** A deep low moves pressure by 2.4 hPa an hour, which reads as 20 m. */
const FASTEST_WEATHER_MS = 20 / 3600
/** Ground counts as level while the height stays within this band, or within three times the noise. */
const LEVEL_BAND_M = 1.5
const LEVEL_BAND_NOISES = 3
/** Even a gentle slope leaves the band sooner than this. */
const LEVEL_AFTER_S = 90

/**
 * On level ground, a creep that weather could cause is taken for weather.
 * @param level Where and when the ground last became level.
 * @returns That level, and how much of the height is the weather's doing in this step.
 */
export function findWeather(
    level: Sample | null,
    { timeS, heightM, noiseM }: Sample & Height,
    stepS: number,
): { level: Sample; weatherM: number } {
    const mostM = FASTEST_WEATHER_MS * stepS
    const bandM = Math.max(LEVEL_BAND_M, LEVEL_BAND_NOISES * noiseM, mostM)
    if (!level || Math.abs(heightM - level.heightM) > bandM)
        return { level: { timeS, heightM }, weatherM: 0 }
    const isLevel = timeS - level.timeS > LEVEL_AFTER_S
    return {
        level,
        weatherM: isLevel ? clamp(heightM - level.heightM, -mostM, mostM) : 0,
    }
}
