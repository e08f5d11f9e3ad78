import { Platform } from 'react-native'
import { phonePart } from './world'

/** The world around the sensors. Set its fields, then let time pass. */
export const sensors = phonePart('sensors', () => ({
    hasBarometer: true,
    hasMagnetometer: true,
    /** In hPa, or a function of `Date.now()`. While it is null the barometer is quiet. */
    pressure: null,
    /** What `heldPhone` takes, or a function of `Date.now()`. Null keeps the compass quiet. */
    pose: null,
    /** The user's answer to the Motion prompt that the barometer raises on iOS. */
    allowsMotion: true,
    motionWasAsked: false,
    /** Android 12 and later sample every 200 ms without HIGH_SAMPLING_RATE_SENSORS. */
    fastestIntervalMs: 5,
    /** The timer of each sensor that is switched on, by name. */
    running: new Map(),
}))

/** Android forgets the running sensors; their JavaScript listeners stay, and hear nothing. */
export function destroyActivity() {
    if (Platform.OS !== 'android') return
    sensors.running.forEach(clearInterval)
    sensors.running.clear()
}
