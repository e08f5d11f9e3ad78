import { strToU8, Zip, type ZipInputFile } from 'fflate'
import type { StampedPhoto } from '../stamp/photo'
import { crc32 } from './crc32'
import { csvParts } from './csv'
import { kmlParts } from './kml'
import { entryDate, numberedNames } from './names'
import { exportRow, type ExportRow, type FileCheck } from './row'

type Bytes = Uint8Array<ArrayBuffer>

/** Larger chunks pile up as garbage between collections. The screen gets its turn during each write. */
const CHUNK_BYTES = 64 * 1024

export interface ArchiveIo {
    /** Of the file as it is now; null if it is gone. */
    readonly sha256: (path: string) => Promise<string | null>
    readonly readRange: (
        path: string,
        start: number,
        length: number,
    ) => Promise<Bytes>
    /** If it rejects, so does the whole job, at once. */
    readonly write: (bytes: Bytes) => Promise<void>
    readonly onProgress: (photosDone: number) => void
}

/** A photo whose file is not the one that was saved. */
export interface Flaw {
    readonly name: string
    readonly check: Exclude<FileCheck, 'unchanged'>
}

/** Gives an entry's next bytes at each call, and none at its end. */
type Source = () => Promise<Bytes> | Bytes

function fileSource(path: string, readRange: ArchiveIo['readRange']): Source {
    let start = 0
    return async () => {
        const bytes = await readRange(path, start, CHUNK_BYTES)
        start += bytes.length
        return bytes
    }
}

function textSource(parts: Iterator<string>): Source {
    return () => {
        const part = parts.next()
        return strToU8(part.done ? '' : part.value)
    }
}

/** fflate hands out its bytes at once; this waits for the disk before it feeds in more. */
function openZip(write: ArchiveIo['write']) {
    const pending: Bytes[] = []
    const zip = new Zip((error, bytes) => {
        if (error) throw error
        if (bytes.length > 0) pending.push(bytes)
    })
    async function flush() {
        for (const bytes of pending.splice(0)) await write(bytes)
    }
    return {
        async add(name: string, date: Date, source: Source) {
            // Stored as it is: a JPEG does not shrink.
            const entry: ZipInputFile = {
                filename: name,
                mtime: date,
                compression: 0,
                size: 0,
                crc: 0,
            }
            zip.add(entry)
            for (let ended = false; !ended;) {
                const bytes = await source()
                ended = bytes.length === 0
                entry.size += bytes.length
                entry.crc = crc32(bytes, entry.crc)
                entry.ondata?.(null, bytes, ended)
                await flush()
            }
        },
        async end() {
            zip.end()
            await flush()
        },
    }
}

/** Streams the photos, photos.csv and photos.kml as one ZIP, holding one chunk at a time. */
export async function writeArchive(
    photos: readonly StampedPhoto[],
    { sha256, readRange, write, onProgress }: ArchiveIo,
): Promise<Flaw[]> {
    const zip = openZip(write)
    async function addPhoto(
        photo: StampedPhoto,
        name: string,
    ): Promise<FileCheck> {
        const sum = await sha256(photo.fileUri)
        if (sum === null) return 'missing'
        await zip.add(
            name,
            entryDate(photo),
            fileSource(photo.fileUri, readRange),
        )
        return sum === photo.sha256 ? 'unchanged' : 'changed'
    }

    const entries = numberedNames(photos)
    const rows: ExportRow[] = []
    const flaws: Flaw[] = []
    for (const { photo, name } of entries) {
        const check = await addPhoto(photo, name)
        if (check !== 'unchanged') flaws.push({ name, check })
        rows.push(exportRow(photo, name, check))
        onProgress(rows.length)
    }

    // Not today's date, which is mostly that of the photos.
    const date = entryDate(entries.at(-1)?.photo)
    await zip.add('photos.csv', date, textSource(csvParts(rows)))
    await zip.add('photos.kml', date, textSource(kmlParts(rows)))
    await zip.end()
    return flaws
}
