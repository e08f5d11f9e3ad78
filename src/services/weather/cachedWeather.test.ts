import { act, renderHook } from '@testing-library/react-native'
import { SEATTLE } from '../../test/heldPhone'
import { openMeteoReply } from '../../test/openMeteoReply'
import { putRow } from '../../test/phone/disk'
import { ZERMATT } from '../../test/phone/gps'
import { snapshotFromReply } from '../../utils/weather/openMeteo'
import { useSeaLevelPressure } from './cachedWeather'

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

it('gives the stored sea-level pressure nearby, until it is six hours old', async () => {
    const almostSixHoursAgo = Date.now() - 359 * 60_000
    putRow('weather', {
        snapshot: snapshotFromReply(
            openMeteoReply(),
            SEATTLE,
            almostSixHoursAgo,
        ),
    })
    const { result, rerender, unmount } = await renderHook(
        useSeaLevelPressure,
        { initialProps: ZERMATT },
    )
    await wait(50)
    expect(result.current).toBeNull()

    await rerender(SEATTLE)
    expect(result.current).toBeCloseTo(1016.2)

    await wait(120_000)
    expect(result.current).toBeNull()
    await unmount()
})
