import { photoName } from '../../utils/export/names'
import { createQueue } from '../../utils/queue'
import type { StampedPhoto } from '../../utils/stamp/photo'
import { files } from '../files/files'
import { shareFile } from '../files/share'
import { clearFolder, clearOldOutbox, SINGLE_PHOTO_FOLDER } from './outbox'

const inTurn = createQueue()
let lastCopy: { id: string; path: string } | null = null

async function namedCopy(photo: StampedPhoto): Promise<string> {
    // After a double tap, the first sheet is already reading the copy.
    if (lastCopy?.id === photo.id && (await files.size(lastCopy.path)))
        return lastCopy.path
    await clearOldOutbox()
    lastCopy = null
    await clearFolder(SINGLE_PHOTO_FOLDER)
    const path = `${SINGLE_PHOTO_FOLDER}/${photoName(photo)}`
    await files.write(path, await files.readBytes(photo.fileUri))
    lastCopy = { id: photo.id, path }
    return path
}

/** Shares a copy under a name that means something to the receiver. Never rejects. */
export async function sharePhoto(photo: StampedPhoto): Promise<void> {
    // A full disk has no room for a copy, and sharing is how the user gets photos off it.
    const path = await inTurn(() => namedCopy(photo)).catch(() => photo.fileUri)
    await shareFile(path, 'image/jpeg')
}
