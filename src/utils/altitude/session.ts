import * as v from 'valibot'

import type { Totals } from './ascentTracker'
import type { AltitudePoint } from './point'

export const SESSION_NAME_RULE = { maxLength: 60, required: true }

const instant = v.pipe(v.string(), v.isoTimestamp())

/** A session's figures. Its points are in a file of their own, so a list never reads them. */
export const sessionSchema = v.object({
    id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
    name: v.string(),
    startedAt: instant,
    endedAt: v.nullable(instant),
    state: v.picklist(['RUNNING', 'STOPPED']),
    stoppedBy: v.nullable(v.picklist(['user', 'limit', 'kill'])),
    /** The sea-level pressure at Start; null means the standard one. */
    seaLevelHpa: v.nullable(v.number()),
    minM: v.nullable(v.number()),
    maxM: v.nullable(v.number()),
    ascentM: v.number(),
    descentM: v.number(),
})
export type AltitudeSession = v.InferOutput<typeof sessionSchema>
export type StopCause = NonNullable<AltitudeSession['stoppedBy']>

/** A session ends at its last point, however it was stopped. */
export function stoppedSession(
    session: AltitudeSession,
    stoppedBy: StopCause,
    totals: Totals,
    lastPoint: AltitudePoint | undefined,
): AltitudeSession {
    const endedMs =
        Date.parse(session.startedAt) +
        Math.round(1000 * (lastPoint?.timeS ?? 0))
    return {
        ...session,
        ...totals,
        state: 'STOPPED',
        stoppedBy,
        endedAt: new Date(endedMs).toISOString(),
    }
}

export function durationS({ startedAt, endedAt }: AltitudeSession): number {
    return (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / 1000
}

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0')

/** "10:05" */
export function hoursAndMinutes(seconds: number): string {
    return `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}`
}

/** "10:05:09" */
export function stopwatchText(seconds: number): string {
    return `${hoursAndMinutes(seconds)}:${twoDigits(seconds % 60)}`
}
