import { startProcess } from '../../test/app'
import { gps, ZERMATT } from '../../test/phone/gps'
import { setAppState } from '../../test/phone/system'

async function hold() {
    startProcess()
    await require('./access').refreshLocationAccess()
    const { holdLocation, fixNow } = require('./location')
    const release = holdLocation()
    await jest.advanceTimersByTimeAsync(10)
    return { release, fixNow }
}

it('gives a fix above sea level, with real nulls', async () => {
    const { fixNow } = await hold()
    expect(fixNow()).toMatchObject({
        lat: ZERMATT.lat,
        altitudeM: expect.closeTo(1608),
        mocked: false,
    })
    gps.at = { ...ZERMATT, altitudeM: null }
    await jest.advanceTimersByTimeAsync(1000)
    expect(fixNow()).toMatchObject({ altitudeM: null, altitudeAccuracyM: null })
})

it('has no fix 30 s after the signal is lost, and sooner at speed', async () => {
    const { fixNow } = await hold()
    gps.at = null
    await jest.advanceTimersByTimeAsync(29_000)
    expect(fixNow()).not.toBeNull()
    await jest.advanceTimersByTimeAsync(1000)
    expect(fixNow()).toBeNull()

    gps.at = { ...ZERMATT, speedMs: 25 }
    await jest.advanceTimersByTimeAsync(1000)
    gps.at = null
    expect(fixNow()).not.toBeNull()
    await jest.advanceTimersByTimeAsync(2000)
    expect(fixNow()).toBeNull()
})

it('asks again before the fix of a silent watch runs out', async () => {
    const { fixNow } = await hold()
    gps.watchIsSilent = true
    for (let second = 0; second < 90; second++) {
        await jest.advanceTimersByTimeAsync(1000)
        expect(fixNow()).not.toBeNull()
    }
})

it('runs only while it is needed and the app is visible', async () => {
    const { release } = await hold()
    const watchesAfter = async (change) => {
        change()
        await jest.advanceTimersByTimeAsync(10)
        return gps.watches.size
    }
    expect(await watchesAfter(() => setAppState('background'))).toBe(0)
    expect(await watchesAfter(() => setAppState('active'))).toBe(1)
    expect(await watchesAfter(release)).toBe(0)
})
