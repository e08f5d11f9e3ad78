import { readFileSync } from 'node:fs'

import { AscentTracker } from '../src/utils/altitude/ascentTracker'
import { parseRecording } from '../src/utils/altitude/csv'
import { ZERMATT } from './support/phone'
import { expect, test } from './support/test'

const button = (page, name) => page.getByRole('button', { name })

test('check 9: Altitude session', async ({ page, phone }) => {
    // A browser has no barometer, and GPS cannot see one flight of stairs: this is a tower's lift.
    const standAt = (altitudeM) =>
        phone.moveTo({ ...ZERMATT, altitudeM, altitudeAccuracyM: 2 })
    await standAt(1608)
    await phone.open('/altitude')
    await expect(page.getByText('1608 m')).toBeVisible()
    await button(page, 'Start').click()
    for (let second = 1; second <= 16; second++) {
        await expect(
            page.getByText(
                new RegExp(
                    `^0:00:(${String(second).padStart(2, '0')}|${String(second + 1).padStart(2, '0')})$`,
                ),
            ),
        ).toBeVisible()
        await standAt(1608 + 3 * second)
    }
    await expect(page.getByText('Using GPS only')).toBeVisible()
    await button(page, 'Stop').click()

    await button(page, /^Session .* [1-4]\d m up$/).click()
    await expect(
        page.getByRole('img', { name: /^Altitude profile/ }),
    ).toBeVisible()
    const download = page.waitForEvent('download')
    await button(page, 'Share as CSV').click()
    const csv = readFileSync(await (await download).path(), 'utf8')
    const { ascentM, minM, maxM } = new AscentTracker(
        parseRecording(csv),
    ).read().totals
    expect(maxM).toBeGreaterThan(minM)
    await expect(
        page.getByText(`${ascentM.toFixed(0)} m`, { exact: true }),
    ).toBeVisible()
})

test('a reload leaves a running session stopped, with its points', async ({
    page,
    phone,
}) => {
    await phone.open('/altitude')
    await button(page, 'Start').click()
    await expect(
        page.getByRole('img', { name: /^Altitude profile/ }),
    ).toBeVisible()
    await button(page, 'Back').click()
    await button(page, /Tracking altitude/).click()
    await expect(page.getByText(/^0:00:0[7-9]$/)).toBeVisible({
        timeout: 15_000,
    })

    await page.reload()
    await expect(page.getByText(/^The app was closed/)).toBeVisible()
    await expect(button(page, 'Start')).toBeVisible()
    await button(page, /^Session .* 0:00:0[5-7] /).click()
    await expect(
        page.getByRole('img', {
            name: 'Altitude profile between 1608 m and 1608 m',
        }),
    ).toBeVisible()
})
