import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { version } from '../../../package.json'
import { MOST_CRASHES, storedCrashLog } from '../../stores/crashLog'
import { showNotice } from '../../stores/notices'
import { t } from 'i18next'
import { files } from '../files/files'
import { shareFile } from '../files/share'

const LONGEST_TEXT = 4000
const SHARED_PATH = 'cache/outbox/crash-log.txt'

function describe(error: unknown): string {
    const summary = String(error)
    const stack = error instanceof Error ? (error.stack ?? '') : ''
    // Some engines begin a stack with the message, and some do not.
    return (stack.startsWith(summary) ? stack : `${summary}\n${stack}`)
        .trim()
        .slice(0, LONGEST_TEXT)
}

/** Notes an error on the phone. Nothing is sent, and it never rejects. */
export async function logError(error: unknown): Promise<void> {
    const crash = { at: new Date().toISOString(), text: describe(error) }
    await storedCrashLog.update(({ installId, crashes }) => ({
        installId: installId ?? randomUUID(),
        crashes: [crash, ...crashes].slice(0, MOST_CRASHES),
    }))
}

export function clearCrashLog(): void {
    void storedCrashLog.update((log) => ({ ...log, crashes: [] }))
}

export async function shareCrashLog(): Promise<void> {
    const { installId, crashes } = storedCrashLog.get()
    const heading = `GPS Outdoor Utility ${version}, ${Platform.OS} ${String(Platform.Version)}, install ${installId ?? ''}`
    try {
        await files.write(
            SHARED_PATH,
            [heading, ...crashes.map(({ at, text }) => `${at}\n${text}`)].join(
                '\n\n',
            ),
        )
        await shareFile(SHARED_PATH, 'text/plain')
    } catch {
        showNotice(t('common.shareFailed'))
    }
}
