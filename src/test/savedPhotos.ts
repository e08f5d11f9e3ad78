import { pictureIn } from './phone/camera'
import { disk, rowValue } from './phone/disk'
import { readExif } from './readExif'

/** Every stored record, oldest first, with what its file really holds. */
export function savedPhotos() {
    return [...disk.rows.keys()]
        .filter((key) => key.startsWith('photos:'))
        .flatMap(rowValue)
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
        .map((record) => {
            const bytes = disk.files.get(`documents/${record.fileUri}`)
            return {
                record,
                bytes,
                picture: pictureIn(bytes),
                exif: readExif(bytes),
            }
        })
}

export const unfinishedShotFiles = () =>
    [...disk.files.keys()].filter((path) => path.startsWith('documents/shots/'))

/** Lets the phone run in small steps, since React draws only between them. */
export async function settle(app, ms = 1000) {
    for (let passed = 0; passed < ms; passed += 50) await app.wait(50)
}

/** Presses the shutter and returns the newest photo once it is saved. */
export async function takePhoto(app) {
    await app.press('Take photo')
    await settle(app)
    return savedPhotos().at(-1)
}
