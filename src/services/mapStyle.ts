// Expo puts the value in at build time, and only where it is spelled out like this.
const configured = String(process.env.EXPO_PUBLIC_MAP_STYLE_URL ?? '').trim()
const isHttps = /^https:\/\/\S+$/.test(configured)

if (configured !== '' && !isHttps)
    console.warn(
        'EXPO_PUBLIC_MAP_STYLE_URL is ignored: it must be an https:// address.',
    )

/** The MapLibre style that maps show while online. Null leaves them with the bundled basemap. */
export const MAP_STYLE_URL = isHttps ? configured : null
