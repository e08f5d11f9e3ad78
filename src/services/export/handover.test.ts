import { startProcess } from '../../test/app'
import {
    pathsWith,
    plainPhotos,
    sharedZip,
    storePhotos,
} from '../../test/gallery'
import { disk, freeBytes, putFile } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { system } from '../../test/phone/system'
import { ALL_FIELDS } from '../../test/photos'
import { wakeLocks } from '../../test/standIns/expo-keep-awake'

beforeEach(startProcess)

const state = () => require('./handover').useHandover.getState().current

async function handOver(photos) {
    await require('./handover').handOver(photos)
    await jest.advanceTimersByTimeAsync(0)
    return state()
}

it('hands one ZIP with the photos, the CSV and the KML to the share sheet', async () => {
    const photos = storePhotos(plainPhotos(2))
    const outcome = await handOver(photos.toReversed())
    expect(system.shared).toMatchObject([
        { name: 'photos_2026-09-01.zip', mimeType: 'application/zip' },
    ])
    expect(outcome.bytes).toBe(system.shared[0].bytes.length)
    expect(sharedZip()).toEqual({
        '001_2026-09-01_09-00-00.jpg': 'photo 0',
        '002_2026-09-01_09-10-00.jpg': 'photo 1',
        'photos.csv': expect.stringContaining(photos[1].sha256),
        'photos.kml': expect.stringContaining('7.7491,46.0207,1608'),
    })
})

it('has no trace of a field that was off, anywhere in the ZIP', async () => {
    await handOver(storePhotos([{ fields: {}, note: 'Mast 7' }]))
    const { name, bytes } = system.shared[0]
    expect(name + bytes.toString('latin1')).not.toMatch(
        /2026|2027|46\.02|7\.749|32T|1608|Zermatt|Mast/,
    )
    const headers = [...bytes.toString('hex').matchAll(/504b0304.{12}(.{8})/g)]
    const NOON_OF_1980_01_01 = '00602100'
    expect(headers.map(([, date]) => date)).toEqual(
        Array(3).fill(NOON_OF_1980_01_01),
    )
})

it('keeps the ZIP until the next export or launch', async () => {
    const photos = storePhotos([{}, { createdAt: '2026-10-02T08:00:00.000Z' }])
    await handOver([photos[0]])
    await require('./sharePhoto').sharePhoto(photos[0])
    await require('../photos/tidyUp').tidyUpPhotos()
    expect(pathsWith('.zip')).toEqual([expect.stringContaining('09-01')])
    await handOver([photos[1]])
    expect(pathsWith('.zip')).toEqual([expect.stringContaining('10-02')])

    startProcess()
    await require('../photos/tidyUp').tidyUpPhotos()
    expect(pathsWith('caches/')).toEqual([])
})

it('refuses over 2 GB, or more than is free, before it reads or writes', async () => {
    const photos = storePhotos([{ sizeBytes: 1e9 }, { sizeBytes: 1e9 }])
    expect(await handOver(photos)).toMatchObject({ kind: 'tooLarge' })
    disk.capacity = 0.9e9
    expect(await handOver([photos[0]])).toMatchObject({
        kind: 'noRoom',
        free: freeBytes(),
    })
    expect([...faults.steps, ...disk.reads]).toEqual([])
})

it('counts the room that the last ZIP gives back', async () => {
    const photos = storePhotos([{ sizeBytes: 50_000 }])
    putFile(`documents/${photos[0].fileUri}`, Buffer.alloc(50_000))
    disk.capacity = 120_000
    expect(await handOver(photos)).toMatchObject({ kind: 'ready' })
    expect(await handOver(photos)).toMatchObject({ kind: 'ready' })
})

it('shares and keeps nothing when the disk fills up on the way', async () => {
    const photos = storePhotos(plainPhotos(1))
    putFile(`documents/${photos[0].fileUri}`, Buffer.alloc(50_000))
    disk.capacity = 80_000
    expect(await handOver(photos)).toEqual({ kind: 'failed' })
    expect([...system.shared, ...pathsWith('caches/')]).toEqual([])
})

it('leaves no part of a ZIP after a fault, a cancel or a kill at any step', async () => {
    const photos = storePhotos(plainPhotos(2))
    const before = new Map(disk.files)
    await handOver(photos)
    const count = faults.steps.length
    expect(count).toBeGreaterThan(10)

    for (let broken = 0; broken < count; broken += 1) {
        const breakStep = (kind, effect = () => true) => {
            disk.files = new Map(before)
            const when = (_, index) => index === broken && effect()
            Object.assign(faults, { kind, when, steps: [] })
        }
        breakStep('fail')
        expect(await handOver(photos)).toEqual({ kind: 'failed' })
        expect(disk.files).toEqual(before)

        breakStep('fail', () => state().cancel())
        expect(await handOver(photos)).toBeNull()
        expect(disk.files).toEqual(before)
        // At most one more write, and the delete.
        expect(faults.steps.length - broken).toBeLessThanOrEqual(3)

        breakStep('kill')
        await handOver(photos)
        startProcess()
        await require('../photos/tidyUp').tidyUpPhotos()
        expect(disk.files).toEqual(before)
    }
    expect(system.shared).toHaveLength(1)
})

it('keeps the screen on for just as long as it runs', async () => {
    const running = handOver(storePhotos(plainPhotos(1)))
    expect(wakeLocks.tags.size).toBe(1)
    await running
    expect(wakeLocks.tags.size).toBe(0)
})

it('runs one export after a double tap', async () => {
    const photos = storePhotos(plainPhotos(2))
    await Promise.all([handOver(photos), handOver(photos)])
    expect(system.shared).toHaveLength(1)
    expect(Object.keys(sharedZip())).toHaveLength(4)
})

describe('a single photo', () => {
    const share = (photo) => require('./sharePhoto').sharePhoto(photo)

    it('is named by its time only if the stamp shows it', async () => {
        const photos = storePhotos([
            {},
            { fields: { ...ALL_FIELDS, datetime: false } },
        ])
        for (const photo of photos) await share(photo)
        expect(
            system.shared.map(({ name, bytes }) => [name, String(bytes)]),
        ).toEqual([
            ['2026-09-01_09-00-00.jpg', 'photo 0'],
            ['photo-00000001.jpg', 'photo 1'],
        ])
        expect(pathsWith('caches/')).toHaveLength(1)
    })

    it('can be shared from a full disk', async () => {
        const [photo] = storePhotos(plainPhotos(1))
        disk.capacity = 0
        await share(photo)
        expect(String(system.shared[0].bytes)).toBe('photo 0')
    })
})
