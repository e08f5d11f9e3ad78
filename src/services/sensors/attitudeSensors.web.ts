import {
    type AttitudeReading,
    attitudeFromEuler,
    inScreenAxes,
} from '../../utils/heading/attitude'

const INTERVAL_MS = 50
// The plain "deviceorientation" event counts from wherever the device first pointed.
const EVENT = 'deviceorientationabsolute'

/** A browser may know the event and have no sensor; it then never reports an angle. */
export function hasCompassSensor(): Promise<boolean> {
    return Promise.resolve(`on${EVENT}` in window)
}

/** A browser reports only changes, so its last report is read at a phone's steady rate. */
export function listenToAttitude(
    listener: (reading: AttitudeReading) => void,
): () => void {
    let reading: AttitudeReading | null = null
    const remember = ({ alpha, beta, gamma }: DeviceOrientationEvent) => {
        reading =
            alpha === null
                ? null
                : {
                      ...inScreenAxes(
                          attitudeFromEuler(alpha, beta ?? 0, gamma ?? 0),
                          screen.orientation.angle,
                      ),
                      strengthUT: null,
                  }
    }
    window.addEventListener(EVENT, remember)
    const timer = setInterval(() => {
        if (reading) listener(reading)
    }, INTERVAL_MS)
    return () => {
        window.removeEventListener(EVENT, remember)
        clearInterval(timer)
    }
}
