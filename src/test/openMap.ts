import { launchApp } from './app'
import { mapLibre } from './phone/map'

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
    const registry = jest.requireActual(
        'react-native/Libraries/TurboModule/TurboModuleRegistry',
    )
    const { mapLibre: native } = require('./phone/map')
    return {
        ...registry,
        get: (name) =>
            name.startsWith('MLRN') && native.installed
                ? {}
                : registry.get(name),
    }
})

/** Opens the app on the Map, on a phone that has MapLibre, and lets the map load. */
export async function openMap() {
    const app = await launchApp('/map')
    const area = app.screen.queryByTestId('map')
    if (area)
        await app.fireEvent(area, 'layout', {
            nativeEvent: { layout: { width: 390, height: 540 } },
        })
    const settle = async () => {
        for (let round = 0; round < 3; round++) await app.wait(50)
    }
    await app.wait(1000)
    await settle()
    return {
        ...app,
        settle,
        panel: () => app.screen.getByTestId('coordinates'),
        /** Does something to the native map: `touch((map) => map.drag(…))`. */
        touch: (gesture) => app.act(() => gesture(mapLibre.map)),
    }
}
