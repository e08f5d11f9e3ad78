// The one export that may run. It goes on when the user leaves the Gallery.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { create } from 'zustand'
import type { StampedPhoto } from '../../utils/stamp/photo'
import { shareFile } from '../files/share'
import { exportZip, type ReadyZip, type Refusal } from './exportZip'

const WAKE_TAG = 'export'

export interface RunningExport {
    readonly kind: 'running'
    readonly done: number
    readonly total: number
    readonly cancel: () => void
}

export const useHandover = create<{
    current: RunningExport | ReadyZip | Refusal | null
}>(() => ({ current: null }))

export const shareZip = ({ path }: ReadyZip) =>
    shareFile(path, 'application/zip')

export function dismissHandover(): void {
    useHandover.setState({ current: null })
}

/** iOS suspends the app, and the export with it, when the screen locks. A browser may refuse. */
function keepScreenOn(): () => void {
    const held = activateKeepAwakeAsync(WAKE_TAG)
    held.catch(() => undefined)
    return () => {
        held.then(() => deactivateKeepAwake(WAKE_TAG)).catch(() => undefined)
    }
}

/** Makes the ZIP and opens the share sheet, unless the user must first hear of a flaw. True if there is a ZIP. */
export async function handOver(
    photos: readonly StampedPhoto[],
): Promise<boolean> {
    if (useHandover.getState().current?.kind === 'running') return false
    const controller = new AbortController()
    const cancel = () => {
        controller.abort()
    }
    const onProgress = (done: number) => {
        useHandover.setState({
            current: { kind: 'running', done, total: photos.length, cancel },
        })
    }

    onProgress(0)
    const { signal } = controller
    const release = keepScreenOn()
    const outcome = await exportZip(photos, { signal, onProgress })
    release()
    useHandover.setState({ current: signal.aborted ? null : outcome })
    if (signal.aborted || outcome.kind !== 'ready') return false
    if (outcome.flaws.length === 0) void shareZip(outcome)
    return true
}
