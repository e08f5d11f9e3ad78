import type { Condition } from '../../utils/weather/conditions'

const ICONS: Record<Condition, string> = {
    clear: 'weather-sunny',
    mainlyClear: 'weather-sunny',
    partlyCloudy: 'weather-partly-cloudy',
    overcast: 'weather-cloudy',
    fog: 'weather-fog',
    rimeFog: 'weather-fog',
    lightDrizzle: 'weather-rainy',
    drizzle: 'weather-rainy',
    denseDrizzle: 'weather-rainy',
    lightFreezingDrizzle: 'weather-snowy-rainy',
    freezingDrizzle: 'weather-snowy-rainy',
    lightRain: 'weather-rainy',
    rain: 'weather-pouring',
    heavyRain: 'weather-pouring',
    lightFreezingRain: 'weather-snowy-rainy',
    freezingRain: 'weather-snowy-rainy',
    lightSnow: 'weather-snowy',
    snow: 'weather-snowy-heavy',
    heavySnow: 'weather-snowy-heavy',
    snowGrains: 'weather-snowy',
    lightShowers: 'weather-rainy',
    showers: 'weather-pouring',
    violentShowers: 'weather-pouring',
    lightSnowShowers: 'weather-snowy',
    heavySnowShowers: 'weather-snowy-heavy',
    thunderstorm: 'weather-lightning',
    thunderstormWithHail: 'weather-lightning-rainy',
    thunderstormWithHeavyHail: 'weather-lightning-rainy',
}

const NIGHT_ICONS: Partial<Record<Condition, string>> = {
    clear: 'weather-night',
    mainlyClear: 'weather-night',
    partlyCloudy: 'weather-night-partly-cloudy',
}

export function conditionIcon(condition: Condition, isNight: boolean): string {
    return (isNight ? NIGHT_ICONS[condition] : undefined) ?? ICONS[condition]
}
