import { startProcess } from '../test/app'
import '../test/openMap'
import { mapLibre } from '../test/phone/map'

it('shows a pin among the names of towns, and cannot be moved', async () => {
    startProcess()
    const { createElement } = require('react')
    const { act, fireEvent, render } = require('@testing-library/react-native')
    const { MiniMap } = require('./MiniMap')
    const { getByTestId, getByText } = await render(
        createElement(MiniMap, { position: { lat: 45.98, lon: 7.68 } }),
    )
    await fireEvent(getByTestId('map'), 'layout', {
        nativeEvent: { layout: { width: 358, height: 200 } },
    })
    await act(() => jest.advanceTimersByTimeAsync(100))

    expect(getByTestId('marker pin').props.lngLat).toEqual([7.68, 45.98])
    expect(getByText('Zermatt')).toBeTruthy()
    await act(() => mapLibre.map.drag({ lat: 0, lon: 0 }))
    expect(mapLibre.map.camera.center).toEqual([7.68, 45.98])
})
