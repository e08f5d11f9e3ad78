import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import { ios as prompts } from './src/i18n/locales/en/prompts.json'

const APP_ID = 'org.gpsoutdoorutility.app'
const BRAND_BLUE = '#0A5687'

/** Libraries and Expo's template ask for these, and the app has no use for them. */
const UNWANTED_PERMISSIONS = [
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
]

const config: ExpoConfig = {
    name: 'GPS Outdoor Utility',
    slug: 'gps-outdoor-utility',
    scheme: 'gps-outdoor-utility',
    version,
    orientation: 'portrait',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    locales: {
        en: './src/i18n/locales/en/prompts.json',
        de: './src/i18n/locales/de/prompts.json',
    },
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/icon-foreground.png',
            monochromeImage: './assets/icon-foreground.png',
            backgroundColor: BRAND_BLUE,
        },
        // Without it, Android 12 and later give the compass five readings a second.
        permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
        blockedPermissions: UNWANTED_PERMISSIONS.map(
            (name) => `android.permission.${name}`,
        ),
    },
    web: { output: 'single', favicon: './assets/mark.png' },
    plugins: [
        // One bundle, so that every screen still opens after a browser goes offline.
        ['expo-router', { asyncRoutes: false }],
        '@maplibre/maplibre-react-native',
        './src/plugins/withStorageLimit.ts',
        './src/plugins/withoutBackgroundFetch.ts',
        ['expo-localization', { supportedLocales: ['en', 'de'] }],
        [
            'expo-splash-screen',
            {
                image: './assets/icon-foreground.png',
                imageWidth: 240,
                backgroundColor: BRAND_BLUE,
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: prompts.NSCameraUsageDescription,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    prompts.NSLocationWhenInUseUsageDescription,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                locationFullAccuracyPermission: false,
                motionUsagePermission: prompts.NSMotionUsageDescription,
                isAndroidForegroundServiceEnabled: true,
                isIosBackgroundLocationEnabled: true,
                androidForegroundServiceIcon: './assets/icon-notification.png',
            },
        ],
        [
            'expo-sensors',
            { motionPermission: prompts.NSMotionUsageDescription },
        ],
        [
            'expo-media-library',
            {
                photosPermission: false,
                savePhotosPermission: prompts.NSPhotoLibraryAddUsageDescription,
                granularPermissions: [],
            },
        ],
    ],
}

export default config
