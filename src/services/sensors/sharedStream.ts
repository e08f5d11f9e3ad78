import { AppState, type EventSubscription } from 'react-native'

type Stop = () => void
/** Starts calling the listener, and returns the way to stop. */
export type Stream<Value> = (listener: (value: Value) => void) => Stop

interface SharingOptions {
    /** iOS keeps sensors running for as long as a tracking session keeps the app alive. */
    readonly wantedInBackground: boolean
}

/** Shares one sensor among any number of listeners; it runs only while there are some. */
export function shareStream<Value>(
    source: Stream<Value>,
    { wantedInBackground }: SharingOptions,
): Stream<Value> {
    const subscribers = new Set<{ listener: (value: Value) => void }>()
    let stopSource: Stop | undefined
    let appState: EventSubscription | undefined

    function stop() {
        stopSource?.()
        stopSource = undefined
    }

    function restart() {
        stop()
        stopSource = source((value) => {
            for (const { listener } of subscribers) listener(value)
        })
    }

    return (listener) => {
        const subscriber = { listener }
        subscribers.add(subscriber)
        if (subscribers.size === 1) {
            restart()
            appState = AppState.addEventListener('change', (state) => {
                // When Android destroys the activity, expo-sensors drops its sensors for
                // good, although JavaScript lives on under a foreground service.
                if (state === 'active') restart()
                if (state === 'background' && !wantedInBackground) stop()
            })
        }
        return () => {
            if (!subscribers.delete(subscriber) || subscribers.size > 0) return
            appState?.remove()
            stop()
        }
    }
}
