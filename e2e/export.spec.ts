import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { join } from 'node:path'
import { ALL_FIELDS } from '../src/test/photos'
import { readExif } from '../src/test/readExif'
import { appFile, photoRecords, takePhoto } from './support/camera'
import { makePhotos, storePhotos } from './support/photos'
import { expect, test } from './support/test'

test.use({ cameraSize: { width: 1200, height: 1600 } })

const PYTHON = process.env.PYTHON ?? 'python3'
const BURST = 8
const button = (page, name) => page.getByRole('button', { name, exact: true })

async function startExport(page) {
    for (const name of ['Select', 'Select all', 'Export'])
        await button(page, name).click()
}

/** Exports every photo, and reads the download with Python. */
async function exportAll(page) {
    const downloading = page.waitForEvent('download')
    await startExport(page)
    const download = await downloading
    const reader = join(__dirname, 'support/read_export.py')
    const json = execFileSync(PYTHON, [reader, await download.path()], {
        maxBuffer: 1e8,
    })
    return { name: download.suggestedFilename(), ...JSON.parse(String(json)) }
}

/** Shoots from a new spot each time, south and west so that every sign counts. */
async function shootAt(page, phone, n) {
    const lat = -(33_850_000 + 100 * n) / 1e6
    await phone.moveTo({ lat, lon: -70.65, altitudeM: 500 + n })
    await expect(
        page.getByText(`${(-lat).toFixed(6)}°S 70.650000°W`).first(),
    ).toBeVisible()
    await expect(button(page, 'Take photo')).toBeEnabled()
    // Returns once the shutter is free again, which is when the raw picture is safe.
    await button(page, 'Take photo').evaluate(
        (shutter) =>
            new Promise((resolve) => {
                new MutationObserver(
                    () => shutter.ariaBusy === 'true' || resolve(null),
                ).observe(shutter, { attributeFilter: ['aria-busy'] })
                shutter.click()
            }),
    )
    return lat
}

test('a burst with a reload in the middle is handed over once, and CSV, KML and EXIF agree', async ({
    page,
    phone,
}) => {
    await phone.open('/camera')
    const latitudes = [await shootAt(page, phone, 0)]
    await expect.poll(() => photoRecords(page)).toHaveLength(1)
    // The next shot sticks at its checksum, so the reload meets unfinished shots on any machine.
    await page.evaluate(() => {
        crypto.subtle.digest = () => new Promise(() => undefined)
    })
    for (let n = 1; n < BURST / 2; n++)
        latitudes.push(await shootAt(page, phone, n))
    expect(await photoRecords(page)).toHaveLength(1)
    await page.reload()
    for (let n = BURST / 2; n < BURST; n++)
        latitudes.push(await shootAt(page, phone, n))

    await page.goto('/gallery')
    await expect(page.getByRole('button', { name: /^Photo/ })).toHaveCount(
        BURST,
        { timeout: 60_000 },
    )
    await expect(page.getByText(/still being stamped/)).toBeHidden()
    const records = await photoRecords(page)
    const { entries, rows, pins } = await exportAll(page)

    const files = rows.map(({ file }) => file)
    expect(rows.map(({ latitude }) => Number(latitude))).toEqual(latitudes)
    expect(files).toEqual(files.toSorted())
    expect(entries.map(({ name }) => name)).toEqual([
        ...files,
        'photos.csv',
        'photos.kml',
    ])
    expect(pins).toHaveLength(BURST)
    for (const [n, row] of rows.entries()) {
        const jpeg = Buffer.from(entries[n].base64, 'base64')
        const exif = readExif(jpeg)
        expect(jpeg.equals(await appFile(page, records[n].fileUri))).toBe(true)
        expect(row).toMatchObject({
            sha256: entries[n].sha256,
            file_check: 'unchanged',
            time: exif.time.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T'),
            accuracy_m: String(exif.accuracyM),
        })
        expect(row.time.slice(0, 16)).toBe(entries[n].date)
        expect(exif.lat).toBeCloseTo(Number(row.latitude), 6)
        expect(exif.lon).toBeCloseTo(Number(row.longitude), 6)
        expect(exif.altitudeM).toBeCloseTo(500 + n, 1)
        expect(pins[n]).toMatchObject({
            name: row.file,
            time: row.time,
            coordinates: `${row.longitude},${row.latitude},${500 + n}`,
        })
        expect(Number(row.altitude_m)).toBe(500 + n)
    }
})

test('a time and a position that were off at the shutter are nowhere in the export', async ({
    page,
    phone,
}) => {
    await phone.open('/camera', {
        stampFields: { ...ALL_FIELDS, coords: false, datetime: false },
    })
    await expect(page.getByText('Zermatt')).toBeVisible()
    await takePhoto(page)
    await phone.open('/gallery', { stampFields: ALL_FIELDS })
    const { name, entries, rows, pins } = await exportAll(page)

    expect(name).toBe('photos.zip')
    expect(entries[0].name).toMatch(/^001_photo-\w{8}\.jpg$/)
    for (const { date } of entries) expect(date).toBe('1980-01-01T12:00')
    expect(rows).toMatchObject([
        { time: '', latitude: '', mgrs: '', altitude_m: '1608' },
    ])
    expect(pins).toEqual([])
    expect(readExif(Buffer.from(entries[0].base64, 'base64'))).toMatchObject({
        time: undefined,
        gpsTime: undefined,
        lat: undefined,
    })
})

/** For tests that look at no picture. */
const blankPhotos = (specs) =>
    makePhotos(
        specs.map((spec) => ({
            jpeg: randomBytes(300_000),
            thumbnail: '',
            ...spec,
        })),
    )

test('captions stay text in the CSV and the KML', async ({ page, phone }) => {
    const captions = ['=1+1', '<b>&', 'two\r\n"lines", one cell', 'Größe 🥾']
    const photos = blankPhotos(captions.map((caption) => ({ caption })))
    await storePhotos(phone, photos)
    await phone.open('/gallery')
    const { rows, pins } = await exportAll(page)
    expect(rows.map(({ caption }) => caption)).toEqual(
        captions.with(0, "'=1+1"),
    )
    expect(pins.map(({ caption }) => caption)).toEqual(captions)
})

test('an export shows its progress, and Cancel leaves nothing', async ({
    page,
    phone,
}) => {
    await storePhotos(phone, blankPhotos([{}, {}, {}]))
    await phone.open('/gallery')
    // Each photo waits at its checksum until the test lets it through.
    await page.evaluate(() => {
        const digest = crypto.subtle.digest.bind(crypto.subtle)
        crypto.subtle.digest = (...input) =>
            new Promise((resolve) => {
                window.letThrough = () => resolve(digest(...input))
            })
    })
    const letThrough = async () => {
        await page.waitForFunction('window.letThrough')
        await page.evaluate('letThrough(), (letThrough = null)')
    }
    const downloads = []
    page.on('download', (download) => downloads.push(download))

    await startExport(page)
    await letThrough()
    await expect(page.getByText('Exporting: 1 of 3')).toBeVisible()
    await button(page, 'Cancel').click()
    await letThrough()
    await expect(button(page, 'Export')).toBeEnabled()
    await expect(page.getByText('3 selected')).toBeVisible()
    await expect(
        appFile(page, 'cache/outbox/zip/photos_2026-09-01.zip'),
    ).rejects.toThrow(/could not be found/)
    expect(downloads).toEqual([])
})
