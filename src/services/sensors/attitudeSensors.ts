import { Accelerometer, Magnetometer } from 'expo-sensors'
import { Platform } from 'react-native'

import type { AttitudeReading } from '../../utils/heading/attitude'
import { length, scale, type Vector } from '../../utils/heading/vector'

/** Android 12 and later give 200 ms unless the app holds HIGH_SAMPLING_RATE_SENSORS. */
const INTERVAL_MS = 50

/** At rest Android's accelerometer points up and that of iOS down. */
const UP_SIGN = Platform.OS === 'ios' ? -1 : 1

export function hasCompassSensor(): Promise<boolean> {
    return Magnetometer.isAvailableAsync()
}

/** Reports at each reading of the magnetometer. Neither sensor needs a permission. */
export function listenToAttitude(
    listener: (reading: AttitudeReading) => void,
): () => void {
    let up: Vector | undefined
    Accelerometer.setUpdateInterval(INTERVAL_MS)
    Magnetometer.setUpdateInterval(INTERVAL_MS)
    const accelerometer = Accelerometer.addListener((acceleration) => {
        up = scale(acceleration, UP_SIGN)
    })
    const magnetometer = Magnetometer.addListener((field) => {
        if (up) listener({ up, field, strengthUT: length(field) })
    })
    return () => {
        accelerometer.remove()
        magnetometer.remove()
    }
}
