import { createHash } from 'node:crypto'
import { launchApp, storeSettings } from '../../test/app'
import { camera, library } from '../../test/phone/camera'
import { gps, ZERMATT } from '../../test/phone/gps'
import { setOnline } from '../../test/phone/system'
import { ALL_FIELDS } from '../../test/photos'
import {
    savedPhotos,
    settle,
    takePhoto,
    unfinishedShotFiles,
} from '../../test/savedPhotos'
import { sensors } from '../../test/phone/sensors'

const POSITION = '46.020700°N 7.749100°E'
const ADDRESS = 'Zermatt, Valais, Switzerland'
const TIME = expect.stringMatching(/^2027-01-06 10:00:0\d UTC-04:00$/)

jest.mock('../../utils/format/dates', () => ({
    ...jest.requireActual('../../utils/format/dates'),
    localOffsetMin: () => -240,
}))

async function openCamera(settings = {}) {
    storeSettings(settings)
    const app = await launchApp('/camera')
    await settle(app, 300)
    return app
}

it('check 3: Stamped photo', async () => {
    const app = await openCamera()
    expect(app.screen.getByText(POSITION)).toBeVisible()
    const { record, picture, exif, bytes } = await takePhoto(app)

    expect(picture).toMatchObject({
        width: 3024,
        height: 4032,
        sharp: true,
        corner: 'BOTTOM_LEFT',
    })
    expect(picture.lines).toEqual([POSITION, 'Altitude 1608 m', ADDRESS, TIME])
    expect(exif).toMatchObject({
        orientation: 1,
        lat: expect.closeTo(ZERMATT.lat, 7),
        altitudeM: 1608,
        accuracyM: 5,
        time: '2027:01:06 10:00:00-04:00',
        gpsTime: '2027:01:06 14:00:00',
    })
    expect(record).toMatchObject({
        stampText: picture.lines,
        libraryAssetId: 'asset-1',
        sha256: createHash('sha256').update(bytes).digest('hex'),
    })
    expect(library.assets).toEqual([bytes])
    expect(unfinishedShotFiles()).toEqual([])

    await app.go('/gallery')
    expect(app.screen.getAllByRole('button', { name: /^Photo/ })).toHaveLength(
        1,
    )
})

it('check 4: Stamp field toggle', async () => {
    const app = await launchApp('/settings')
    await app.press('Address')
    await app.go('/camera')
    await settle(app, 300)
    const { picture, bytes, record } = await takePhoto(app)
    expect(picture.lines).toEqual([POSITION, 'Altitude 1608 m', TIME])
    expect(bytes.includes('Zermatt')).toBe(false)
    expect(record.address).toBe(ADDRESS)
})

it('check 5: Capture offline with no cached address', async () => {
    setOnline(false)
    jest.doMock('../../services/addresses/lookup', () =>
        require('../../test/localLookup'),
    )
    const { picture } = await takePhoto(await openCamera())
    jest.dontMock('../../services/addresses/lookup')
    expect(picture.lines).toEqual([
        POSITION,
        'Altitude 1608 m',
        'Address unavailable',
        TIME,
    ])
})

it('check 10: Date and time formats', async () => {
    const app = await openCamera()
    const before = await takePhoto(app)
    await app.go('/settings')
    for (const name of ['Date format', 'DD/MM/YYYY', 'Time format', '12h'])
        await app.press(name)
    await app.go('/camera')
    await settle(app, 300)
    const { picture } = await takePhoto(app)
    expect(picture.lines.at(-1)).toMatch(
        /^06\/01\/2027 10:00:0\d AM UTC-04:00$/,
    )
    expect(savedPhotos()[0]).toEqual(before)
})

it('warns of a fix that is ten minutes old, and saves the photo without a position', async () => {
    gps.at = { ...ZERMATT, ageMs: 600_000 }
    const app = await openCamera()
    expect(app.screen.getByText('No fix: photos get no position')).toBeVisible()
    const { picture, exif } = await takePhoto(app)
    expect(picture.lines).toEqual(['No location fix', TIME])
    expect(exif).toMatchObject({ lat: undefined, altitudeM: undefined })
})

it('flags a rough fix in amber, a mocked one in words, and a missing altitude', async () => {
    gps.at = { ...ZERMATT, accuracyM: 65, altitudeM: null }
    const app = await openCamera()
    expect(app.screen.getByText('Weak GPS ±65 m')).toHaveStyle({
        color: '#FFC233',
    })
    gps.at = { ...gps.at, mocked: true }
    await settle(app)
    const { picture } = await takePhoto(app)
    expect(picture.lines.slice(0, 3)).toEqual([
        `${POSITION} ±65 m`,
        'Mocked location',
        'Altitude unavailable',
    ])
})

it('freezes the facts at the press, and never stamps the address of a place it has left', async () => {
    const app = await openCamera()
    await app.press('Take photo')
    gps.at = { lat: 46.1, lon: 7.78, altitudeM: 1400 }
    await settle(app)
    const moved = await takePhoto(app)
    expect(savedPhotos()[0].picture.lines.slice(0, 3)).toEqual([
        POSITION,
        'Altitude 1608 m',
        ADDRESS,
    ])
    expect(moved.picture.lines.slice(0, 3)).toEqual([
        '46.100000°N 7.780000°E',
        'Altitude 1400 m',
        'Address unavailable',
    ])
})

it('keeps the size and detail at every screen ratio, and caps the long edge at 4096', async () => {
    const app = await openCamera()
    const { PixelRatio } = require('react-native')
    for (const ratio of [1, 2, 2.625, 3]) {
        jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio)
        expect((await takePhoto(app)).picture).toMatchObject({
            width: 3024,
            height: 4032,
            sharp: true,
        })
    }
    camera.sensor = { width: 8192, height: 6144, orientation: 1 }
    expect((await takePhoto(app)).picture).toMatchObject({
        width: 4096,
        height: 3072,
        sharp: true,
    })
})

it('stamps a front photo unmirrored, in the chosen corner', async () => {
    const app = await openCamera({ stampPosition: 'BOTTOM_RIGHT' })
    await app.press('Flip camera')
    expect((await takePhoto(app)).picture).toMatchObject({
        facing: 'front',
        mirror: false,
        corner: 'BOTTOM_RIGHT',
    })
})

it('stamps the direction of the lens, and a note that stays until it is cleared', async () => {
    sensors.pose = { heading: 244, pitch: 90 }
    const app = await openCamera({
        stampFields: { ...ALL_FIELDS, note: false },
    })
    await app.press('Note on the stamp')
    await app.type('Note', '  Mast  7 ')
    await app.press('Save')
    await settle(app, 2000)
    const { picture, exif } = await takePhoto(app)
    expect(picture.lines.slice(3)).toEqual([
        expect.stringMatching(/^Facing 24[78]° (SW|W) \(true\)$/),
        TIME,
        'Mast 7',
    ])
    expect(exif.direction).toMatch(/^24[78]T$/)

    const again = await openCamera()
    expect(again.screen.getByText('Mast 7')).toBeVisible()
    await again.press('Note on the stamp')
    await again.type('Note', '')
    await again.press('Save')
    expect(again.screen.queryByText('Mast 7')).toBeNull()
})
