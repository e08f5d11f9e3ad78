import { normaliseDegrees } from './position'

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const
export type CompassPoint = (typeof COMPASS_POINTS)[number]

/** The nearest of the eight points of the compass. */
export function compassPoint(degrees: number): CompassPoint {
    return COMPASS_POINTS[Math.round(normaliseDegrees(degrees) / 45) % 8]
}

/** A direction in whole degrees, 0 to 359: 359.6 reads 0, never 360. */
export function wholeDegrees(degrees: number): number {
    return Math.round(normaliseDegrees(degrees)) % 360
}
