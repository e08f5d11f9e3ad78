import { act, renderHook } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'

import { Barometer, sensors } from '../../test/standIns/expo-sensors'
import { currentPressure, useBarometer, watchPressure } from './barometer'

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

async function renderBarometer() {
    const hook = await renderHook(useBarometer, { initialProps: true })
    await wait(0)
    return hook
}

jest.useFakeTimers()

beforeEach(() => {
    jest.advanceTimersByTime(60_000)
    sensors.reset()
    sensors.pressure = 807.6
})

it('runs one sensor for all listeners, until the last has gone', async () => {
    const listener = jest.fn()
    const stopFirst = watchPressure(listener)
    const stopSecond = watchPressure(listener)
    expect(Barometer.getListenerCount()).toBe(1)

    stopFirst()
    stopFirst()
    await wait(1000)
    expect(listener).toHaveBeenLastCalledWith({
        hPa: 807.6,
        timeMs: Date.now(),
    })

    stopSecond()
    expect(Barometer.getListenerCount()).toBe(0)
})

it('lets the last reading expire where the screen going off stops the sensor', async () => {
    const stop = watchPressure(jest.fn())
    await wait(1000)
    sensors.screenOn = false
    await wait(7000)
    expect(currentPressure()?.hPa).toBe(
        Platform.select({ ios: 807.6, android: undefined }),
    )

    sensors.screenOn = true
    await wait(1000)
    expect(currentPressure().hPa).toBeCloseTo(807.6)
    stop()
})

it('starts again when the app is opened after Android destroyed its activity', async () => {
    const stop = watchPressure(jest.fn())
    sensors.destroyActivity()
    await wait(10_000)
    AppState.addEventListener.mock.lastCall[1]('active')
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
    expect(Barometer.getListenerCount()).toBe(0)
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
    expect(Barometer.getListenerCount()).toBe(0)
})
