import {
    Accuracy,
    getCurrentPositionAsync,
    watchPositionAsync,
    type LocationObject,
} from 'expo-location'
import { givesFixes, useLocationState } from '../../stores/location'
import { fixWear, isFresh } from '../../utils/geo/fix'
import { refreshLocationAccess } from './access'
import { toFix } from './toFix'

const OPTIONS = {
    accuracy: Accuracy.Highest,
    timeInterval: 1000,
    // Android's default is to stay silent for 100 m.
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
    // A browser is handed these options as they are.
    enableHighAccuracy: true,
    maximumAge: 0,
}
const CHECK_EVERY_MS = 1000
/** A phone at rest may stop reporting, so ask once a third of a fix's life is gone. */
const ASK_AGAIN_AT_WEAR = 1 / 3
const ASK_AT_MOST_EVERY_MS = 5000

async function receive(location: LocationObject) {
    const fix = await toFix(location, 'foreground')
    const { access, fix: current } = useLocationState.getState()
    if (!fix || !givesFixes(access)) return
    // A single request can answer with a fix that the watch has since overtaken.
    if (current && fix.timestamp <= current.timestamp) return
    useLocationState.setState({
        lastFix: fix,
        fix: isFresh(fix, Date.now()) ? fix : null,
    })
}

/** Forgets a fix that has grown too old to say where the phone is. */
export function expireFix(): void {
    const { fix } = useLocationState.getState()
    if (fix && !isFresh(fix, Date.now()))
        useLocationState.setState({ fix: null })
}

/** Keeps the location store fresh until the returned function is called. */
export function startReceiver(): () => void {
    const onLocation = (location: LocationObject) => void receive(location)
    // If the watch fails, the single requests below still bring fixes, or find out why there are none.
    const watch = watchPositionAsync(OPTIONS, onLocation).catch(() => null)
    let askedAt = Date.now()
    let asking = false

    async function askAgain() {
        askedAt = Date.now()
        if (!givesFixes(await refreshLocationAccess()) || asking) return
        asking = true
        await getCurrentPositionAsync(OPTIONS).then(onLocation, () => undefined)
        asking = false
    }

    const timer = setInterval(() => {
        expireFix()
        const { fix } = useLocationState.getState()
        const wearing = !fix || fixWear(fix, Date.now()) >= ASK_AGAIN_AT_WEAR
        if (wearing && Math.abs(Date.now() - askedAt) >= ASK_AT_MOST_EVERY_MS)
            void askAgain()
    }, CHECK_EVERY_MS)

    return () => {
        clearInterval(timer)
        void watch.then((subscription) => subscription?.remove())
    }
}
