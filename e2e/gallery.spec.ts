import AxeBuilder from '@axe-core/playwright'
import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { makePhotos, storePhotos } from './support/photos'
import { expect, test } from './support/test'

const CAPTIONS = ['Stützmauer', 'Bridge', 'Summit']

async function threePhotos() {
    const picture = (width, background) =>
        sharp({
            create: { width, height: (width * 4) / 3, channels: 3, background },
        })
            .jpeg()
            .toBuffer()
    return makePhotos(
        await Promise.all(
            ['red', 'green', 'blue'].map(async (colour, n) => ({
                caption: CAPTIONS[n],
                width: 1500,
                height: 2000,
                jpeg: await picture(1500, colour),
                thumbnail: await picture(300, colour),
            })),
        ),
    )
}

const button = (page, name) =>
    page.getByRole('button', { name, exact: true }).last()
const tiles = (page) => page.getByRole('button', { name: /^Photo/ })
const picture = (page) => page.getByRole('img', { name: /^Stamped picture/ })

/** Moves real touch points, each from [x, y] to [x, y]. */
async function touch({ devtools }, ...fingers) {
    const send = (type, share) =>
        devtools.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: fingers.map(([[x, y], [toX, toY]], id) => ({
                id,
                x: x + (toX - x) * share,
                y: y + (toY - y) * share,
            })),
        })
    await send('touchStart', 0)
    for (let step = 1; step <= 12; step += 1) await send('touchMove', step / 12)
    await send('touchEnd', 1)
}

async function expectAccessible(page) {
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze()
    expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([])
}

test('the empty Gallery leads to the Camera', async ({ page, phone }) => {
    await phone.open('/gallery')
    await expect(page.getByText('No stamped photos yet')).toBeVisible()
    await button(page, 'Open the Camera').click()
    await expect(page).toHaveURL(/\/camera$/)
})

test('a photo is found, shared byte for byte, and deleted', async ({
    page,
    phone,
}) => {
    const photos = await threePhotos()
    await storePhotos(phone, photos)
    await phone.open('/gallery')
    await expect(tiles(page)).toHaveCount(3)
    await expect(tiles(page).locator('img').first()).toHaveJSProperty(
        'naturalWidth',
        300,
    )
    await page.getByRole('searchbox').fill('STUTZ')
    await expect(tiles(page)).toHaveCount(1)
    await tiles(page).click()
    await expect(picture(page)).toHaveJSProperty('naturalWidth', 1500)
    await expectAccessible(page)

    const downloading = page.waitForEvent('download')
    await button(page, 'Share').click()
    const download = await downloading
    expect(download.suggestedFilename()).toBe('2026-09-01_09-00-00.jpg')
    expect(await readFile(await download.path())).toEqual(
        photos.files[photos.records[0].fileUri],
    )

    await button(page, 'Delete').click()
    await page.getByRole('dialog').getByText('Delete', { exact: true }).click()
    await expect(page.getByText('No photo matches')).toBeVisible()
    await page.reload()
    await expect(tiles(page)).toHaveCount(2)
})

test('fingers swipe, pinch, drag and scroll the detail view', async ({
    page,
    phone,
}) => {
    const photos = await threePhotos()
    await storePhotos(phone, photos)
    await phone.open(`/photo/${photos.records[2].id}`)
    const box = async () => (await picture(page).boundingBox()) ?? {}
    const along = (fromX, toX) => [
        [fromX, 300],
        [toX, 300],
    ]
    await expect(picture(page)).toBeVisible()

    await touch(phone, along(330, 60))
    await expect(page.getByText('2 of 3')).toBeVisible()
    await expect(page.getByText('Bridge')).toBeVisible()

    await touch(phone, along(170, 40), along(220, 350))
    await expect(button(page, 'Zoom out')).toBeVisible()
    const zoomed = await box()
    expect(zoomed.width).toBeGreaterThan(2 * 390)
    await touch(phone, along(300, 100))
    await expect.poll(async () => (await box()).x).toBeLessThan(zoomed.x - 100)
    await expect(page.getByText('2 of 3')).toBeVisible()

    await button(page, 'Zoom out').click()
    await expect.poll(async () => (await box()).width).toBe(390)
    await page.mouse.dblclick(200, 300, { delay: 30 })
    await expect.poll(async () => (await box()).width).toBe(3 * 390)
    await button(page, 'Zoom out').click()
    await expect.poll(async () => (await box()).width).toBe(390)

    await touch(phone, along(60, 330))
    await expect(page.getByText('1 of 3')).toBeVisible()
    await expect(picture(page)).toBeVisible()
    await touch(phone, [
        [200, 500],
        [200, 200],
    ])
    await expect.poll(async () => (await box()).y).toBeLessThan(-100)
})

test('a long press starts a selection, and a heading picks its day', async ({
    page,
    phone,
}) => {
    await storePhotos(phone, await threePhotos())
    await phone.open('/gallery')
    await tiles(page).first().click({ delay: 900 })
    await expect(page.getByText('1 selected')).toBeVisible()
    await page.getByRole('checkbox', { name: '2026-09-01, 3 photos' }).click()
    await expect(page.getByText('3 selected')).toBeVisible()
    await expectAccessible(page)
})

test('the Gallery comes back from its files, with a new caption', async ({
    page,
    phone,
    site,
}) => {
    await storePhotos(phone, await threePhotos())
    await phone.open('/gallery')
    await tiles(page).first().click()
    await page.getByRole('button', { name: /Edit caption/ }).click()
    await page.getByRole('textbox', { name: 'Caption' }).fill('Gipfel 🥾')
    await button(page, 'Save').click()
    await expect(page.getByRole('dialog')).toBeHidden()

    await phone.storeRows({})
    await phone.devtools.send('Storage.clearDataForOrigin', {
        origin: site.url,
        storageTypes: 'indexeddb',
    })
    await phone.open('/gallery')
    await expect(page.getByText(/^3 photos were restored/)).toBeVisible()
    await expect(tiles(page).first()).toHaveAccessibleName(/Gipfel 🥾$/)
})
