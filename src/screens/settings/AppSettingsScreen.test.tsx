import { launchApp } from '../../test/app'
import { faults } from '../../test/phone/faults'

it('check 11: Theme', async () => {
    const { press } = await launchApp('/settings')
    await press('Theme')
    await press('Dark')

    const { screen } = await launchApp('/settings')
    expect(screen.getByText('Dark')).toHaveStyle({ color: '#AAB8C4' })
})

it('says when a setting could not be saved, and shows what is really stored', async () => {
    const { screen, press } = await launchApp('/settings')
    faults.when = () => true
    await press('Address')
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen()
    expect(screen.getByRole('switch', { name: 'Address' })).toBeChecked()
})
