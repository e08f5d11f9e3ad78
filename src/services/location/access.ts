import {
    getForegroundPermissionsAsync,
    hasServicesEnabledAsync,
    PermissionStatus,
    requestForegroundPermissionsAsync,
} from 'expo-location'
import { AppState } from 'react-native'
import {
    givesFixes,
    useLocationState,
    type LocationAccess,
} from '../../stores/location'
import { openAppSettings, openLocationSwitch } from '../systemSettings'

async function readAccess(): Promise<LocationAccess> {
    // First, since iOS reports the permission as denied while the switch is off.
    if (!(await hasServicesEnabledAsync())) return 'off'
    const { status, android, ios } = await getForegroundPermissionsAsync()
    if (status === PermissionStatus.UNDETERMINED) return 'unasked'
    if (android?.accuracy === 'coarse') return 'approximate'
    if (status === PermissionStatus.DENIED) return 'refused'
    return ios?.accuracy === 'reduced' ? 'approximate' : 'precise'
}

/** Asks the system what the app may have now. It shows no prompt. */
export async function refreshLocationAccess(): Promise<LocationAccess> {
    const access = await readAccess().catch(() => 'refused' as const)
    useLocationState.setState(
        givesFixes(access) ? { access } : { access, fix: null, lastFix: null },
    )
    return access
}

/** Reads the access now, and again whenever the user comes back, perhaps from the system settings. */
export function followLocationAccess(): void {
    void refreshLocationAccess()
    AppState.addEventListener('change', (state) => {
        if (state === 'active') void refreshLocationAccess()
    })
}

/** Shows the system's prompt, if the system still offers it. */
export async function askForLocation(): Promise<void> {
    await requestForegroundPermissionsAsync().catch(() => undefined)
    await refreshLocationAccess()
}

/** Takes the user to whatever stands between the app and a precise position. */
export function mendLocationAccess(): void {
    const { access } = useLocationState.getState()
    if (access === 'unasked') void askForLocation()
    else if (access === 'off') openLocationSwitch()
    else openAppSettings()
}
