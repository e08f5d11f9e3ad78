export const camera = {
    takePhoto: 'Take photo',
    flip: 'Flip camera',
    resetZoom: 'Reset zoom',
    lastPhoto: 'Open the last photo',
    openGallery: 'Open the Gallery',
    stamping_one: 'Stamping {{count}} photo',
    stamping_other: 'Stamping {{count}} photos',
    light: { off: 'Light: off', flash: 'Light: flash', torch: 'Light: torch' },
    fix: {
        good: 'GPS {{accuracy}}',
        poor: 'Weak GPS {{accuracy}}',
        mocked: 'The position is simulated',
        none: 'No fix: photos get no position',
    },
    stamp: {
        altitude: 'Altitude {{height}}',
        noAltitude: 'Altitude unavailable',
        noAddress: 'Address unavailable',
        mocked: 'Mocked location',
        facing: {
            TRUE: 'Facing {{direction}} (true)',
            MAGNETIC: 'Facing {{direction}} (magnetic)',
        },
    },
    note: {
        edit: 'Note on the stamp',
        label: 'Note',
        hint: 'A site or asset number, for instance. It is stamped on every photo until you change or clear it.',
    },
    refused: {
        title: 'The camera is not allowed',
        hint: 'The app needs the camera to take stamped photos. Allow it in the settings.',
        action: 'Open settings',
    },
    broken: {
        title: 'The camera did not start',
        hint: 'Another app may be using it.',
    },
    unstamped: {
        count_one: '{{count}} photo is not stamped yet',
        count_other: '{{count}} photos are not stamped yet',
        options: 'Options',
        hint: 'The picture is kept, with the position and time at which it was taken.',
        share: 'Share without the stamp',
        deleteTitle_one: 'Delete the unstamped photo?',
        deleteTitle_other: 'Delete {{count}} unstamped photos?',
        deleteMessage: 'There is no other copy.',
    },
    diskFull: 'The storage is full. Free some space, then try again.',
    shotFailed: 'The photo could not be taken. Try again.',
    stampFailed:
        'A photo could not be stamped. It is kept and will be tried again.',
    libraryRefused:
        'Saved in the Gallery only: the app may not add to the device library.',
    libraryFailed:
        'Saved in the Gallery, but the copy to the device library failed.',
}
