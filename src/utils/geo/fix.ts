import type { Position } from './position'

/** Where the phone was at one instant. What the receiver does not know is null. */
export interface Fix extends Position {
    readonly accuracyM: number
    /** Above sea level (EGM96) on every platform. */
    readonly altitudeM: number | null
    readonly altitudeAccuracyM: number | null
    readonly speedMs: number | null
    /** The system says that an app supplied this position. */
    readonly mocked: boolean
    readonly timestamp: string
}

const MAX_AGE_MS = 30_000
const MAX_TRAVEL_M = 50
const POOR_ACCURACY_M = 50

/** How much of its life a fix has used: it ends at 1, after 30 s or 50 m at its speed. */
export function fixWear(fix: Fix, now: number): number {
    // A fix from the future means that the clock was set back, so its age is unknown.
    const ageMs = Math.abs(now - Date.parse(fix.timestamp))
    const travelM = ((fix.speedMs ?? 0) * ageMs) / 1000
    return Math.max(ageMs / MAX_AGE_MS, travelM / MAX_TRAVEL_M)
}

/** Whether a fix still says where the phone is. */
export function isFresh(fix: Fix, now: number): boolean {
    return fixWear(fix, now) < 1
}

/** Whether a position is rough enough for the amber indicator and the flag on the stamp. */
export function isPoorAccuracy(accuracyM: number): boolean {
    return accuracyM > POOR_ACCURACY_M
}
