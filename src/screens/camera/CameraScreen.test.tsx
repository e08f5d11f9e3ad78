import { launchApp, storeSettings } from '../../test/app'
import { camera, library } from '../../test/phone/camera'
import { disk } from '../../test/phone/disk'
import { gps } from '../../test/phone/gps'
import { setAppState, system } from '../../test/phone/system'
import {
    savedPhotos,
    settle,
    takePhoto,
    unfinishedShotFiles,
} from '../../test/savedPhotos'

async function openCamera() {
    const app = await launchApp('/camera')
    await settle(app, 300)
    return app
}

it('explains a refused camera, and opens it on return from the settings', async () => {
    Object.assign(camera, { permission: 'unasked', answer: 'refused' })
    const app = await openCamera()
    await app.press('Open settings')
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(
        1,
    )
    camera.permission = 'granted'
    await app.act(() => setAppState('active'))
    expect(camera.open).not.toBeNull()
})

it('says when the camera does not start, and tries again', async () => {
    camera.inUseElsewhere = true
    const app = await openCamera()
    expect(app.screen.getByText('The camera did not start')).toBeVisible()
    camera.inUseElsewhere = false
    await app.press('Try again')
    expect(await takePhoto(app)).toBeDefined()
})

it('offers flash and torch on the back lens only, and zooms by a pinch', async () => {
    const app = await openCamera()
    await app.press('Light: off')
    expect(camera.open).toMatchObject({ flash: 'on', enableTorch: false })
    await app.press('Light: flash')
    expect(camera.open).toMatchObject({ flash: 'off', enableTorch: true })

    const {
        fireGestureHandler,
        getByGestureTestId,
    } = require('react-native-gesture-handler/jest-utils')
    await app.act(() =>
        fireGestureHandler(getByGestureTestId('zoom'), [
            { scale: 1 },
            { scale: 1 },
            { scale: 2 },
            { scale: 4 },
        ]),
    )
    expect(camera.open.zoom).toBeGreaterThan(0.1)
    await app.press('Reset zoom')
    expect(camera.open.zoom).toBe(0)

    await app.press('Flip camera')
    expect(camera.open).toMatchObject({ facing: 'front', enableTorch: false })
    expect(app.screen.queryByLabelText(/^Light/)).toBeNull()
})

it('finishes a shot after the tab is left, and then releases the camera and the GPS', async () => {
    const app = await openCamera()
    await app.press('Take photo')
    await app.go('/more')
    await settle(app)
    expect(savedPhotos()).toHaveLength(1)
    expect(camera.open).toBeNull()
    expect(gps.watches.size).toBe(0)
})

it('gives twenty photos for twenty quick presses, each with its own facts', async () => {
    const app = await openCamera()
    for (let press = 0; press < 20; press++) await app.press('Take photo')
    expect(app.screen.getByLabelText(/^Stamping \d+ photos$/)).toBeVisible()
    await settle(app, 9000)
    const saved = savedPhotos()
    expect(saved.map(({ picture }) => picture.number)).toEqual(
        Array.from({ length: 20 }, (_, i) => i + 1),
    )
    expect(new Set(saved.map(({ record }) => record.createdAt)).size).toBe(20)
})

it('keeps the photo when the library is refused, and asks only once', async () => {
    library.answer = 'refused'
    const app = await openCamera()
    await takePhoto(app)
    expect(app.screen.getByText(/^Saved in the Gallery only/)).toBeOnTheScreen()
    expect((await takePhoto(app)).record.libraryAssetId).toBeNull()
    expect([savedPhotos().length, library.prompts]).toEqual([2, 1])
})

it('does not touch the library when that is switched off', async () => {
    storeSettings({ saveToLibrary: false })
    await takePhoto(await openCamera())
    expect(library).toMatchObject({ prompts: 0, assets: [] })
})

it('keeps a shot whose renders fail or come out blank, and stamps it when asked again', async () => {
    Object.assign(camera, { failingRenders: 1, blankRenders: 1 })
    const app = await openCamera()
    expect(await takePhoto(app)).toBeUndefined()
    expect(app.screen.getByText('1 photo is not stamped yet')).toBeVisible()

    await app.press('Options')
    await app.press('Share without the stamp')
    expect(system.shared).toHaveLength(1)
    await app.press('Try again')
    await settle(app)
    expect(savedPhotos().map(({ picture }) => picture.sharp)).toEqual([true])
    expect(app.screen.queryByText(/not stamped yet/)).toBeNull()
})

it('stops retrying by itself a shot that keeps failing, until the user deletes it', async () => {
    camera.failingRenders = 100
    await takePhoto(await openCamera())
    await settle(await openCamera())
    const app = await openCamera()
    await settle(app)
    expect(camera.failingRenders).toBe(96)
    for (const name of ['Options', 'Delete', 'Delete']) await app.press(name)
    expect(unfinishedShotFiles()).toEqual([])
})

it('says that the storage is full, and finishes the shot once there is room', async () => {
    const app = await openCamera()
    disk.capacity = 0
    await takePhoto(app)
    expect(app.screen.getByText(/^The storage is full/)).toBeOnTheScreen()
    expect(unfinishedShotFiles()).toEqual([])

    disk.capacity = 2500
    expect(await takePhoto(app)).toBeUndefined()
    disk.capacity = 1e9
    await app.act(() => setAppState('active'))
    await settle(app)
    expect(savedPhotos()).toHaveLength(1)
})
