import { create, useStore } from 'zustand'

import type { Sample, Source, Totals } from '../utils/altitude/ascentTracker'
import { sessionSchema } from '../utils/altitude/session'
import { createCollection } from './storage/collection'

export const sessions = createCollection(
    'altitudeSessions',
    sessionSchema,
    ({ startedAt }) => startedAt,
)

export function useSessions() {
    return useStore(sessions.store)
}

/** The running session as of its last point. */
export interface LiveSession {
    readonly totals: Totals
    /** The last 30 minutes. */
    readonly profile: readonly Sample[]
    /** When each source was last in a point, in seconds since Start. */
    readonly heardS: Readonly<Record<Source, number>>
    /** Some points are only in memory, because the last write failed. */
    readonly hasUnsavedPoints: boolean
}

interface TrackingState {
    readonly live: LiveSession | null
    /** Without the background task, recording pauses when the app leaves the screen. */
    readonly isForegroundOnly: boolean
    readonly keepScreenOn: boolean
}

export const useTracking = create<TrackingState>(() => ({
    live: null,
    isForegroundOnly: false,
    keepScreenOn: false,
}))
