import { Platform } from 'react-native'

import { gps, reportedLocation } from '../phone/gps'
import { phonePart, processGuard } from '../phone/world'

const alive = processGuard()

export const scheduler = phonePart('scheduler', () => ({
    /** False in a browser and in Expo Go on Android. */
    isAvailable: true,
    /** A busy system holds fixes back, and delivers this many at once. */
    batchSize: 1,
    /** Some phones deliver everything twice. */
    repeats: false,
}))

let deliver = () => undefined
let timer

function deliverEachSecond() {
    clearInterval(timer)
    timer = setInterval(() => deliver(), 1000)
}

export async function isAvailableAsync() {
    // Rendering the router installs new fake timers, which drops the one set at start-up.
    deliverEachSecond()
    return scheduler.isAvailable
}

/** Started tasks outlive the process; the next one that defines them gets their fixes. */
export function defineTask(taskName, execute) {
    let held = []
    const run = (data, error = null) =>
        execute({ data, error, executionInfo: { taskName } })
    deliver = () => {
        if (!alive() || !gps.tasks.has(taskName)) return
        const location = reportedLocation('task')
        if (!location) {
            if (Platform.OS === 'ios')
                run(null, { code: 0, message: 'kCLErrorLocationUnknown' })
            return
        }
        held.push(location)
        if (held.length < scheduler.batchSize) return
        run({ locations: held })
        if (scheduler.repeats) run({ locations: held })
        held = []
    }
    deliverEachSecond()
}
