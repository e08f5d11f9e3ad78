export const about = {
    linkFailed: 'No browser could open {{url}}.',
    licences: {
        data: 'Data',
        software: 'Software',
        noText: 'This package is published under the {{licence}} licence and carries no text of its own.',
        notLoaded: 'The list of software could not be loaded.',
        credits: {
            countries: 'The names of countries. Unicode licence.',
            places: 'Place names, shortened and packed for this app. CC BY 4.0.',
            basemap: 'Coasts and borders of the built-in map. Public domain.',
            weather: 'Current weather. CC BY 4.0.',
            declination:
                'Magnetic declination, by NOAA NCEI and the British Geological Survey. Public domain.',
            geoid: 'Heights above sea level, by NGA and NASA. Public domain.',
            borders:
                'The borders that tell which country an address is in. ISC licence.',
            font: 'The typeface, by IBM. SIL Open Font License 1.1.',
            icons: 'The icons, by Pictogrammers. Apache License 2.0.',
        },
    },
    privacy: {
        summary:
            'There is no account, no advertising and no analytics. Your photos, places, tracks and settings are kept on this phone.',
        weather: {
            title: 'Weather',
            text: 'While the Weather tab is open, your position goes to api.open-meteo.com over HTTPS, rounded to about 1 km. Open-Meteo also sees your IP address and the usual request headers, and may log them with that position. No identifier is sent.',
        },
        builtInMap: {
            title: 'Map and addresses',
            text: 'The map, addresses and place search use data inside the app. They send nothing.',
        },
        hostedMap: {
            title: 'Map and addresses',
            text: 'Maps are loaded from {{host}} and the servers that its map style names. They see your IP address and the areas you look at, those of your photos included. Addresses and place search use data inside the app and send nothing.',
        },
        sharing: {
            title: 'What you share',
            text: 'A photo or export that you share carries the stamp’s fields, such as position and time, in the picture and in its metadata. A field that was switched off at the shutter is in neither.',
        },
        system: {
            title: 'What the system may do',
            text: 'The system may back up or sync photos that are copied to the device library, for example to iCloud or Google Photos. You can turn that copy off in Settings. An iPhone’s backup also holds the photos inside the app; on Android the app is left out of cloud backups. To find your position, the system may use its maker’s location service.',
        },
        crashes: {
            title: 'Crashes',
            text: 'Errors are written to a log on this phone, with a random install ID that is used for nothing else. The log leaves the phone only if you share it.',
        },
    },
    crash: {
        title: 'Something went wrong',
        hint: 'What you saved is still there. The error is noted in the crash log, under More.',
    },
    crashLog: {
        none: 'No crashes recorded',
        noneHint:
            'If the app runs into an error, it is noted here. Nothing is sent.',
        explanation:
            'The last {{limit}} errors are kept. Nothing is sent unless you share the log, which holds what you see here, the app’s version and the system’s.',
        installId: 'Install ID: {{id}}',
        deleteTitle: 'Delete the crash log?',
        deleteMessage: 'The recorded errors cannot be brought back.',
    },
}
