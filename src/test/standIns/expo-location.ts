import { Platform } from 'react-native'
import { gps, reportedLocation } from '../phone/gps'
import { system } from '../phone/system'
import { processGuard } from '../phone/world'

const alive = processGuard()
const ios = Platform.OS === 'ios'

export const Accuracy = {
    Lowest: 1,
    Low: 2,
    Balanced: 3,
    High: 4,
    Highest: 5,
    BestForNavigation: 6,
}
export const ActivityType = {
    Other: 1,
    AutomotiveNavigation: 2,
    Fitness: 3,
    OtherNavigation: 4,
    Airborne: 5,
}
export const PermissionStatus = {
    GRANTED: 'granted',
    UNDETERMINED: 'undetermined',
    DENIED: 'denied',
}

const ANSWERS = {
    unasked: { status: 'undetermined', android: 'none', ios: 'full' },
    refused: { status: 'denied', android: 'none', ios: 'full' },
    approximate: { status: 'granted', android: 'coarse', ios: 'reduced' },
    precise: { status: 'granted', android: 'fine', ios: 'full' },
}

export const hasServicesEnabledAsync = async () => gps.switchedOn

export async function getForegroundPermissionsAsync() {
    const answer = ANSWERS[ios && !gps.switchedOn ? 'refused' : gps.permission]
    return {
        status: answer.status,
        granted: answer.status === 'granted',
        [Platform.OS]: { accuracy: answer[Platform.OS] },
    }
}

export function requestForegroundPermissionsAsync() {
    if (gps.permission === 'unasked') gps.permission = gps.answer
    return getForegroundPermissionsAsync()
}

async function requirePermission() {
    if (!(await getForegroundPermissionsAsync()).granted)
        throw new Error('Not authorized to use location services')
}

export async function getCurrentPositionAsync() {
    await requirePermission()
    const location = reportedLocation('foreground')
    if (!location) throw new Error('Current location is unavailable')
    return location
}

export async function watchPositionAsync(options, callback) {
    await requirePermission()
    // Android keeps to its default filter of 100 m, so a phone at rest reports once.
    const filtered = !ios && options.distanceInterval !== 0
    let reports = 0
    const report = () => {
        const location = reportedLocation('foreground')
        const silent =
            gps.watchIsSilent ||
            system.appState === 'background' ||
            (filtered && reports > 0)
        if (!location || silent || !alive()) return
        reports += 1
        callback(location)
    }
    const timer = setInterval(report, ios ? 1000 : options.timeInterval)
    setTimeout(report)
    gps.watches.add(timer)
    return {
        remove: () => {
            clearInterval(timer)
            gps.watches.delete(timer)
        },
    }
}

export async function startLocationUpdatesAsync(name, options) {
    await requirePermission()
    if (ios && !gps.switchedOn)
        throw new Error('Location services are disabled')
    if (!ios && !options.foregroundService)
        throw new Error('Not authorized to use background location services')
    if (!ios && system.appState === 'background')
        throw new Error('A foreground service cannot start in the background')
    gps.tasks.set(name, options)
}

export async function stopLocationUpdatesAsync(name) {
    if (!gps.tasks.delete(name)) throw new Error(`Task '${name}' not found`)
}

export const hasStartedLocationUpdatesAsync = async (name) =>
    gps.tasks.has(name)
