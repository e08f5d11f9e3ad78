import { photoFiles, photoRecord } from '../../src/test/photos'
import { shardRows } from '../../src/test/shardRows'

/** Photos with their files, oldest first: one for each `{ jpeg, thumbnail, ...changes }`. */
export function makePhotos(specs) {
    const made = specs.map(({ jpeg, thumbnail, ...changes }, n) => {
        const record = photoRecord(n, changes, jpeg)
        return { record, files: photoFiles(record, jpeg, thumbnail) }
    })
    return {
        records: made.map(({ record }) => record),
        files: Object.assign({}, ...made.map(({ files }) => files)),
    }
}

/** Stores photos as an earlier run of the app would have. */
export async function storePhotos(phone, { records, files }) {
    await phone.storeRows(shardRows('photos', records))
    await phone.storeFiles(files)
}
