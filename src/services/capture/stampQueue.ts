// Stamps one shot at a time, since each holds several full-size bitmaps. It outlives the Camera tab.
import { t } from 'i18next'
import { AppState } from 'react-native'
import { showNotice } from '../../stores/notices'
import { useStamping } from '../../stores/stamping'
import { logError } from '../crashes/crashLog'
import { isDiskFull } from './freeSpace'
import {
    discardShot,
    readShot,
    triesSoFar,
    unfinishedShotIds,
} from './shotFiles'

/** A shot that was tried this often may be what kills the app, so from then on it waits for the user. */
const MOST_AUTOMATIC_TRIES = 4

let working = false
let holds = 0

async function stamp(id: string, resumed: boolean) {
    const { finishShot } = await import('./finishShot')
    await finishShot(id, resumed)
}

const fresh = new Set<string>()

async function work() {
    const id = useStamping.getState().waiting.at(0)
    if (id === undefined || working || holds > 0) return
    working = true
    const failure = await stamp(id, !fresh.delete(id))
        .catch(() => stamp(id, true))
        .then(
            () => [],
            async (error: unknown) => {
                await logError(error)
                return [id]
            },
        )
    useStamping.setState(({ waiting, failed }) => ({
        waiting: waiting.filter((other) => other !== id),
        failed: [...failed, ...failure],
    }))
    if (failure.length > 0)
        showNotice(
            t((await isDiskFull()) ? 'camera.diskFull' : 'camera.stampFailed'),
        )
    working = false
    void work()
}

function enqueue(ids: readonly string[]) {
    useStamping.setState(({ waiting, failed }) => ({
        waiting: [...new Set([...waiting, ...ids])],
        failed: failed.filter((id) => !ids.includes(id)),
    }))
    void work()
}

/** Queues a shot that has just been taken. */
export function stampLater(id: string): void {
    fresh.add(id)
    enqueue([id])
}

/** Starts no new render until released, so that a burst has the phone to itself. */
export function holdStamping(): () => void {
    holds += 1
    return () => {
        holds -= 1
        void work()
    }
}

export function retryFailedShots(): void {
    enqueue(useStamping.getState().failed)
}

export async function discardFailedShots(): Promise<void> {
    for (const id of useStamping.getState().failed) {
        await discardShot(id)
        useStamping.setState(({ failed }) => ({
            failed: failed.filter((other) => other !== id),
        }))
    }
}

async function resume(ids: readonly string[]) {
    const shots = await Promise.all(
        ids.map(async (id) => ({
            id,
            worn: (await triesSoFar(id)) >= MOST_AUTOMATIC_TRIES,
            takenAt:
                Date.parse(
                    (await readShot(id).catch(() => null))?.createdAt ?? '',
                ) || 0,
        })),
    )
    shots.sort((a, b) => a.takenAt - b.takenAt)
    useStamping.setState(({ failed }) => ({
        failed: [...new Set([...failed, ...ids])],
    }))
    enqueue(shots.filter(({ worn }) => !worn).map(({ id }) => id))
}

/** Takes up the shots that an earlier run left. */
export async function resumeStamping(): Promise<void> {
    await resume(await unfinishedShotIds())
}

// Nothing is drawn in the background, so a render that was caught there gets another go.
AppState.addEventListener('change', (state) => {
    if (state === 'active') void resume(useStamping.getState().failed)
})
