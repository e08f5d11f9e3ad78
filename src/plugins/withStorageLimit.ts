import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins'

const KEY = 'AsyncStorage_db_size_in_MB'
/** Android's default of 6 MB is full at about 7,000 photo records. */
const LIMIT_MB = 512

const withStorageLimit: ConfigPlugin = (config) =>
    withGradleProperties(config, (gradle) => {
        gradle.modResults = [
            ...gradle.modResults.filter(
                (line) => line.type !== 'property' || line.key !== KEY,
            ),
            { type: 'property', key: KEY, value: String(LIMIT_MB) },
        ]
        return gradle
    })

export default withStorageLimit
