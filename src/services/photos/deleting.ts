// A delete has many steps. An empty marker file is written before the first and removed after the last,
// so that the next launch can finish what a kill interrupted.
import { t } from 'i18next'
import { showNotice } from '../../stores/notices'
import { photos } from '../../stores/photos'
import { once } from '../../utils/once'
import type { StampedPhoto } from '../../utils/stamp/photo'
import { files } from '../files/files'
import { shotPaths, sidecarPath, thumbnailPath } from './paths'
import { sidecarDraftPath, withPhotoFiles } from './sidecar'

const MARKERS_FOLDER = 'deleting'
/** Removing a file is synchronous on a phone; the screen gets its turn between batches. */
const BATCH_SIZE = 25

type Doomed = Pick<StampedPhoto, 'id' | 'fileUri'>

/** The name says it all, because a full disk has no room for content. */
const markerPath = ({ id, fileUri }: Doomed) =>
    `${MARKERS_FOLDER}/${[id, ...fileUri.split('/')].join('_')}`

function markedPhoto(markerName: string): Doomed {
    const [id, ...path] = markerName.split('_')
    return { id, fileUri: path.join('/') }
}

const succeeds = (step: Promise<unknown>) =>
    step.then(
        () => true,
        () => false,
    )

/** First those from which the photo could be stamped again or restored. */
async function removeFiles({ id, fileUri }: Doomed) {
    for (const path of [
        ...Object.values(shotPaths(id)),
        sidecarDraftPath(fileUri),
        sidecarPath(fileUri),
        fileUri,
        thumbnailPath(fileUri),
    ])
        await files.remove(path)
}

/** Files before records: on a full disk they make the room that storage needs for its write. */
async function eraseBatch(batch: readonly Doomed[]): Promise<boolean> {
    const erased: Doomed[] = []
    for (const photo of batch)
        if (await succeeds(removeFiles(photo))) erased.push(photo)
    if (!(await photos.remove(erased.map(({ id }) => id)))) return false
    // A row that cannot be read now may still hold one of the records.
    if (photos.store.getState().status !== 'failed')
        for (const photo of erased)
            await succeeds(files.remove(markerPath(photo)))
    return erased.length === batch.length
}

async function erase(doomed: readonly Doomed[]): Promise<boolean> {
    let allGone = true
    for (let first = 0; first < doomed.length; first += BATCH_SIZE) {
        if (!(await eraseBatch(doomed.slice(first, first + BATCH_SIZE))))
            allGone = false
    }
    return allGone
}

/** Removes photos from the app, not from the device library. False if some remain; the user has been told. */
export function deletePhotos(doomed: readonly Doomed[]): Promise<boolean> {
    return withPhotoFiles(async () => {
        // A disk too full even for a marker needs the delete most, so it goes on without one.
        for (const photo of doomed)
            await succeeds(files.write(markerPath(photo), ''))
        const allGone = await erase(doomed)
        if (!allGone) showNotice(t('gallery.delete.failed'))
        return allGone
    })
}

/** Finishes the deletes of an earlier run, once a launch. Never rejects. */
export const finishDeletes = once(() =>
    withPhotoFiles(async () => {
        const markers = await files.list(MARKERS_FOLDER).catch(() => [])
        await erase(markers.map(markedPhoto))
    }),
)
