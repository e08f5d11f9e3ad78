import { act, cleanup, renderHook } from '@testing-library/react-native'

import { SEATTLE } from '../../test/heldPhone'
import { sensors } from '../../test/phone/sensors'
import { setAppState } from '../../test/phone/system'
import { lensDirectionNow, useLensDirection } from './lensDirection'

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

async function openCamera() {
    const onRender = jest.fn()
    const hook = await renderHook(
        (enabled) => {
            onRender()
            return useLensDirection('back', { ...SEATTLE }, enabled)
        },
        { initialProps: true },
    )
    await wait(2000)
    return { ...hook, onRender }
}

afterEach(cleanup)
beforeEach(() => {
    sensors.pose = { heading: 232, pitch: 90 }
})

it.each([
    ['portrait', 0],
    ['landscape left', 90],
    ['landscape right', 270],
])('gives the way each lens faces in %s', async (_, spin) => {
    sensors.pose = { heading: 232, pitch: 80, spin }
    const { result } = await openCamera()

    expect(result.current).toEqual({ degrees: 247, reference: 'TRUE' })
    expect(lensDirectionNow('front', SEATTLE)).toEqual({
        degrees: 67,
        reference: 'TRUE',
    })
    expect(lensDirectionNow('back', null)).toEqual({
        degrees: 232,
        reference: 'MAGNETIC',
    })
})

it('works at the slowest rate that Android gives', async () => {
    sensors.fastestIntervalMs = 200
    const { result } = await openCamera()
    expect(result.current.degrees).toBe(247)
})

it('does not render again while the direction holds', async () => {
    const { onRender } = await openCamera()
    onRender.mockClear()
    await wait(5000)
    expect(onRender).not.toHaveBeenCalled()
})

it.each([
    ['the sensors fall silent', null],
    ['iron comes near', { pitch: 90, field: [70, 20, -49] }],
    ['the lens points at the ground', { pitch: 5 }],
])('has none once %s', async (_, pose) => {
    const { result } = await openCamera()
    sensors.pose = pose
    await wait(1500)
    expect(result.current).toBeNull()
    expect(lensDirectionNow('back', SEATTLE)).toBeNull()
})

it('stops the sensors when it is disabled', async () => {
    const { result, rerender } = await openCamera()
    await rerender(false)
    expect(result.current).toBeNull()
    expect(sensors.running.size).toBe(0)
})

it('rests while the app is in the background', async () => {
    await openCamera()
    setAppState('background')
    expect(sensors.running.size).toBe(0)
    setAppState('active')
    expect(sensors.running.size).toBe(2)
})
