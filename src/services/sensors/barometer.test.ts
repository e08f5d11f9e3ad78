import { act, cleanup, renderHook } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { destroyActivity, sensors } from '../../test/phone/sensors'
import { setAppState } from '../../test/phone/system'
import { currentPressure, useBarometer, watchPressure } from './barometer'

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

async function renderBarometer() {
    const hook = await renderHook(useBarometer, { initialProps: true })
    await wait(0)
    return hook
}

let minutes = 0

afterEach(cleanup)
beforeEach(() => {
    // Past the readings of the test before.
    jest.advanceTimersByTime(60_000 * ++minutes)
    sensors.pressure = 807.6
})

it('runs one sensor for all listeners, until the last has gone', async () => {
    const listener = jest.fn()
    const stopFirst = watchPressure(listener)
    const stopSecond = watchPressure(listener)
    expect(sensors.running.size).toBe(1)

    stopFirst()
    stopFirst()
    await wait(1000)
    expect(listener).toHaveBeenLastCalledWith({
        hPa: 807.6,
        timeMs: Date.now(),
    })

    stopSecond()
    expect(sensors.running.size).toBe(0)
})

it('lets the last reading expire where the screen going off stops the sensor', async () => {
    const stop = watchPressure(jest.fn())
    await wait(1000)
    setAppState('background')
    await wait(7000)
    expect(currentPressure()?.hPa).toBe(
        Platform.select({ ios: 807.6, android: undefined }),
    )

    setAppState('active')
    await wait(1000)
    expect(currentPressure().hPa).toBeCloseTo(807.6)
    stop()
})

it('starts again when the app is opened after Android destroyed its activity', async () => {
    const stop = watchPressure(jest.fn())
    destroyActivity()
    await wait(10_000)
    setAppState('active')
    await wait(1000)
    expect(currentPressure().timeMs).toBe(Date.now())
    stop()
})

it.each([0, NaN, 80_760])('drops a reading of %d hPa', async (pressure) => {
    sensors.pressure = pressure
    const listener = jest.fn()
    const stop = watchPressure(listener)
    await wait(2000)
    expect(listener).not.toHaveBeenCalled()
    stop()
})

it('gives a screen the pressure only while it is enabled', async () => {
    const { result, rerender } = await renderBarometer()
    expect(result.current).toEqual({ status: 'starting', hPa: null })
    await wait(2000)
    expect(result.current).toEqual({ status: 'live', hPa: 807.6 })

    await rerender(false)
    expect(result.current.hPa).toBeNull()
    expect(sensors.running.size).toBe(0)
})

it('notices the silence of iOS after Motion was refused', async () => {
    sensors.allowsMotion = false
    const { result } = await renderBarometer()
    await wait(8000)
    expect(result.current.status).toBe(
        Platform.select({ ios: 'silent', android: 'live' }),
    )
})

it('leaves a phone without a barometer alone', async () => {
    sensors.hasBarometer = false
    const { result } = await renderBarometer()
    expect(result.current).toEqual({ status: 'missing', hPa: null })
    expect(sensors.running.size).toBe(0)
})
