import { strFromU8, unzipSync } from 'fflate'
import { disk, putFile, putRow, rowValue } from './phone/disk'
import { system } from './phone/system'
import { photoFiles, photoRecord } from './photos'
import { shardRows } from './shardRows'

/** Leaves photos on the phone as an earlier run would have: one for each set of changes, oldest first. */
export function storePhotos(changes) {
    const records = changes.map((change, n) => photoRecord(n, change))
    records.forEach((photo, n) => {
        const contents = photoFiles(photo, `photo ${n}`, `thumbnail ${n}`)
        for (const [path, content] of Object.entries(contents))
            putFile(`documents/${path}`, content)
    })
    for (const [key, row] of Object.entries(shardRows('photos', records)))
        putRow(key, row)
    return records
}

export const plainPhotos = (count) => Array.from({ length: count }, () => ({}))

const photoRows = () =>
    [...disk.rows.keys()].filter((key) => key.startsWith('photos:'))

export const storedPhotos = () => photoRows().flatMap(rowValue)

export function loseRecords() {
    for (const key of photoRows()) disk.rows.delete(key)
}

/** The paths on the disk that hold `part`, such as a photo's id. */
export const pathsWith = (part) =>
    [...disk.files.keys()].filter((path) => path.includes(part))

/** The text of each entry of the ZIP that was shared last, by name. */
export function sharedZip() {
    const entries = unzipSync(system.shared.at(-1).bytes)
    return Object.fromEntries(
        Object.entries(entries).map(([name, bytes]) => [
            name,
            strFromU8(bytes),
        ]),
    )
}
