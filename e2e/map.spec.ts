import AxeBuilder from '@axe-core/playwright'
import sharp from 'sharp'
import { PALETTES } from '../src/context/palettes'
import { PHONE_CONTEXT } from './support/phone'
import { expect, test } from './support/test'

test.use({
    permissions: [
        ...PHONE_CONTEXT.permissions,
        'clipboard-read',
        'clipboard-write',
    ],
})

const SEATTLE = { lat: 47.6, lon: -122.3 }

async function openMap(page, phone, settings = {}) {
    await phone.moveTo(SEATTLE)
    await phone.open('/map', settings)
    await expect(page.getByText('Seattle', { exact: true })).toBeVisible()
    const { x, y, width, height } = await page.getByTestId('map').boundingBox()
    return { x: x + width / 2, y: y + height / 2 }
}

/** The share of the map's pixels that have a colour. */
async function shareOf(page, colour) {
    const picture = await page.getByTestId('map').screenshot()
    const pixels = await sharp(picture).removeAlpha().raw().toBuffer()
    const wanted = Number.parseInt(colour.slice(1), 16)
    let count = 0
    for (let at = 0; at < pixels.length; at += 3)
        count += Number(pixels.readUIntBE(at, 3) === wanted)
    return count / (pixels.length / 3)
}

test('check 2: Coordinate formats', async ({ page, phone }) => {
    await phone.moveTo(SEATTLE)
    await phone.open('/settings')
    await page.getByRole('button', { name: /Coordinate format/ }).click()
    await page.getByRole('radio', { name: /MGRS/ }).click()

    await page.getByRole('tab', { name: 'Compass' }).click()
    await expect(page.getByText('10TET5261972080').first()).toBeVisible()
    await page.getByRole('tab', { name: 'Map' }).click()
    await expect(page.getByTestId('coordinates')).toContainText(
        'MGRS10TET5261972080',
    )
})

test('check 8: Saved places', async ({ page, phone }) => {
    const centre = await openMap(page, phone)
    const touch = (type, touchPoints) =>
        phone.devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
    await touch('touchStart', [{ x: centre.x + 100, y: centre.y }])
    await expect(page.getByTestId('map-pin')).toBeVisible()
    await touch('touchEnd', [])
    await page.getByRole('button', { name: 'Save place' }).click()
    await page.getByRole('textbox', { name: 'Name' }).fill('Trailhead')
    await page.getByRole('button', { name: 'Save', exact: true }).click()
    await expect(page.getByText('“Trailhead” saved')).toBeVisible()

    await page.reload()
    await page.getByRole('button', { name: 'Saved places' }).click()
    // 100 dp at zoom 8 are 0.275° of longitude.
    await page
        .getByRole('button', { name: /^Trailhead, 47\.[56].*122\.02/ })
        .click()
    await expect(page.getByTestId('coordinates')).toContainText('122.02')

    await page.getByRole('button', { name: 'Saved places' }).click()
    await page.getByRole('button', { name: 'Actions for Trailhead' }).click()
    await page.getByRole('button', { name: 'Delete' }).click()
    await page
        .getByRole('dialog', { name: 'Delete this place?' })
        .getByRole('button', { name: 'Delete' })
        .click()
    await expect(page.getByText('No saved places yet')).toBeVisible()
})

test("draws land and water in the theme's colours, and is accessible", async ({
    page,
    phone,
}) => {
    await openMap(page, phone, { theme: 'FOREST' })
    await expect
        .poll(() => shareOf(page, PALETTES.FOREST.land))
        .toBeGreaterThan(0.5)
    expect(await shareOf(page, PALETTES.FOREST.water)).toBeGreaterThan(0.1)
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze()
    expect(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ).toEqual([])
})

test('reads the crosshair after a drag, which drops no pin, and the GPS when offline', async ({
    page,
    phone,
    context,
}) => {
    const centre = await openMap(page, phone)
    const panel = page.getByTestId('coordinates')
    await page.mouse.move(centre.x, centre.y)
    await page.mouse.down()
    await page.mouse.move(centre.x - 100, centre.y, { steps: 5 })
    await expect(panel).toContainText('122.02')
    // Longer than a long press, and than the time between two fixes.
    await phone.moveTo({ ...SEATTLE, lat: 47.61 })
    await page.evaluate(
        () => new Promise((resolve) => setTimeout(resolve, 1200)),
    )
    await page.mouse.up()
    await expect(panel).toContainText('122.02')
    await expect(page.getByTestId('map-pin')).toHaveCount(0)

    await context.setOffline(true)
    await expect(page.getByText('Map unavailable offline')).toBeVisible()
    await expect(panel).toContainText('47.610000°N 122.300000°W')
    await page.getByRole('button', { name: 'Copy coordinates' }).click()
    await expect(page.getByText('Coordinates copied')).toBeVisible()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
        /^47.610000°N 122.300000°W\n10T .*\n10TET/,
    )
})

test('moves to a place that was searched for', async ({ page, phone }) => {
    await openMap(page, phone)
    await page.getByRole('searchbox').fill(' lodz ')
    await page
        .getByRole('button', { name: /^Łódź, Łódź Voivodeship, Poland/ })
        .click()
    await expect(page.getByTestId('coordinates')).toContainText('51.7')
    await expect(
        page.getByTestId('map').getByText('Łódź', { exact: true }),
    ).toBeVisible()
})
