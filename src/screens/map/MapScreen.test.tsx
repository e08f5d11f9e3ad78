import { storeSettings } from '../../test/app'
import { openMap } from '../../test/openMap'
import { gps } from '../../test/phone/gps'
import { mapLibre } from '../../test/phone/map'
import { setOnline, system } from '../../test/phone/system'
import { clipboard } from '../../test/standIns/expo-clipboard'

const STYLE_URL = 'https://tiles.example/style.json'
const SEATTLE = { lat: 47.6, lon: -122.3 }
const RAINIER = { lat: 46.8523, lon: -121.7603 }

beforeEach(() => {
    gps.at = SEATTLE
})
afterEach(() => {
    delete process.env.EXPO_PUBLIC_MAP_STYLE_URL
})

describe('coordinates', () => {
    it('check 2: Coordinate formats', async () => {
        storeSettings({ coordFormat: 'MGRS' })
        const app = await openMap()
        expect(app.panel()).toHaveTextContent(
            /MGRS10TET5261972080UTM10T 552619E 5272080N/,
        )
        await app.go('/')
        await app.wait(1000)
        expect(app.screen.getByText('10TET5261972080')).toBeVisible()
    })

    it('opens on the user with the names of towns, and copies what the panel shows', async () => {
        const app = await openMap()
        expect(mapLibre.map.camera).toEqual({ center: [-122.3, 47.6], zoom: 8 })
        expect(app.screen.getByText('Seattle')).toBeVisible()
        expect(mapLibre.requestedStyles).toEqual([])

        await app.press('Copy coordinates')
        expect(clipboard.text).toBe(
            '47.600000°N 122.300000°W\n10T 552619E 5272080N\n10TET5261972080',
        )
        expect(app.screen.getByText('Coordinates copied')).toBeOnTheScreen()
    })

    it('follows the user until the map is dragged, and again on request', async () => {
        const app = await openMap()
        const sentAtStart = mapLibre.sentLength
        gps.at = { lat: 47.61, lon: -122.3 }
        await app.wait(2000)
        await app.settle()
        expect(mapLibre.map.camera.center).toEqual([-122.3, 47.61])

        await app.touch((map) => map.drag(RAINIER))
        await app.wait(3000)
        expect(mapLibre.map.camera.center).toEqual([RAINIER.lon, RAINIER.lat])
        expect(app.panel()).toHaveTextContent(/46.852300°N 121.760300°W/)

        await app.press('Centre on my position')
        expect(mapLibre.map.camera.center).toEqual([-122.3, 47.61])
        expect(app.panel()).toHaveTextContent(/47.610000°N/)
        // The basemap is over a million characters: it must not be sent again.
        expect(mapLibre.sentLength - sentAtStart).toBeLessThan(10_000)
    })

    it('waits for a first fix, and then goes there', async () => {
        gps.at = null
        const app = await openMap()
        expect(app.screen.getByText('No location fix')).toBeVisible()
        gps.at = SEATTLE
        await app.wait(2000)
        await app.settle()
        expect(mapLibre.map.camera).toEqual({ center: [-122.3, 47.6], zoom: 8 })
    })

    it('works with location refused, past 180° and beyond the grids', async () => {
        gps.permission = 'refused'
        const app = await openMap()
        await app.touch((map) => map.drag({ lat: 84.5, lon: 190 }))
        expect(app.panel()).toHaveTextContent(/84.500000°N 170.000000°W/)
        expect(app.screen.getAllByText('UTM/MGRS not defined')).toHaveLength(2)
    })
})

describe('search', () => {
    it('says what is wrong with a query, and moves the map to a result', async () => {
        const app = await openMap()
        const search = async (text) => {
            await app.type('Search for a town', text)
            await app.wait()
        }
        await search(' tr  ')
        expect(
            app.screen.getByText('Type at least 3 characters.'),
        ).toBeVisible()
        await search('xqzv')
        expect(app.screen.getByText('No place found')).toBeVisible()
        await search(' TROMSO ')
        expect(app.screen.getByText('Troms, Norway')).toBeVisible()

        await app.press(/Tromsø/)
        await app.wait(3000)
        expect(mapLibre.map.camera.center[1]).toBeCloseTo(69.65, 1)
        expect(app.panel()).toHaveTextContent(/69\.6\d+°N 18\.9\d+°E/)
    })

    it('names places in German', async () => {
        system.languages = ['de']
        const app = await openMap()
        await app.type('Ort suchen', 'munich')
        await app.wait()
        expect(
            app.screen.getByRole('button', {
                name: /München.*Bayern, Deutschland/,
            }),
        ).toBeVisible()
    })
})

describe('the basemap', () => {
    const showsBundled = () => mapLibre.sources.has('outdoor-basemap')

    it('shows the configured style, and offline the bundled one with the GPS position', async () => {
        process.env.EXPO_PUBLIC_MAP_STYLE_URL = STYLE_URL
        mapLibre.servedStyles = [STYLE_URL]
        const app = await openMap()
        expect(mapLibre.map.props).toMatchObject({
            mapStyle: STYLE_URL,
            attribution: true,
        })
        expect(showsBundled()).toBe(false)
        await app.touch((map) => map.drag(RAINIER))

        await app.act(() => setOnline(false))
        await app.settle()
        expect(app.screen.getByText('Map unavailable offline')).toBeVisible()
        expect(app.panel()).toHaveTextContent(/Your GPS position.*47.600000°N/)
        expect(showsBundled()).toBe(true)
        expect(mapLibre.map.camera).toEqual({
            center: [RAINIER.lon, RAINIER.lat],
            zoom: expect.closeTo(8, 0),
        })

        await app.act(() => setOnline(true))
        expect(app.screen.queryByText('Map unavailable offline')).toBeNull()
        expect(mapLibre.map.props.mapStyle).toBe(STYLE_URL)
    })

    it('falls back when the style does not load, and tries again once the network is back', async () => {
        process.env.EXPO_PUBLIC_MAP_STYLE_URL = STYLE_URL
        const app = await openMap()
        expect(showsBundled()).toBe(true)
        expect(app.screen.getByText('Seattle')).toBeVisible()

        mapLibre.servedStyles = [STYLE_URL]
        await app.act(() => setOnline(false))
        await app.act(() => setOnline(true))
        await app.settle()
        expect(showsBundled()).toBe(false)
    })

    it('never asks for a style without HTTPS', async () => {
        process.env.EXPO_PUBLIC_MAP_STYLE_URL = STYLE_URL.replace(
            'https',
            'http',
        )
        const warn = jest.spyOn(console, 'warn').mockImplementation()
        await openMap()
        expect(mapLibre.requestedStyles).toEqual([])
        expect(warn).toHaveBeenCalledWith(
            expect.stringContaining('must be an https://'),
        )
        warn.mockRestore()
    })

    it('shows the offline notice without a style URL too', async () => {
        system.online = false
        const app = await openMap()
        expect(app.screen.getByText('Map unavailable offline')).toBeVisible()
        expect(app.panel()).toHaveTextContent(/47.600000°N 122.300000°W/)
    })

    it('loses only the map area without the native module', async () => {
        mapLibre.installed = false
        const app = await openMap()
        expect(
            app.screen.getByText('The map cannot be shown here.'),
        ).toBeVisible()
        expect(app.panel()).toHaveTextContent(/47.600000°N/)
        await app.press('Drop a pin at the crosshair')
        expect(app.screen.getByText('Save place')).toBeVisible()
    })
})
