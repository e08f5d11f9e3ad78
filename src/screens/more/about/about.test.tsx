import { launchApp, startProcess } from '../../../test/app'
import { rowValue } from '../../../test/phone/disk'
import { system } from '../../../test/phone/system'

it('credits the data, shows a package’s own licence, and says what leaves the phone', async () => {
    const { screen, press, go } = await launchApp('/licences')
    expect(
        screen.getByRole('link', { name: /^GeoNames.*CC BY 4.0/ }),
    ).toBeVisible()
    await press('@babel/runtime')
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen()
    await press('Close')
    await go('/privacy')
    expect(screen.getByText(/goes to api.open-meteo.com/)).toBeVisible()
})

it('offers a way back from a screen that throws, and logs the error for sharing', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined)
    jest.doMock('./PrivacyScreen', () => ({
        PrivacyScreen: () => {
            throw new Error('Out of rope')
        },
    }))
    const { screen, press } = await launchApp('/more')
    await press('Privacy')
    jest.dontMock('./PrivacyScreen')
    expect(screen.getByText('Something went wrong')).toBeVisible()
    await press('Back')
    await press('Crash log')
    await press('Share')
    expect(system.shared[0].bytes.toString()).toMatch(
        /install [\da-f-]{36}\n\n2027-.*\nError: Out of rope/,
    )

    await press('Delete')
    await press('Delete')
    expect(screen.getByText('No crashes recorded')).toBeVisible()
})

it('writes an uncaught error down before the system ends the app, and keeps only the last twenty', async () => {
    const loggedWhenEnded = []
    globalThis.ErrorUtils.setGlobalHandler(() =>
        loggedWhenEnded.push(rowValue('crashLog').crashes[0].text),
    )
    startProcess()
    for (let n = 1; n <= 25; n++) {
        globalThis.ErrorUtils.getGlobalHandler()(
            `${n} ${'x'.repeat(9000)}`,
            true,
        )
        await jest.advanceTimersByTimeAsync(1)
    }
    expect(loggedWhenEnded.map((text) => parseInt(text))).toEqual(
        Array.from({ length: 25 }, (_, i) => i + 1),
    )
    expect(rowValue('crashLog').crashes.map(({ text }) => text.length)).toEqual(
        Array(20).fill(4000),
    )
})
