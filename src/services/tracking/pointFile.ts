import type { AltitudePoint } from '../../utils/altitude/point'
import { logLine, parseLog } from '../../utils/altitude/pointLog'
import { createQueue } from '../../utils/queue'
import { files } from '../files/files'

const pathOf = (sessionId: string) => `altitude/${sessionId}.log`

/** A session that never got a point has no file. */
export async function readPoints(sessionId: string): Promise<AltitudePoint[]> {
    const path = pathOf(sessionId)
    if ((await files.size(path)) === null) return []
    return parseLog(await files.readText(path))
}

export function removePoints(sessionId: string): Promise<void> {
    return files.remove(pathOf(sessionId))
}

/** Returns a function that appends points. It resolves to false if they must wait for the next call. */
export function createPointWriter(sessionId: string) {
    const enqueue = createQueue()
    let unsaved = ''
    return (points: readonly AltitudePoint[]): Promise<boolean> =>
        enqueue(async () => {
            unsaved += points.map(logLine).join('')
            try {
                if (unsaved) await files.append(pathOf(sessionId), unsaved)
                unsaved = ''
                return true
            } catch {
                return false
            }
        })
}
