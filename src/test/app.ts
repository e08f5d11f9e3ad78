import { disk, putRow, rowValue } from './phone/disk'
import { killProcess } from './phone/world'

/** Kills the app if it runs, and starts a new process with no screen. `require` its modules afterwards. */
export function startProcess() {
    killProcess()
    globalThis.appWasStarted = true
    jest.resetModules()
    // Loading the library starts the fake clock anew, so that is over before the app starts.
    const now = Date.now()
    require('@testing-library/react-native')
    jest.setSystemTime(now)
    require('../services/boot')
}

/** Stores settings as an earlier run of the app would have. */
export function storeSettings(settings) {
    putRow('settings', {
        ...(disk.rows.has('settings') && rowValue('settings')),
        ...settings,
    })
}

/** Opens the whole app as a user does, past the welcome unless this is the first launch. */
export async function launchApp(url = '/', { firstLaunch = false } = {}) {
    if (!firstLaunch) storeSettings({ welcomed: true })
    startProcess()
    const { renderRouter } = require('expo-router/testing-library')
    const library = require('@testing-library/react-native')
    globalThis.IS_REACT_ACT_ENVIRONMENT = true

    /** Lets time pass on the phone. */
    const wait = (ms = 0) =>
        library.act(() => jest.advanceTimersByTimeAsync(ms))
    /** Changes something outside the app, and lets the app react. */
    const act = async (change) => {
        await library.act(async () => change())
        await wait(50)
    }

    await renderRouter('./src/app', { initialUrl: url })
    await wait(50)
    await wait(50)
    const { screen, fireEvent, within } = library
    return {
        screen,
        fireEvent,
        within,
        wait,
        act,
        go: (href) => act(() => require('expo-router').router.navigate(href)),
        /** Presses the control with that name, or else that text. */
        press: async (name) => {
            const control = screen
                .queryAllByRole(/button|tab|radio|switch|checkbox/, { name })
                .at(-1)
            await fireEvent.press(control ?? screen.getByText(name))
            await wait(50)
        },
        type: (label, text) =>
            fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text),
    }
}
