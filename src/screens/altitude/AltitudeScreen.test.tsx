import { Platform } from 'react-native'

import { launchApp, storeSettings } from '../../test/app'
import { pressureAt } from '../../test/outings'
import { disk, putRow, rowValue } from '../../test/phone/disk'
import { gps, ZERMATT } from '../../test/phone/gps'
import { sensors } from '../../test/phone/sensors'
import { system } from '../../test/phone/system'
import { wakeLocks } from '../../test/standIns/expo-keep-awake'
import { AscentTracker } from '../../utils/altitude/ascentTracker'
import { parseRecording } from '../../utils/altitude/csv'

const stored = () => rowValue('altitudeSessions:1')

async function climbStairs() {
    const app = await launchApp('/altitude')
    await app.wait(2000)
    await app.press('Start')
    const fromMs = Date.now()
    sensors.pressure = (nowMs) =>
        pressureAt(1500 + 3.5 * Math.min((nowMs - fromMs) / 12_000, 1))
    await app.wait(13_000)
    await app.press('Stop')
    return app
}

beforeEach(() => {
    sensors.pressure = pressureAt(1500)
})

it('check 9: Altitude session', async () => {
    const { screen } = await climbStairs()
    const [{ state, ascentM, minM, maxM }] = stored()
    expect(state).toBe('STOPPED')
    expect(ascentM).toBeCloseTo(3.5, 1)
    expect(maxM - minM).toBeCloseTo(3.5, 1)
    expect(screen.getByText(/ · 0:00:1\d · [34] m up$/)).toBeOnTheScreen()
})

it('shows both altitudes in the chosen units, "Std" without weather', async () => {
    storeSettings({ units: 'IMPERIAL' })
    const { screen, wait } = await launchApp('/altitude')
    await wait(2000)
    for (const text of [
        '5276 ft',
        '±27 ft',
        '4921 ft',
        'Std',
        /^No sessions yet/,
    ])
        expect(screen.getByText(text)).toBeOnTheScreen()
})

it('takes the sea-level pressure from recent weather', async () => {
    const snapshot = {
        lat: ZERMATT.lat,
        lon: ZERMATT.lon,
        fetchedAt: new Date().toISOString(),
        tempC: 2,
        feelsLikeC: null,
        humidityPct: 60,
        windMs: 1,
        windDirDeg: null,
        gustMs: null,
        cloudPct: null,
        visibilityM: null,
        pressureHpa: 1025,
        surfacePressureHpa: null,
        condition: null,
        isNight: false,
    }
    putRow('weather', { snapshot })
    sensors.pressure = pressureAt(1600, 1025)
    const { screen, wait } = await launchApp('/altitude')
    await wait(2000)
    expect(screen.getByText('1600 m')).toBeOnTheScreen()
    expect(screen.getByText('Sea level 1025.0 hPa')).toBeOnTheScreen()
})

it('says which source is in use, also when Motion is refused on iOS', async () => {
    sensors.allowsMotion = false
    const { screen, press, wait } = await launchApp('/altitude')
    await press('Start')
    await wait(12_000)
    const source = Platform.select({
        ios: 'Using GPS only',
        android: 'Using the barometer and GPS',
    })
    expect(screen.getByText(source)).toBeOnTheScreen()

    gps.at = sensors.pressure = null
    await wait(22_000)
    expect(screen.getByText('Waiting for an altitude')).toBeOnTheScreen()
})

it('keeps the screen on when asked, and goes on while another screen is open', async () => {
    const { screen, press, go, wait } = await launchApp('/altitude')
    await press('Start')
    expect(wakeLocks.tags.size).toBe(0)
    await press(/^Keep screen on/)
    expect(wakeLocks.tags.size).toBe(1)

    await go('/settings')
    await wait(30_000)
    await press('Tracking altitude: 0 m up')
    await wait(1000)
    expect(screen.getByText(/^0:00:3\d$/)).toBeOnTheScreen()
    await press('Stop')
    expect(wakeLocks.tags.size).toBe(0)
})

it('opens a session, shares a CSV with the same totals, renames and deletes it', async () => {
    const { screen, press, type } = await climbStairs()
    await press(/^Session /)
    expect(screen.getByLabelText(/^Altitude profile between/)).toBeOnTheScreen()

    await press('Share as CSV')
    const points = parseRecording(system.shared[0].bytes.toString())
    expect(stored()[0]).toMatchObject(new AscentTracker(points).read().totals)

    await press('Rename')
    await type('Name', '  Stairs ')
    await press('Save')
    expect(stored()[0].name).toBe('Stairs')

    await press('Delete')
    expect(stored()).toHaveLength(1)
    await press('Delete')
    expect(stored()).toEqual([])
    expect(
        [...disk.files.keys()].filter((path) => path.includes('altitude')),
    ).toEqual([])
    expect(screen.getByText(/^No sessions yet/)).toBeOnTheScreen()
})

it('lists 500 sessions without reading a point', async () => {
    await climbStairs()
    const [session] = stored()
    for (let shard = 1; shard <= 20; shard++)
        putRow(
            `altitudeSessions:${shard}`,
            Array.from({ length: 25 }, (_, i) => ({
                ...session,
                id: `${shard}-${i}`,
                name: `Walk ${shard}-${i}`,
            })),
        )
    disk.reads.length = 0
    const { screen } = await launchApp('/altitude')
    expect(screen.getByText('Walk 20-0')).toBeOnTheScreen()
    expect(disk.reads.filter((name) => name.includes('altitude/'))).toEqual([])
    expect(
        disk.reads.filter((name) => name.includes('altitudeSessions')).length,
    ).toBeLessThan(4)
})

it('says that a link leads to no session', async () => {
    const { screen } = await launchApp('/altitude-session/gone')
    expect(screen.getByText('This session no longer exists')).toBeOnTheScreen()
})
