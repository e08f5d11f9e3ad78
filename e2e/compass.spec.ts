import { SENSORS } from './support/phone'
import { expect, test } from './support/test'

const SEATTLE = { lat: 47.6, lon: -122.3, altitudeM: 50 }

test('check 1: North reference', async ({ page, phone }) => {
    await phone.moveTo(SEATTLE)
    await phone.face(350)
    await phone.open('/')
    const heading = page.getByTestId('heading')
    await expect(heading).toHaveText('N350°Magnetic')
    const declination = parseFloat(
        (await page.getByText(/^Declination .*° E$/).textContent()).split(
            ' ',
        )[1],
    )

    await page.getByRole('button', { name: 'True' }).click()
    await expect(heading).toContainText('True')
    const degrees = parseInt((await heading.textContent()).slice(1))
    expect(Math.abs(degrees - (350 + declination - 360))).toBeLessThan(0.6)
})

test('says so where the browser has no sensor', async ({ page, phone }) => {
    await phone.open('/')
    await expect(page.getByText('Compass sensor not available')).toBeVisible()
    await expect(page.getByText('46.020700°N 7.749100°E')).toBeVisible()
})

test.describe(() => {
    test.use({ permissions: SENSORS })

    test('check 12: Location refused', async ({ page, phone }) => {
        await phone.face(90)
        await page.goto('/')
        await page.getByRole('button', { name: 'Continue' }).click()
        await expect(page.getByTestId('heading')).toHaveText('E90°Magnetic')
        await expect(
            page.getByText('Location needed for true north'),
        ).toBeVisible()
        await expect(page.getByRole('button', { name: 'True' })).toBeDisabled()

        for (const name of ['Map', 'Camera', 'Weather', 'More', 'Compass']) {
            await page.getByRole('tab', { name }).click()
            await expect(
                page.getByRole('button', { name: 'Grant' }),
            ).toBeVisible()
        }
    })
})
