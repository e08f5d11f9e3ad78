// The life of the one running session, whether the user started this process or the system did.
import { randomUUID } from 'expo-crypto'
import { t } from 'i18next'
import { AppState } from 'react-native'

import { sessions, useTracking } from '../../stores/altitude'
import { showNotice } from '../../stores/notices'
import { AscentTracker, NO_TOTALS } from '../../utils/altitude/ascentTracker'
import {
    type AltitudeSession,
    type StopCause,
    stoppedSession,
} from '../../utils/altitude/session'
import type { Fix } from '../../utils/geo/fix'
import { createQueue } from '../../utils/queue'
import {
    currentPressure,
    hasBarometer,
    watchPressure,
} from '../sensors/barometer'
import { stopBackgroundLocation } from './backgroundLocation'
import { readPoints } from './pointFile'
import { Recording } from './recording'

type Release = () => void

interface Active {
    readonly recording: Recording
    /** The system restarted the app for it, so the user's own run was killed. */
    readonly isResumed: boolean
    readonly releases: Release[]
}

/** Starting, stopping, resuming and recovering never overlap. */
const enqueue = createQueue()
let active: Active | null = null

export function elapsedS(): number {
    return active?.recording.clock.nowS() ?? 0
}

/** Null if storage cannot be read, which must never be taken for "none". */
async function storedRunningSessions(): Promise<AltitudeSession[] | null> {
    // A running session is the last one added, so the newest shard is enough.
    if (sessions.store.getState().status === 'loading')
        await sessions.loadMore(1)
    if (sessions.store.getState().status === 'failed') await sessions.loadAll()
    const { records, status } = sessions.store.getState()
    const running = records.filter(({ state }) => state === 'RUNNING')
    return running.length === 0 && status === 'failed' ? null : running
}

async function finish(cause: StopCause): Promise<void> {
    if (!active) return
    const { recording, releases } = active
    active = null
    for (const release of releases) release()
    const { session, isSaved } = await recording.finish(cause)
    await sessions.update(session.id, () => session)
    await stopBackgroundLocation()
    useTracking.setState({ live: null })
    if (!isSaved) showNotice(t('altitude.pointsLost'))
    else if (cause === 'limit') showNotice(t('altitude.stoppedBy.limit'))
}

export function stopRecording(cause: StopCause = 'user'): Promise<void> {
    return enqueue(() => finish(cause))
}

async function feed(add: (recording: Recording) => Promise<void>) {
    const recording = active?.recording
    if (!recording) return
    await add(recording)
    if (recording.isFull) await stopRecording('limit')
}

export function recordFixes(fixes: readonly Fix[]): Promise<void> {
    return feed((recording) => recording.addFixes(fixes))
}

async function activate(recording: Recording, isResumed: boolean) {
    const releases: Release[] = []
    active = { recording, isResumed, releases }
    // The screen has the barometer running already, so the very first step is not missed.
    const pressure = currentPressure()
    if (pressure) await recording.addPressure(pressure.hPa)
    if (await hasBarometer().catch(() => false))
        releases.push(
            watchPressure(({ hPa }) => void feed((to) => to.addPressure(hPa))),
        )
    return releases
}

/** The kill rule. A log that cannot be read now is left for the next launch. */
async function stopAbandoned(): Promise<void> {
    for (const session of (await storedRunningSessions()) ?? []) {
        const points = await readPoints(session.id).catch(() => null)
        if (!points) continue
        const { totals } = new AscentTracker(points).read(0)
        await sessions.update(session.id, (stored) =>
            stoppedSession(stored, 'kill', totals, points.at(-1)),
        )
    }
}

/**
 * Begins a session unless one is running. It resolves to whether it did.
 * @param connect Starts whatever else the session needs, and returns how to end that.
 */
export function startRecording(
    details: Pick<AltitudeSession, 'name' | 'seaLevelHpa'>,
    connect: () => Promise<Release[]>,
): Promise<boolean> {
    return enqueue(async () => {
        if (active) return false
        await stopAbandoned()
        const session: AltitudeSession = {
            ...details,
            ...NO_TOTALS,
            id: randomUUID(),
            startedAt: new Date().toISOString(),
            endedAt: null,
            state: 'RUNNING',
            stoppedBy: null,
        }
        if (!(await sessions.add(session))) return false
        const releases = await activate(new Recording(session), false)
        releases.push(...(await connect()))
        return true
    })
}

/** For the background task: picks the session up in a new process, or ends a task that has none. */
export function resumeRecording(): Promise<void> {
    return enqueue(async () => {
        if (active) return
        const running = await storedRunningSessions()
        if (!running) return
        const session = running.at(0)
        if (session)
            await activate(
                new Recording(session, await readPoints(session.id)),
                true,
            )
        else await stopBackgroundLocation()
    })
}

/** iOS mounts the screens even when it relaunches the app in the background. */
function whenVisible(): Promise<void> {
    if (AppState.currentState !== 'background') return Promise.resolve()
    return new Promise((resolve) => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state !== 'active') return
            subscription.remove()
            resolve()
        })
    })
}

/** For a launch by the user: a session whose run was killed becomes STOPPED at its last point. */
export async function stopKilledSession(): Promise<void> {
    await whenVisible()
    await enqueue(async () => {
        // Android can rebuild the screens while the process, and so the session, lives on.
        if (active && !active.isResumed) return
        await finish('kill')
        await stopAbandoned()
        await stopBackgroundLocation()
    })
}
