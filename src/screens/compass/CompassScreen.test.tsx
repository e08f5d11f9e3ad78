import { launchApp, storeSettings } from '../../test/app'
import { SEATTLE } from '../../test/heldPhone'
import { gps } from '../../test/phone/gps'
import { sensors } from '../../test/phone/sensors'

async function openCompass() {
    const app = await launchApp('/')
    await app.wait(1000)
    return { ...app, heading: () => app.screen.getByTestId('heading') }
}

beforeEach(() => {
    gps.at = SEATTLE
    sensors.pose = { heading: 350, pitch: 25, roll: -20 }
})

it('check 1: North reference', async () => {
    const { screen, press, heading } = await openCompass()
    expect(heading()).toHaveTextContent('N350°Magnetic')
    expect(screen.getByText('Declination 14.8° E')).toBeOnTheScreen()

    await press('True')
    expect(heading()).toHaveTextContent('N5°True')
})

it('check 12: Location refused', async () => {
    Object.assign(gps, { permission: 'unasked', answer: 'refused' })
    storeSettings({ northRef: 'TRUE' })
    const { screen, press, wait } = await launchApp('/', { firstLaunch: true })
    await press('Continue')
    await wait(1000)

    expect(screen.getByTestId('heading')).toHaveTextContent('N350°Magnetic')
    expect(screen.getByText('Location needed for true north')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'True' })).toBeDisabled()
    for (const tab of screen.getAllByRole(/tab|button/, {
        name: /^(Compass|Map|Camera|Weather|More)$/,
    })) {
        await press(tab.props.accessibilityLabel)
        expect(
            screen.getByText('Location is not allowed for this app.'),
        ).toBeOnTheScreen()
    }
})

it('starts from the default north, and follows a change of it', async () => {
    storeSettings({ northRef: 'TRUE' })
    const { act, heading } = await openCompass()
    expect(heading()).toHaveTextContent('N5°True')

    await act(() =>
        require('../../stores/settings').changeSettings({
            northRef: 'MAGNETIC',
        }),
    )
    expect(heading()).toHaveTextContent('N350°Magnetic')
})

it('never reads 360°', async () => {
    sensors.pose = { heading: 359.7 }
    const { heading } = await openCompass()
    expect(heading()).toHaveTextContent('N0°Magnetic')
})

it('turns the dial the short way through north, without rendering it again', async () => {
    const { screen, wait } = await openCompass()
    const timing = jest.spyOn(require('react-native').Animated, 'timing')
    const propsBefore = screen.getByTestId('dial', {
        includeHiddenElements: true,
    }).children[0].props

    sensors.pose = { heading: 10 }
    await wait(900)
    const targets = timing.mock.calls.map(([, { toValue }]) => toValue)
    expect(Math.min(...targets)).toBeGreaterThan(-10)
    expect(Math.max(...targets)).toBeCloseTo(10)
    expect(
        screen.getByTestId('dial', { includeHiddenElements: true }).children[0]
            .props,
    ).toBe(propsBefore)
})

it('stops the sensors when the tab is left', async () => {
    const { go } = await openCompass()
    expect(sensors.running.size).toBe(2)
    await go('/settings')
    expect(sensors.running.size).toBe(0)
})

it('says so without a magnetometer, and still shows the position', async () => {
    sensors.hasMagnetometer = false
    storeSettings({ coordFormat: 'MGRS' })
    const { screen } = await openCompass()
    expect(screen.getByText('Compass sensor not available')).toBeOnTheScreen()
    expect(screen.queryByTestId('heading')).toBeNull()
    expect(screen.getByText('10TET5261972080')).toBeOnTheScreen()
    expect(screen.getByText('Accuracy ±5 m')).toBeOnTheScreen()
})

it.each([
    ['jump about', (now) => ({ heading: Math.floor(now / 50) % 2 ? 30 : -30 })],
    ['are too strong', { field: [60, 20, -60] }],
])('asks for a figure-eight while the readings %s', async (_, pose) => {
    const { screen, wait } = await openCompass()
    expect(screen.queryByText(/figure-eight/)).toBeNull()

    sensors.pose = pose
    await wait(2500)
    expect(screen.getByText(/figure-eight/)).toBeOnTheScreen()

    sensors.pose = { heading: 0 }
    await wait(6000)
    expect(screen.queryByText(/figure-eight/)).toBeNull()
})

it('flags a rough position, and one that is no longer current', async () => {
    gps.at = { ...SEATTLE, accuracyM: 65 }
    sensors.pose = null
    const { screen, wait } = await openCompass()
    expect(screen.getByText('Low accuracy ±65 m')).toBeOnTheScreen()

    gps.at = null
    await wait(40_000)
    expect(screen.getByText(/^Last known, 2027-01-0/)).toBeOnTheScreen()
    expect(screen.getByText('Declination 14.8° E')).toBeOnTheScreen()
})

it('marks the declination as out of date in 2030', async () => {
    const { screen, wait } = await openCompass()
    jest.setSystemTime(new Date('2030-06-01'))
    await wait(2000)
    expect(screen.getByText(/^Declination 14\.\d° E/)).toBeOnTheScreen()
    expect(screen.getByText(/model is out of date/)).toBeOnTheScreen()
})
