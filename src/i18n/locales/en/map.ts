export const map = {
    miniMap: 'Map of this position',
    credit: 'Natural Earth · GeoNames',
    offline: 'Map unavailable offline',
    cannotShow: 'The map cannot be shown here.',
    centreOnMe: 'Centre on my position',
    panel: {
        crosshair: 'Crosshair',
        gps: 'Your GPS position',
        noFixHint: 'Move the map or search for a place.',
        copy: 'Copy coordinates',
        copied: 'Coordinates copied',
        notCopied: 'Could not copy. Select the coordinates instead.',
    },
    search: {
        label: 'Search for a town',
        clear: 'Clear search',
        tooShort: 'Type at least {{least}} characters.',
        nothing: 'No place found',
        nothingHint:
            'Search knows cities, towns and villages, but no streets. Try the nearest town.',
        failed: 'The list of places could not be loaded.',
    },
    pin: {
        drop: 'Drop a pin at the crosshair',
        remove: 'Remove pin',
        save: 'Save place',
        saved: '“{{name}}” saved',
    },
    places: {
        title: 'Saved places',
        empty: 'No saved places yet',
        emptyHint:
            'Long-press the map to drop a pin, then choose “Save place”.',
        toMap: 'Go to the Map',
        name: 'Name',
        note: 'Note',
        edit: 'Edit place',
        deleteTitle: 'Delete this place?',
        deleteMessage: '“{{name}}” and its note will be deleted.',
    },
}
