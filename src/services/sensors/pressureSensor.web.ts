// No browser offers a barometer.

export function hasPressureSensor(): Promise<boolean> {
    return Promise.resolve(false)
}

export function listenToPressure(): () => void {
    return () => undefined
}
