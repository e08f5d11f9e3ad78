import { openMeteoReply } from '../../src/test/openMeteoReply'

/** Answers for Open-Meteo, and returns the list of the URLs that were asked. */
export async function standInForWeather(page) {
    const asked = []
    await page.route('https://api.open-meteo.com/v1/forecast?*', (route) => {
        asked.push(new URL(route.request().url()))
        return route.fulfill({
            json: openMeteoReply(),
            headers: { 'access-control-allow-origin': '*' },
        })
    })
    return asked
}
