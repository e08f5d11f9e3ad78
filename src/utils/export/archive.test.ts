import { unzipSync } from 'fflate'
import { randomBytes } from 'node:crypto'
import { photoRecord } from '../../test/photos'
import { writeArchive } from './archive'

it('streams each photo byte for byte in small chunks, each written before the next is read', async () => {
    const jpegs = [randomBytes(700_000), randomBytes(262_144), Buffer.alloc(0)]
    const photos = jpegs.map((jpeg, n) => photoRecord(n, {}, jpeg))
    const indexOf = (path) =>
        photos.findIndex(({ fileUri }) => fileUri === path)
    const written = []
    const writtenAtRead = []

    const flaws = await writeArchive(photos, {
        sha256: async (path) => photos[indexOf(path)].sha256,
        readRange: async (path, start, length) => {
            writtenAtRead.push(Buffer.concat(written).length)
            return jpegs[indexOf(path)].subarray(start, start + length)
        },
        write: async (bytes) => {
            await new Promise(setImmediate)
            written.push(bytes)
        },
        onProgress: () => undefined,
    })

    const entries = Object.values(unzipSync(Buffer.concat(written)))
    expect(flaws).toEqual([])
    expect(jpegs.map((jpeg, n) => jpeg.equals(entries[n]))).toEqual([
        true,
        true,
        true,
    ])
    expect(writtenAtRead[1]).toBeGreaterThan(65_536)
    expect(Math.max(...written.map(({ length }) => length))).toBe(65_536)
})
