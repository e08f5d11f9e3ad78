import { photoFiles, photoRecord } from '../../src/test/photos'

const SHARD_SIZE = 25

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
export async function storePhotos(phone, page, { records, files }) {
    const rows = {}
    for (let first = 0; first < records.length; first += SHARD_SIZE) {
        rows[`photos:${first / SHARD_SIZE + 1}`] = records
            .slice(first, first + SHARD_SIZE)
            .reverse()
    }
    await phone.storeRows(rows)
    await page.evaluate(
        putFiles,
        Object.entries(files).map(([path, content]) => [
            path,
            Buffer.from(content).toString('base64'),
        ]),
    )
}

async function putFiles(files) {
    for (const [path, base64] of files) {
        const names = path.split('/')
        let folder = await navigator.storage.getDirectory()
        for (const name of names.slice(0, -1))
            folder = await folder.getDirectoryHandle(name, { create: true })
        const file = await folder.getFileHandle(names.at(-1), { create: true })
        const stream = await file.createWritable()
        await stream.write(
            Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
        )
        await stream.close()
    }
}
