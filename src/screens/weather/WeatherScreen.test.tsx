import { Platform } from 'react-native'
import { launchApp, storeSettings } from '../../test/app'
import { SEATTLE } from '../../test/heldPhone'
import { openMeteoReply } from '../../test/openMeteoReply'
import { rowValue } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { gps } from '../../test/phone/gps'
import { sensors } from '../../test/phone/sensors'
import { setAppState, setOnline } from '../../test/phone/system'
import {
    connectWeatherService,
    weatherService,
} from '../../test/phone/weatherService'

const MINUTE = 60_000

async function openWeather() {
    const app = await launchApp('/weather')
    await app.wait(500)
    await app.wait(500)
    return {
        ...app,
        shows: (text) => app.screen.queryAllByText(text).length > 0,
        pull: async () => {
            await app.act(() =>
                app.screen
                    .getByTestId('weather')
                    .props.refreshControl.props.onRefresh(),
            )
            await app.wait(500)
        },
        reopen: async () => {
            await app.go('/more')
            await app.go('/weather')
            await app.wait(1000)
            await app.wait(500)
        },
    }
}

const skip = (ms) => jest.setSystemTime(Date.now() + ms)
const answerWith = (changes) =>
    (weatherService.body = JSON.stringify(openMeteoReply(changes)))

beforeEach(() => {
    connectWeatherService()
    gps.at = SEATTLE
})

it('check 6: Weather fetch', async () => {
    const { shows } = await openWeather()
    const expected = [
        '8.4 °C',
        'Partly cloudy',
        'Feels like 5.6 °C',
        '3.2 m/s',
        'From 225° SW',
        '7.5 m/s',
        '71%',
        '62%',
        '24.1 km',
        '1016.2 hPa',
        '1005.9 hPa',
        'From the weather data',
        '1.241 kg/m³',
        /^Updated \d\d:\d\d$/,
        'Weather data by Open-Meteo.com',
    ]
    expect(expected.filter((text) => !shows(text))).toEqual([])
    expect(shows('Stale')).toBe(false)
    expect(weatherService.requests).toHaveLength(1)
})

it('check 7: Stale weather', async () => {
    const { shows, act, pull } = await openWeather()
    await act(() => setOnline(false))
    await pull()
    expect([shows('Stale'), shows('8.4 °C')]).toEqual([true, true])

    skip(24 * 60 * MINUTE)
    const nextDay = await openWeather()
    expect(
        ['Stale', '8.4 °C', /^Updated 2027-01-0\d \d\d:\d\d$/].map(
            nextDay.shows,
        ),
    ).toEqual([true, true, true])
})

it('has no data offline, and fetches once the connection is back', async () => {
    setOnline(false)
    const { shows, act, wait } = await openWeather()
    expect(shows('No weather data')).toBe(true)

    await act(() => setOnline(true))
    await wait(500)
    expect(shows('8.4 °C')).toBe(true)
})

it('asks nothing without a position, and says why', async () => {
    gps.permission = 'refused'
    const { shows, press } = await openWeather()
    await press('Refresh')
    expect([shows('No weather data'), shows(/^Allow location/)]).toEqual([
        true,
        true,
    ])
    expect(weatherService.requests).toEqual([])
})

it('keeps the cache through every kind of bad answer', async () => {
    const { shows, pull, wait } = await openWeather()
    const cached = rowValue('weather')
    const good = { ...weatherService }
    const replyWith = (changes) => ({
        body: JSON.stringify(openMeteoReply(changes)),
    })

    for (const [fault, message] of [
        [replyWith({ temperature_2m: null }), /cannot be used/],
        [
            { status: 429, body: '{"error":true,"reason":"Limit exceeded"}' },
            /busy or down/,
        ],
        [replyWith({ temperature_2m: 30, weather_code: 42 }), /cannot be used/],
        [{ delayMs: 8100 }, /took too long/],
        [{ body: '<html>Log in to the Wi-Fi</html>' }, /cannot be used/],
        [{ body: null }, /took too long/],
    ]) {
        Object.assign(weatherService, good, fault)
        skip(MINUTE)
        await pull()
        await wait(8000)
        expect([message, 'Stale', '8.4 °C'].map(shows)).toEqual([
            true,
            true,
            true,
        ])
        expect(rowValue('weather')).toEqual(cached)
    }
    expect(weatherService.requests).toHaveLength(7)
})

it('fetches on opening only after 10 minutes or 2 km', async () => {
    const { reopen } = await openWeather()
    skip(9 * MINUTE)
    gps.at = { ...SEATTLE, lat: 47.617 }
    await reopen()
    expect(weatherService.requests).toHaveLength(1)

    skip(MINUTE)
    await reopen()
    expect(weatherService.requests).toHaveLength(2)

    gps.at = { ...SEATTLE, lat: 47.64 }
    await reopen()
    expect(weatherService.requests.slice(2)).toEqual([
        expect.stringContaining('latitude=47.64&'),
    ])
})

it('fetches when the app returns to an open tab, and never from another tab', async () => {
    const { act, go } = await openWeather()
    const comeBackLater = async () => {
        await act(() => setAppState('background'))
        skip(11 * MINUTE)
        await act(() => setAppState('active'))
    }
    await comeBackLater()
    expect(weatherService.requests).toHaveLength(2)

    await go('/more')
    await comeBackLater()
    expect(weatherService.requests).toHaveLength(2)
})

it('allows one manual refresh in 30 s, and says how long to wait', async () => {
    const { shows, pull, press, wait } = await openWeather()
    await pull()
    answerWith({ temperature_2m: -3 })
    skip(10_000)
    await press('Refresh')
    expect(shows('You can refresh again in 20 s.')).toBe(true)
    expect(weatherService.requests).toHaveLength(2)

    skip(20_000)
    await press('Refresh')
    await wait(500)
    expect(shows('-3.0 °C')).toBe(true)
})

it('says how far away stale weather is from', async () => {
    const { act } = await openWeather()
    await act(() => setOnline(false))
    gps.at = { ...SEATTLE, lat: 48.6 }
    const { shows } = await openWeather()
    expect(shows(/111 km from here/)).toBe(true)
})

it('weighs the air by the barometer where there is one', async () => {
    sensors.pressure = 807.6
    answerWith({
        temperature_2m: 5,
        relative_humidity_2m: 0,
        pressure_msl: 1011.1,
    })
    const { shows, wait, go } = await openWeather()
    await wait(2000)
    expect(
        ['807.6 hPa', 'From the phone’s sensor', '1.011 kg/m³'].map(shows),
    ).toEqual([true, true, true])

    await go('/more')
    expect(sensors.running.size).toBe(0)
})

it('falls back on the weather data when iOS refuses Motion', async () => {
    Object.assign(sensors, { pressure: 807.6, allowsMotion: false })
    const { shows, wait } = await openWeather()
    await wait(2000)
    expect(
        shows(Platform.select({ ios: '1005.9 hPa', android: '807.6 hPa' })),
    ).toBe(true)
})

it('writes imperial units and 12-hour time, and makes up no missing value', async () => {
    storeSettings({ units: 'IMPERIAL', timeFormat: 'H12' })
    answerWith({ wind_gusts_10m: null, visibility: 120 })
    const { shows } = await openWeather()
    const expected = [
        '47 °F',
        '7 mph',
        '30.01 inHg',
        '394 ft',
        'Not reported',
        /^Updated \d+:\d\d [AP]M$/,
    ]
    expect(expected.filter((text) => !shows(text))).toEqual([])
})

it('shows the weather even when it cannot be saved', async () => {
    weatherService.delayMs = 3000
    const { shows, wait } = await openWeather()
    faults.when = () => true
    await wait(3000)
    expect([shows('8.4 °C'), shows(/^Could not save/)]).toEqual([true, true])
})
