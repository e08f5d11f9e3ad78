export const camera = {
    takePhoto: 'Foto aufnehmen',
    flip: 'Kamera wechseln',
    resetZoom: 'Zoom zurücksetzen',
    lastPhoto: 'Letztes Foto öffnen',
    openGallery: 'Galerie öffnen',
    stamping_one: '{{count}} Foto wird gestempelt',
    stamping_other: '{{count}} Fotos werden gestempelt',
    light: {
        off: 'Licht: aus',
        flash: 'Licht: Blitz',
        torch: 'Licht: Dauerlicht',
    },
    fix: {
        good: 'GPS {{accuracy}}',
        poor: 'Schwaches GPS {{accuracy}}',
        mocked: 'Die Position ist simuliert',
        none: 'Kein Empfang: Fotos ohne Position',
    },
    stamp: {
        altitude: 'Höhe {{height}}',
        noAltitude: 'Höhe nicht verfügbar',
        noAddress: 'Adresse nicht verfügbar',
        mocked: 'Simulierter Standort',
        facing: {
            TRUE: 'Blick {{direction}} (geografisch)',
            MAGNETIC: 'Blick {{direction}} (magnetisch)',
        },
    },
    note: {
        edit: 'Notiz im Stempel',
        label: 'Notiz',
        hint: 'Etwa eine Baustelle oder Anlagennummer. Sie steht auf jedem Foto, bis du sie änderst oder leerst.',
    },
    refused: {
        title: 'Die Kamera ist nicht freigegeben',
        hint: 'Die App braucht die Kamera für gestempelte Fotos. Erlaube sie in den Einstellungen.',
        action: 'Einstellungen öffnen',
    },
    broken: {
        title: 'Die Kamera startet nicht',
        hint: 'Vielleicht verwendet eine andere App sie gerade.',
    },
    unstamped: {
        count_one: '{{count}} Foto ist noch nicht gestempelt',
        count_other: '{{count}} Fotos sind noch nicht gestempelt',
        options: 'Optionen',
        hint: 'Das Bild bleibt erhalten, mit Position und Zeit der Aufnahme.',
        share: 'Ohne Stempel teilen',
        deleteTitle_one: 'Ungestempeltes Foto löschen?',
        deleteTitle_other: '{{count}} ungestempelte Fotos löschen?',
        deleteMessage: 'Es gibt keine andere Kopie.',
    },
    diskFull: 'Der Speicher ist voll. Gib Platz frei und versuche es erneut.',
    shotFailed: 'Das Foto konnte nicht aufgenommen werden. Versuche es erneut.',
    stampFailed:
        'Ein Foto konnte nicht gestempelt werden. Es bleibt erhalten und wird erneut versucht.',
    libraryRefused:
        'Nur in der Galerie gespeichert: Die App darf nicht in die Mediathek schreiben.',
    libraryFailed:
        'In der Galerie gespeichert, aber die Kopie in die Mediathek ist fehlgeschlagen.',
}
