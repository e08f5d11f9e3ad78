export const compass = {
    north: { MAGNETIC: 'Magnetic', TRUE: 'True' },
    declination: 'Declination {{degrees}}° {{side}}',
    locationNeeded: 'Location needed for true north',
    modelOutOfDate:
        'The magnetic model is out of date. Check the phone’s date, or update the app.',
    missing: 'Compass sensor not available',
    missingHint: 'This device reports no direction. Everything else works.',
    doubt: {
        unsteady:
            'Readings are unstable. To calibrate, move the phone in a figure-eight.',
        disturbed:
            'Magnetic interference. Step away from metal and magnets, then calibrate with a figure-eight motion.',
        polar: 'No compass is reliable this close to a magnetic pole.',
    },
    position: 'Position',
    lastPosition: 'Last known, {{time}}',
    accuracy: 'Accuracy {{accuracy}}',
    poorAccuracy: 'Low accuracy {{accuracy}}',
    searching: 'Searching. It is quickest under open sky.',
}
