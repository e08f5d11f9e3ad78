import {
    Asset,
    getPermissionsAsync,
    requestPermissionsAsync,
} from 'expo-media-library'
import { t } from 'i18next'
import { showNotice } from '../../stores/notices'
import { files } from '../files/files'

const WRITE_ONLY = true
let refusalShown = false

async function mayWrite() {
    const { granted, canAskAgain } = await getPermissionsAsync(WRITE_ONLY)
    if (granted || refusalShown) return granted
    if (canAskAgain && (await requestPermissionsAsync(WRITE_ONLY)).granted)
        return true
    // Once a launch: neither a prompt nor a notice at each of 150 photos.
    refusalShown = true
    showNotice(t('camera.libraryRefused'))
    return false
}

/** The id of the copy in the device library, or null if none was made. The photo is safe either way. */
export async function copyToLibrary(path: string): Promise<string | null> {
    try {
        return (await mayWrite())
            ? (await Asset.create((await files.openUri(path)).uri)).id
            : null
    } catch {
        showNotice(t('camera.libraryFailed'))
        return null
    }
}
