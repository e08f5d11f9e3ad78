import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { t } from 'i18next'
import { AppState } from 'react-native'

import { useTracking } from '../../stores/altitude'
import { formatsFor } from '../../stores/formats'
import { givesFixes, useLocationState } from '../../stores/location'
import { showNotice } from '../../stores/notices'
import { storedSettings } from '../../stores/settings'
import { askForLocation, refreshLocationAccess } from '../location/access'
import { holdLocation } from '../location/location'
import { askToNotify, startBackgroundLocation } from './backgroundLocation'
import { recordFixes, startRecording } from './recorder'

const AWAKE_TAG = 'altitude-tracking'

/** A browser or a battery saver may refuse; the screen then times out as usual. */
function setAwake(isAwake: boolean) {
    const change = isAwake ? activateKeepAwakeAsync : deactivateKeepAwake
    change(AWAKE_TAG).catch(() => undefined)
}

const wantsScreen = (state = useTracking.getState()) =>
    state.keepScreenOn || state.isForegroundOnly

function keepScreenAsWanted(): () => void {
    if (wantsScreen()) setAwake(true)
    const unsubscribe = useTracking.subscribe((now, before) => {
        if (wantsScreen(now) !== wantsScreen(before)) setAwake(wantsScreen(now))
    })
    // A browser drops the lock when the page is hidden.
    const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active' && wantsScreen()) setAwake(true)
    })
    return () => {
        unsubscribe()
        appState.remove()
        setAwake(false)
    }
}

function followForegroundFixes(): (() => void)[] {
    const unsubscribe = useLocationState.subscribe(({ fix }, before) => {
        if (fix && fix !== before.fix) void recordFixes([fix])
    })
    return [unsubscribe, holdLocation()]
}

interface Conditions {
    /** False where there is no barometer, or it stays silent. */
    readonly hasPressure: boolean
    readonly seaLevelHpa: number | null
}

/** What the Start button does. Where it cannot start, or only with the screen on, it says so. */
export async function startTracking({
    hasPressure,
    seaLevelHpa,
}: Conditions): Promise<void> {
    if ((await refreshLocationAccess()) === 'unasked') await askForLocation()
    const { access } = useLocationState.getState()
    // An approximate position comes from the network, and has no usable height.
    if (!hasPressure && access !== 'precise') {
        showNotice(t('altitude.noSource'))
        return
    }
    if (givesFixes(access)) await askToNotify()

    const when = formatsFor(storedSettings.get()).dateTime(Date.now())
    await startRecording(
        { name: t('altitude.defaultName', { when }), seaLevelHpa },
        async () => {
            const isForegroundOnly = !(
                givesFixes(access) && (await startBackgroundLocation())
            )
            useTracking.setState({ isForegroundOnly })
            if (isForegroundOnly) showNotice(t('altitude.foregroundOnly'))
            return [
                keepScreenAsWanted(),
                ...(isForegroundOnly ? followForegroundFixes() : []),
            ]
        },
    )
}
