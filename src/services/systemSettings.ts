import { openSettings, sendIntent } from 'expo-linking'
import { Platform } from 'react-native'

/** Opens the page where the user changes this app's permissions. */
export function openAppSettings(): void {
    void openSettings()
}

/** Opens the phone's own location switch. iOS lets an app open only its own page. */
export function openLocationSwitch(): void {
    if (Platform.OS === 'android')
        void sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    else openAppSettings()
}
