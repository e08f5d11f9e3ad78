export const POINT_INTERVAL_S = 5
/** 24 hours of points. */
export const MAX_POINTS = 17_280
/** A longer silence is a gap: it is not drawn, and a source that had it counts as gone. */
export const GAP_S = 30

/** What the sensors said at one moment. It never holds a position. */
export interface AltitudePoint {
    /** Seconds since the session began. */
    readonly timeS: number
    /** Above sea level. */
    readonly gpsAltM: number | null
    /** The vertical accuracy that the receiver claims. */
    readonly gpsAccuracyM: number | null
    readonly speedMs: number | null
    readonly pressureHpa: number | null
    /** The barometric altitude as it was shown, with the sea-level pressure of that moment. */
    readonly baroAltM: number | null
}

/** What one sensor or one row of a recording reports. */
export type Reading = Pick<AltitudePoint, 'timeS'> & Partial<AltitudePoint>

/** From below the deepest mine to above any airliner; beyond that a sensor or a file is wrong. */
export const PLAUSIBLE = {
    altitudeM: { min: -5000, max: 20_000 },
    pressureHpa: { min: 150, max: 1600 },
} as const

export function isWithin(
    value: number | null | undefined,
    { min, max }: { min: number; max: number },
): value is number {
    return typeof value === 'number' && value >= min && value <= max
}
