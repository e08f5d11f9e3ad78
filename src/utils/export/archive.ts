import { strToU8, Zip, ZipPassThrough } from 'fflate'
import type { StampedPhoto } from '../stamp/photo'
import { csvParts } from './csv'
import { kmlParts } from './kml'
import { entryDate, numberedNames } from './names'
import { exportRow, type ExportRow, type FileCheck } from './row'

type Bytes = Uint8Array<ArrayBuffer>

/** Without a JIT, the CRC-32 of this much takes about a frame. The screen gets its turn during each write. */
const CHUNK_BYTES = 256 * 1024

export interface ArchiveIo {
    /** Null if the file is gone. */
    readonly read: (
        photo: StampedPhoto,
    ) => Promise<{ bytes: Bytes; sha256: string } | null>
    /** If it rejects, so does the whole job, at once. */
    readonly write: (bytes: Bytes) => Promise<void>
    readonly onProgress: (photosDone: number) => void
}

/** A photo whose file is not the one that was saved. */
export interface Flaw {
    readonly name: string
    readonly check: Exclude<FileCheck, 'unchanged'>
}

function* chunksOf(bytes: Bytes) {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
        yield bytes.subarray(start, start + CHUNK_BYTES)
}

function* encoded(parts: Iterable<string>) {
    for (const part of parts) yield strToU8(part)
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
        async add(name: string, date: Date, chunks: Iterable<Uint8Array>) {
            // Stored as it is: a JPEG does not shrink.
            const entry = new ZipPassThrough(name)
            entry.mtime = date
            zip.add(entry)
            for (const chunk of chunks) {
                entry.push(chunk)
                await flush()
            }
            entry.push(new Uint8Array(), true)
        },
        async end() {
            zip.end()
            await flush()
        },
    }
}

/** Streams the photos, photos.csv and photos.kml as one ZIP, holding one photo at a time. */
export async function writeArchive(
    photos: readonly StampedPhoto[],
    { read, write, onProgress }: ArchiveIo,
): Promise<Flaw[]> {
    const zip = openZip(write)
    async function addPhoto(
        photo: StampedPhoto,
        name: string,
    ): Promise<FileCheck> {
        const file = await read(photo)
        if (!file) return 'missing'
        await zip.add(name, entryDate(photo), chunksOf(file.bytes))
        return file.sha256 === photo.sha256 ? 'unchanged' : 'changed'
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
    await zip.add('photos.csv', date, encoded(csvParts(rows)))
    await zip.add('photos.kml', date, encoded(kmlParts(rows)))
    await zip.end()
    return flaws
}
