/** The WMO weather codes that Open-Meteo sends. Each name is a translation key. */
const CONDITION_BY_CODE = {
    0: 'clear',
    1: 'mainlyClear',
    2: 'partlyCloudy',
    3: 'overcast',
    45: 'fog',
    48: 'rimeFog',
    51: 'lightDrizzle',
    53: 'drizzle',
    55: 'denseDrizzle',
    56: 'lightFreezingDrizzle',
    57: 'freezingDrizzle',
    61: 'lightRain',
    63: 'rain',
    65: 'heavyRain',
    66: 'lightFreezingRain',
    67: 'freezingRain',
    71: 'lightSnow',
    73: 'snow',
    75: 'heavySnow',
    77: 'snowGrains',
    80: 'lightShowers',
    81: 'showers',
    82: 'violentShowers',
    85: 'lightSnowShowers',
    86: 'heavySnowShowers',
    95: 'thunderstorm',
    96: 'thunderstormWithHail',
    99: 'thunderstormWithHeavyHail',
} as const

export const CONDITIONS = Object.values(CONDITION_BY_CODE)
export type Condition = (typeof CONDITIONS)[number]

/** The condition that a code stands for, or undefined for an unknown code. */
export function conditionOf(code: number): Condition | undefined {
    const known: Partial<Record<number, Condition>> = CONDITION_BY_CODE
    return known[code]
}
