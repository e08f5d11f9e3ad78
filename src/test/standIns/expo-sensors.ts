import { Platform } from 'react-native'

import { heldPhone } from '../heldPhone'

const ON_IOS = Platform.OS === 'ios'

const freshPhone = () => ({
    hasBarometer: true,
    hasMagnetometer: true,
    /** In hPa, or a function of `Date.now()`. While it is null the barometer is quiet. */
    pressure: null,
    /** What `heldPhone` takes, or a function of `Date.now()`. Null keeps the compass quiet. */
    pose: null,
    /** Android delivers nothing while the app is off the screen; iOS carries on. */
    screenOn: true,
    /** The user's answer to the Motion prompt that the barometer raises on iOS. */
    allowsMotion: true,
    motionPrompts: 0,
    /** Android 12 and later sample every 200 ms without HIGH_SAMPLING_RATE_SENSORS. */
    fastestIntervalMs: 5,
})

/** The world around the sensors. Set its fields, then let jest's timers run. */
export const sensors = {
    ...freshPhone(),

    /** Android forgets the running sensors; their JavaScript listeners stay, and hear nothing. */
    destroyActivity() {
        if (!ON_IOS) for (const sensor of ALL) sensor.stop()
    },

    reset() {
        for (const sensor of ALL) sensor.removeAllListeners()
        Object.assign(sensors, freshPhone())
    },
}

const now = (value) => (typeof value === 'function' ? value(Date.now()) : value)
const bootedMs = Date.now()

class Sensor {
    listeners = new Set()
    intervalMs = 100
    timer = undefined

    constructor(hardware) {
        this.hardware = hardware
    }

    async isAvailableAsync() {
        return this.hardware.isPresent()
    }

    // None of these three modules has a native permission call, so JavaScript says yes.
    async getPermissionsAsync() {
        return {
            granted: true,
            status: 'granted',
            canAskAgain: true,
            expires: 'never',
        }
    }

    requestPermissionsAsync() {
        return this.getPermissionsAsync()
    }

    setUpdateInterval(intervalMs) {
        this.intervalMs = intervalMs
    }

    /** Like the real one, it starts the hardware only for the first listener. */
    addListener(listener) {
        this.listeners.add(listener)
        if (this.listeners.size === 1) this.start()
        return {
            remove: () => {
                this.listeners.delete(listener)
                if (this.listeners.size === 0) this.stop()
            },
        }
    }

    getListenerCount() {
        return this.listeners.size
    }

    removeAllListeners() {
        this.listeners.clear()
        this.stop()
    }

    start() {
        if (!this.hardware.isPresent()) return
        this.hardware.onStart?.()
        const intervalMs =
            this.hardware.fixedIntervalMs ??
            Math.max(this.intervalMs, sensors.fastestIntervalMs)
        this.timer = setInterval(() => this.deliver(), intervalMs)
    }

    stop() {
        clearInterval(this.timer)
    }

    deliver() {
        const values = (ON_IOS || sensors.screenOn) && this.hardware.read()
        if (!values) return
        const timestamp = (Date.now() - bootedMs) / 1000
        for (const listener of this.listeners)
            listener({ ...values, timestamp })
    }
}

/** In g. Lying face up, Android reads z = +1 and iOS z = -1. */
export const Accelerometer = new Sensor({
    isPresent: () => true,
    read() {
        if (!sensors.pose) return null
        const { x, y, z } = heldPhone(now(sensors.pose)).up
        return ON_IOS ? { x: -x, y: -y, z: -z } : { x, y, z }
    },
})

/** In µT, with the same axes on both. */
export const Magnetometer = new Sensor({
    isPresent: () => sensors.hasMagnetometer,
    read: () => sensors.pose && heldPhone(now(sensors.pose)).field,
})

/** In hPa on both. */
export const Barometer = new Sensor({
    isPresent: () => sensors.hasBarometer,
    fixedIntervalMs: ON_IOS ? 1000 : undefined,
    onStart() {
        if (ON_IOS) sensors.motionPrompts = 1
    },
    read() {
        const pressure = now(sensors.pressure)
        const refused = ON_IOS && !sensors.allowsMotion
        return pressure === null || refused ? null : { pressure }
    },
})

const ALL = [Accelerometer, Magnetometer, Barometer]
