import { expect, test } from './support/test'
import { standInForWeather } from './support/weather'

test('check 6: Weather fetch', async ({ page, phone }) => {
    const asked = await standInForWeather(page)
    await phone.open('/more')
    await page.getByRole('tab', { name: 'Weather' }).click()
    for (const figure of [
        '8.4 °C',
        '3.2 m/s',
        '71%',
        '1016.2 hPa',
        '1005.9 hPa',
        '1.241 kg/m³',
        /^Updated \d\d:\d\d$/,
    ]) {
        await expect(page.getByText(figure)).toBeVisible()
    }
    expect(
        asked.map(({ searchParams }) => [
            searchParams.get('latitude'),
            searchParams.get('longitude'),
        ]),
    ).toEqual([['46.02', '7.75']])
})

test('check 7: Stale weather', async ({ page, phone, context }) => {
    await standInForWeather(page)
    await phone.open('/weather')
    await expect(page.getByText('8.4 °C')).toBeVisible()
    await page.reload()
    await page.waitForResponse(/html2canvas/)
    await expect(page.getByText('Stale')).toHaveCount(0)

    await context.setOffline(true)
    await page.getByRole('button', { name: 'Refresh' }).click()
    await expect(page.getByText('Stale', { exact: true })).toBeVisible()
    await expect(page.getByText('8.4 °C')).toBeVisible()
})
