import {
    Accuracy,
    ActivityType,
    hasStartedLocationUpdatesAsync,
    startLocationUpdatesAsync,
    stopLocationUpdatesAsync,
} from 'expo-location'
import { isAvailableAsync } from 'expo-task-manager'
import { t } from 'i18next'
import { PermissionsAndroid, Platform } from 'react-native'

export const LOCATION_TASK = 'altitude-tracking'

/** From Android 13 the service's notification is hidden without this. The service runs either way. */
export async function askToNotify(): Promise<void> {
    if (Platform.OS !== 'android' || Platform.Version < 33) return
    await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    ).catch(() => undefined)
}

/** Needs only the while-in-use permission, but the app must be visible. False in a browser and in Expo Go. */
export async function startBackgroundLocation(): Promise<boolean> {
    try {
        if (!(await isAvailableAsync())) return false
        await startLocationUpdatesAsync(LOCATION_TASK, {
            accuracy: Accuracy.Highest,
            // Fixes drive the sampler. At one in 5 s, jitter would leave some points out.
            timeInterval: 1000,
            distanceInterval: 0,
            activityType: ActivityType.Fitness,
            pausesUpdatesAutomatically: false,
            showsBackgroundLocationIndicator: true,
            foregroundService: {
                notificationTitle: t('altitude.notification.title'),
                notificationBody: t('altitude.notification.body'),
            },
        })
        return true
    } catch {
        return false
    }
}

/** Never rejects: a task that outlives this finds no session at its next fix, and tries again. */
export async function stopBackgroundLocation(): Promise<void> {
    try {
        if (
            (await isAvailableAsync()) &&
            (await hasStartedLocationUpdatesAsync(LOCATION_TASK))
        )
            await stopLocationUpdatesAsync(LOCATION_TASK)
    } catch {
        // See above.
    }
}
