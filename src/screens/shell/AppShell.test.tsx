import { launchApp } from '../../test/app'
import { gps } from '../../test/phone/gps'
import { setAppState, system } from '../../test/phone/system'

it('explains why it needs location before it asks, once', async () => {
    gps.permission = 'unasked'
    const { screen, press } = await launchApp('/more', { firstLaunch: true })
    expect(
        screen.getByText('The app needs your location for three things.'),
    ).toBeVisible()
    expect(gps.permission).toBe('unasked')
    await press('Continue')
    expect(gps.permission).toBe('precise')
    expect(screen.queryByText('Grant')).toBeNull()

    const again = await launchApp('/more', { firstLaunch: true })
    expect(again.screen.queryByText('Continue')).toBeNull()
    expect(again.screen.getByText('Settings')).toBeVisible()
})

it('leads from a refusal to the system settings, and drops the banner on return', async () => {
    gps.permission = 'refused'
    const { screen, press, act } = await launchApp('/more')
    await press('Grant')
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(
        1,
    )
    await act(() => setAppState('background'))
    gps.permission = 'precise'
    await act(() => setAppState('active'))
    expect(screen.queryByText('Grant')).toBeNull()
})

it.each([
    [{ permission: 'approximate' }, 'Only approximate location is allowed.'],
    [{ switchedOn: false }, 'Location is switched off on this phone.'],
])('tells %j from a refusal', async (state, text) => {
    Object.assign(gps, state)
    const { screen } = await launchApp('/more')
    expect(screen.getByText(text)).toBeVisible()
})

it('speaks the first of the phone’s languages that it knows', async () => {
    system.languages = ['fr', 'de', 'en']
    const { screen } = await launchApp('/more')
    expect(screen.getByText('Einstellungen')).toBeVisible()
})
