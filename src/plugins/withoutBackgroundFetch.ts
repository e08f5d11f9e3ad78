import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

/** expo-task-manager declares background fetch for every app, and App Review rejects a mode that is not used. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
    withInfoPlist(config, (plist) => {
        plist.modResults.UIBackgroundModes =
            plist.modResults.UIBackgroundModes?.filter(
                (mode) => mode !== 'fetch',
            )
        return plist
    })

export default withoutBackgroundFetch
