import { unzipSync } from 'fflate'
import { randomBytes } from 'node:crypto'
import { photoRecord } from '../../test/photos'
import { writeArchive } from './archive'

it('streams each photo byte for byte in small writes, before it reads the next', async () => {
    const jpegs = [randomBytes(700_000), randomBytes(262_144), Buffer.alloc(0)]
    const photos = jpegs.map((jpeg, n) => photoRecord(n, {}, jpeg))
    const written = []
    const writtenAtRead = []

    const flaws = await writeArchive(photos, {
        read: async (photo) => {
            writtenAtRead.push(Buffer.concat(written).length)
            return { bytes: jpegs[photos.indexOf(photo)], sha256: photo.sha256 }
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
    expect(writtenAtRead[1]).toBeGreaterThan(700_000)
    expect(Math.max(...written.map(({ length }) => length))).toBe(262_144)
})
