import { distanceM, type Position } from '../geo/position'
import type { WeatherSnapshot } from './snapshot'

const MINUTE_MS = 60_000

const CURRENT_FOR_MS = 10 * MINUTE_MS
const CURRENT_WITHIN_M = 2000
const MANUAL_REFRESH_EVERY_MS = 30_000

// Pressure systems are slow and wide, so their pressure serves longer than the rest.
const PRESSURE_FOR_MS = 6 * 60 * MINUTE_MS
const PRESSURE_WITHIN_M = 100_000

/** Whether the snapshot is more than ten minutes old. */
export function hasAged(snapshot: WeatherSnapshot, nowMs: number): boolean {
    return ageMs(snapshot, nowMs) > CURRENT_FOR_MS
}

/** Whether the snapshot is for a place more than 2 km away. */
export function isFromElsewhere(
    snapshot: WeatherSnapshot,
    position: Position,
): boolean {
    return distanceM(snapshot, position) > CURRENT_WITHIN_M
}

/** Whether opening the Weather tab should fetch. */
export function isRefreshDue(
    snapshot: WeatherSnapshot | null,
    position: Position,
    nowMs: number,
): boolean {
    return (
        !snapshot ||
        hasAged(snapshot, nowMs) ||
        isFromElsewhere(snapshot, position)
    )
}

/** The whole seconds until the user may refresh again; 0 when they may now. */
export function manualRefreshWaitS(
    lastManualMs: number | null,
    nowMs: number,
): number {
    if (lastManualMs === null || nowMs < lastManualMs) return 0
    const leftMs = lastManualMs + MANUAL_REFRESH_EVERY_MS - nowMs
    return Math.max(0, Math.ceil(leftMs / 1000))
}

/**
 * The sea-level pressure to work out an altitude from: null if the snapshot is over six
 * hours old or from over 100 km away. Without a position, its age alone decides.
 */
export function usableSeaLevelHpa(
    snapshot: WeatherSnapshot | null,
    position: Position | null,
    nowMs: number,
): number | null {
    if (!snapshot || ageMs(snapshot, nowMs) > PRESSURE_FOR_MS) return null
    if (position && distanceM(snapshot, position) > PRESSURE_WITHIN_M)
        return null
    return snapshot.pressureHpa
}

/** A clock that was set back must not keep a snapshot fresh until it has caught up. */
function ageMs(snapshot: WeatherSnapshot, nowMs: number): number {
    return Math.abs(nowMs - Date.parse(snapshot.fetchedAt))
}
