import { Platform } from 'react-native'
import { heldPhone } from '../heldPhone'
import { sensors } from '../phone/sensors'
import { system } from '../phone/system'

const ON_IOS = Platform.OS === 'ios'

const now = (value) => (typeof value === 'function' ? value(Date.now()) : value)
const bootedMs = Date.now()

class Sensor {
    listeners = new Set()
    intervalMs = 100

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

    start() {
        if (!this.hardware.isPresent()) return
        this.hardware.onStart?.()
        const intervalMs =
            this.hardware.fixedIntervalMs ??
            Math.max(this.intervalMs, sensors.fastestIntervalMs)
        sensors.running.set(
            this.hardware.name,
            setInterval(() => this.deliver(), intervalMs),
        )
    }

    stop() {
        clearInterval(sensors.running.get(this.hardware.name))
        sensors.running.delete(this.hardware.name)
    }

    deliver() {
        // Android stops every sensor while the app is off the screen; iOS carries on.
        const paused = !ON_IOS && system.appState === 'background'
        const values = !paused && this.hardware.read()
        if (!values) return
        const timestamp = (Date.now() - bootedMs) / 1000
        for (const listener of this.listeners)
            listener({ ...values, timestamp })
    }
}

/** In g. Lying face up, Android reads z = +1 and iOS z = -1. */
export const Accelerometer = new Sensor({
    name: 'accelerometer',
    isPresent: () => true,
    read() {
        if (!sensors.pose) return null
        const { x, y, z } = heldPhone(now(sensors.pose)).up
        return ON_IOS ? { x: -x, y: -y, z: -z } : { x, y, z }
    },
})

/** In µT, with the same axes on both. */
export const Magnetometer = new Sensor({
    name: 'magnetometer',
    isPresent: () => sensors.hasMagnetometer,
    read: () => sensors.pose && heldPhone(now(sensors.pose)).field,
})

/** In hPa on both. */
export const Barometer = new Sensor({
    name: 'barometer',
    isPresent: () => sensors.hasBarometer,
    fixedIntervalMs: ON_IOS ? 1000 : undefined,
    onStart() {
        if (ON_IOS) sensors.motionWasAsked = true
    },
    read() {
        const pressure = now(sensors.pressure)
        const refused = ON_IOS && !sensors.allowsMotion
        return pressure === null || refused ? null : { pressure }
    },
})
