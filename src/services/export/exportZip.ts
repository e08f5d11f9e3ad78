import type { Flaw } from '../../utils/export/archive'
import { archiveName } from '../../utils/export/names'
import type { StampedPhoto } from '../../utils/stamp/photo'
import { files } from '../files/files'
import { loadArchiveWriter } from './loadArchiveWriter'
import { clearFolder, clearOldOutbox, ZIP_FOLDER } from './outbox'

export const MAX_ZIP_BYTES = 2e9
/** A photo's ZIP headers, its line of the CSV and its pin, with room to spare. */
const OVERHEAD_PER_PHOTO = 4096

export interface ReadyZip {
    readonly kind: 'ready'
    readonly path: string
    readonly bytes: number
    readonly flaws: readonly Flaw[]
}

export type Refusal =
    | { readonly kind: 'tooLarge'; readonly bytes: number }
    | { readonly kind: 'noRoom'; readonly bytes: number; readonly free: number }
    | { readonly kind: 'failed' }

interface Job {
    readonly signal: AbortSignal
    readonly onProgress: (photosDone: number) => void
}

async function writeZip(
    photos: readonly StampedPhoto[],
    { signal, onProgress }: Job,
): Promise<ReadyZip> {
    const { writeArchive } = await loadArchiveWriter()
    const path = `${ZIP_FOLDER}/${archiveName(photos)}`
    const writer = await files.openWriter(path)
    let bytes = 0
    try {
        const flaws = await writeArchive(photos, {
            // A file that cannot be read counts as missing, so that it does not hold back the others.
            sha256: (photo) => files.sha256(photo).catch(() => null),
            readRange: (...range) => files.readRange(...range),
            write: async (chunk) => {
                await writer.write(chunk)
                bytes += chunk.length
                if (signal.aborted) throw new Error('The export was cancelled')
            },
            onProgress,
        })
        return { kind: 'ready', path, bytes, flaws }
    } finally {
        await writer.close()
    }
}

/** Writes the ZIP in place of the last one. If it fails or is cancelled, no part of it stays. Never rejects. */
export async function exportZip(
    photos: readonly StampedPhoto[],
    job: Job,
): Promise<ReadyZip | Refusal> {
    const bytes = photos.reduce(
        (sum, { sizeBytes }) => sum + sizeBytes + OVERHEAD_PER_PHOTO,
        0,
    )
    if (bytes > MAX_ZIP_BYTES) return { kind: 'tooLarge', bytes }

    await clearOldOutbox()
    await clearFolder(ZIP_FOLDER)
    try {
        const free = await files.freeBytes()
        if (bytes > free) return { kind: 'noRoom', bytes, free }
        return await writeZip(photos, job)
    } catch {
        await clearFolder(ZIP_FOLDER)
        return { kind: 'failed' }
    }
}
