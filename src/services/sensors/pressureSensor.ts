import { Barometer } from 'expo-sensors'

/** Android only: iOS reports about once a second, whatever is asked. */
const INTERVAL_MS = 500

export function hasPressureSensor(): Promise<boolean> {
    return Barometer.isAvailableAsync()
}

/** On iOS the first call raises the Motion prompt; if that is refused, nothing ever comes. */
export function listenToPressure(listener: (hPa: number) => void): () => void {
    Barometer.setUpdateInterval(INTERVAL_MS)
    const subscription = Barometer.addListener(({ pressure }) => {
        listener(pressure)
    })
    return () => {
        subscription.remove()
    }
}
