import { t } from 'i18next'
import { showNotice } from '../../stores/notices'
import { openShareSheet } from './shareSheet'

let sheetIsOpen = false

/** Hands one of the app's files to another app, under the file's own name. Never rejects. */
export async function shareFile(path: string, mimeType: string): Promise<void> {
    // Android rejects a second call while the first sheet is open, as after a double tap.
    if (sheetIsOpen) return
    sheetIsOpen = true
    try {
        await openShareSheet(path, mimeType)
    } catch {
        showNotice(t('common.shareFailed'))
    } finally {
        sheetIsOpen = false
    }
}
