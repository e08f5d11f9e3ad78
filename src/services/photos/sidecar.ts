// The copy of a record that lies beside its photo. It is written last, so it also proves the JPEG whole.
import * as v from 'valibot'
import { photos } from '../../stores/photos'
import { parseJson } from '../../utils/json'
import { createQueue } from '../../utils/queue'
import { photoSchema, type StampedPhoto } from '../../utils/stamp/photo'
import { files } from '../files/files'
import { sidecarPath } from './paths'

const SIDECAR_VERSION = 1
const sidecarSchema = v.object({
    version: v.literal(SIDECAR_VERSION),
    photo: photoSchema,
})

/** A write is not atomic, so the new text is made whole under this name first. */
export const sidecarDraftPath = (fileUri: string) =>
    `${sidecarPath(fileUri)}.new`

export async function writeSidecar(photo: StampedPhoto): Promise<void> {
    const draft = sidecarDraftPath(photo.fileUri)
    await files.write(
        draft,
        JSON.stringify({ version: SIDECAR_VERSION, photo }),
    )
    await files.move(draft, sidecarPath(photo.fileUri))
}

/** Null if the photo has no whole sidecar. It rejects if the disk cannot be read. */
export async function readSidecar(
    fileUri: string,
): Promise<StampedPhoto | null> {
    for (const path of [sidecarDraftPath(fileUri), sidecarPath(fileUri)]) {
        if ((await files.size(path)) === null) continue
        const result = v.safeParse(
            sidecarSchema,
            parseJson(await files.readText(path)),
        )
        if (result.success) return result.output.photo
    }
    return null
}

/** Whatever changes a photo's record and files together runs here, so that no change undoes another. */
export const withPhotoFiles = createQueue()

/** Changes the record and its copy. False if the record could not be saved; the user has been told. */
export function amendPhoto(
    id: string,
    changes: Partial<Pick<StampedPhoto, 'caption' | 'libraryAssetId'>>,
): Promise<boolean> {
    return withPhotoFiles(async () => {
        const saved = await photos.update(id, (photo) => ({
            ...photo,
            ...changes,
        }))
        const photo = saved ? await photos.find(id) : null
        // The record is safe, and the older copy still restores the photo.
        if (photo) await writeSidecar(photo).catch(() => undefined)
        return saved
    })
}
