import { useFocusEffect } from 'expo-router'
import { AppState } from 'react-native'
import { givesFixes, useLocationState } from '../../stores/location'
import type { Fix } from '../../utils/geo/fix'
import { expireFix, startReceiver } from './receiver'

let holders = 0
let stopReceiver: (() => void) | null = null

/** The receiver runs while something needs it, the app is visible and location is allowed. */
function switchReceiver() {
    const wanted =
        holders > 0 &&
        AppState.currentState !== 'background' &&
        givesFixes(useLocationState.getState().access)
    if (wanted && !stopReceiver) {
        stopReceiver = startReceiver()
        expireFix()
    } else if (!wanted && stopReceiver) {
        stopReceiver()
        stopReceiver = null
    }
}

useLocationState.subscribe(switchReceiver)
AppState.addEventListener('change', switchReceiver)

/** Keeps fixes coming into the location store until the returned function is called. */
export function holdLocation(): () => void {
    holders += 1
    switchReceiver()
    return () => {
        holders -= 1
        // Late, so that a change of tab hands the receiver over and does not restart it.
        setTimeout(switchReceiver)
    }
}

/** The location store, kept fresh while the calling screen is in front. */
export function useLocation() {
    useFocusEffect(holdLocation)
    return useLocationState()
}

/** Where the phone is at this very instant, or null if it cannot say. */
export function fixNow(): Fix | null {
    expireFix()
    return useLocationState.getState().fix
}
