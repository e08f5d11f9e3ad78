// Every step can be repeated, so after a failure or a kill the whole is simply run again.
import * as v from 'valibot'
import { photos } from '../../stores/photos'
import { isBlankRender } from '../../utils/stamp/blank'
import { exifSegment } from '../../utils/stamp/exif'
import { disclosedFacts } from '../../utils/stamp/facts'
import { jpegSize, withExif } from '../../utils/stamp/jpeg'
import {
    photoSchema,
    type Shot,
    type StampedPhoto,
} from '../../utils/stamp/photo'
import { files } from '../files/files'
import { photoPath, shotPaths, thumbnailPath } from '../photos/paths'
import {
    amendPhoto,
    readSidecar,
    withPhotoFiles,
    writeSidecar,
} from '../photos/sidecar'
import { copyToLibrary } from './library'
import { renderStamped } from './render'
import { countTry, hasRawPicture, readShot, removeShot } from './shotFiles'
import { swatchOf, thumbnailOf } from './thumbnails'

async function develop(shot: Shot): Promise<StampedPhoto> {
    const { raw } = shotPaths(shot.id)
    const fileUri = photoPath(shot)
    await countTry(shot.id)
    const render = await renderStamped(raw, shot)
    const size = jpegSize(render)
    const jpeg = withExif(
        render,
        exifSegment(disclosedFacts(shot), shot.stampText, size),
    )
    await files.write(fileUri, jpeg)

    const [thumbnail, sha256] = await Promise.all([
        thumbnailOf(fileUri),
        files.sha256(fileUri),
    ])
    await files.write(thumbnailPath(fileUri), thumbnail)
    const swatch = await swatchOf(thumbnailPath(fileUri))
    if (
        await isBlankRender(swatch, shot.stampText.length > 0, () =>
            swatchOf(raw),
        )
    )
        throw new Error('The render is blank')

    return v.parse(photoSchema, {
        ...shot,
        ...size,
        fileUri,
        sizeBytes: jpeg.length,
        sha256,
        caption: '',
        libraryAssetId: null,
    })
}

/** Makes the saved photo from a shot, and then removes the shot. `resumed` if an earlier try may have got part of the way. */
export async function finishShot(id: string, resumed: boolean): Promise<void> {
    const shot = await readShot(id)
    const developed = shot && (await readSidecar(photoPath(shot)))
    // The camera gave no picture, or the user has deleted the photo since.
    if (!developed && !(await hasRawPicture(id))) return removeShot(id)
    if (!shot) throw new Error('The facts of the shot are lost')

    const photo = developed ?? (await develop(shot))
    const record = await withPhotoFiles(async () => {
        if (!developed) await writeSidecar(photo)
        const recorded = resumed ? await photos.find(id) : null
        if (!recorded && !(await photos.add(photo)))
            throw new Error('The record was not saved')
        return recorded ?? photo
    })
    if (shot.saveToLibrary && record.libraryAssetId === null) {
        const libraryAssetId = await copyToLibrary(photo.fileUri)
        if (libraryAssetId !== null) await amendPhoto(id, { libraryAssetId })
    }
    await removeShot(id)
}
