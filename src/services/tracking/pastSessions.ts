import { t } from 'i18next'

import { sessions } from '../../stores/altitude'
import { showNotice } from '../../stores/notices'
import { AscentTracker, type Sample } from '../../utils/altitude/ascentTracker'
import { recordingCsv } from '../../utils/altitude/csv'
import type { AltitudeSession } from '../../utils/altitude/session'
import { wallClock } from '../../utils/format/dates'
import { files } from '../files/files'
import { shareFile } from '../files/share'
import { readPoints, removePoints } from './pointFile'

const EXPORT_FOLDER = 'cache/altitude'
/** Few enough that a tap is still answered while a long session is worked through. */
const POINTS_AT_A_TIME = 500

export async function readProfile(sessionId: string): Promise<Sample[]> {
    const tracker = new AscentTracker()
    for (const [index, point] of (await readPoints(sessionId)).entries()) {
        tracker.add(point)
        if ((index + 1) % POINTS_AT_A_TIME === 0)
            await new Promise((resolve) => {
                setTimeout(resolve)
            })
    }
    return tracker.read().profile
}

export function renameSession(id: string, name: string): Promise<boolean> {
    return sessions.update(id, (session) => ({ ...session, name }))
}

/** The record goes first, so a failure never leaves a listed session without its points. */
export async function deleteSession(id: string): Promise<boolean> {
    if (!(await sessions.remove([id]))) return false
    await Promise.allSettled([
        removePoints(id),
        files.removeFolder(EXPORT_FOLDER),
    ])
    return true
}

export async function shareSession({
    id,
    startedAt,
}: AltitudeSession): Promise<void> {
    const path = `${EXPORT_FOLDER}/altitude-${wallClock(startedAt, 'yyyy-MM-dd-HHmm')}.csv`
    try {
        await files.write(path, recordingCsv(await readPoints(id), startedAt))
    } catch {
        showNotice(t('common.shareFailed'))
        return
    }
    await shareFile(path, 'text/csv')
}
