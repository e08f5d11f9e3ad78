import { t } from 'i18next'
import { showNotice } from '../../stores/notices'
import { photos } from '../../stores/photos'
import type { StampedPhoto } from '../../utils/stamp/photo'
import { files } from '../files/files'
import { PHOTOS_FOLDER, shotPaths } from './paths'
import { readSidecar, withPhotoFiles } from './sidecar'

/** Not a thumbnail, whose name has a second dot. */
const PHOTO_NAME = /^[^.]+\.jpg$/

const recordedFiles = () =>
    new Set(photos.store.getState().records.map(({ fileUri }) => fileUri))

async function restorable(fileUri: string): Promise<StampedPhoto | null> {
    const photo = await readSidecar(fileUri)
    if (photo?.fileUri !== fileUri) return null
    // A shot that is still being finished gets its record from the capture queue.
    return (await files.size(shotPaths(photo.id).facts)) === null ? photo : null
}

/** Resolves to the number restored, or null if storage refuses them. */
async function addRecordsFor(fileUris: readonly string[]) {
    const recorded = recordedFiles()
    const found: StampedPhoto[] = []
    for (const fileUri of fileUris.filter((uri) => !recorded.has(uri))) {
        const photo = await restorable(fileUri).catch(() => null)
        if (photo) found.push(photo)
    }
    if (found.length === 0) return 0
    found.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    return (await photos.add(...found)) ? found.length : null
}

/** Listing a folder is synchronous on a phone, so the screen gets its turn first. */
async function namesIn(folder: string): Promise<string[]> {
    await new Promise((resolve) => setTimeout(resolve))
    return files.list(folder).catch(() => [])
}

/** Loads every record, and makes one from the sidecar for each photo that has none. Never rejects. */
export async function restorePhotos(): Promise<void> {
    await photos.loadAll()
    const recorded = recordedFiles()
    const days = await namesIn(PHOTOS_FOLDER)
    // Oldest first, so that the newest photos end up in the shard that is read first.
    days.sort((a, b) => Date.parse(a) - Date.parse(b))

    let count = 0
    for (const day of days) {
        const folder = `${PHOTOS_FOLDER}/${day}`
        const orphans = (await namesIn(folder))
            .filter((name) => PHOTO_NAME.test(name))
            .map((name) => `${folder}/${name}`)
            .filter((fileUri) => !recorded.has(fileUri))
        if (orphans.length === 0) continue
        const added = await withPhotoFiles(() => addRecordsFor(orphans))
        if (added === null) return
        count += added
    }
    if (count > 0) showNotice(t('gallery.restored', { count }))
}
