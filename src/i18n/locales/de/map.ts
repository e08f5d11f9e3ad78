export const map = {
    miniMap: 'Karte dieser Position',
    credit: 'Natural Earth · GeoNames',
    offline: 'Karte offline nicht verfügbar',
    cannotShow: 'Die Karte kann hier nicht angezeigt werden.',
    centreOnMe: 'Auf meine Position zentrieren',
    panel: {
        crosshair: 'Fadenkreuz',
        gps: 'Deine GPS-Position',
        noFixHint: 'Verschiebe die Karte oder suche einen Ort.',
        copy: 'Koordinaten kopieren',
        copied: 'Koordinaten kopiert',
        notCopied:
            'Kopieren fehlgeschlagen. Markiere stattdessen die Koordinaten.',
    },
    search: {
        label: 'Ort suchen',
        clear: 'Suche leeren',
        tooShort: 'Gib mindestens {{least}} Zeichen ein.',
        nothing: 'Kein Ort gefunden',
        nothingHint:
            'Die Suche kennt Städte und Dörfer, aber keine Straßen. Versuche den nächsten Ort.',
        failed: 'Das Ortsverzeichnis konnte nicht geladen werden.',
    },
    pin: {
        drop: 'Markierung am Fadenkreuz setzen',
        remove: 'Markierung entfernen',
        save: 'Ort speichern',
        saved: '„{{name}}“ gespeichert',
    },
    places: {
        title: 'Gespeicherte Orte',
        empty: 'Noch keine gespeicherten Orte',
        emptyHint:
            'Drücke lange auf die Karte, um eine Markierung zu setzen, und wähle dann „Ort speichern“.',
        toMap: 'Zur Karte',
        name: 'Name',
        note: 'Notiz',
        edit: 'Ort bearbeiten',
        deleteTitle: 'Diesen Ort löschen?',
        deleteMessage: '„{{name}}“ und die Notiz dazu werden gelöscht.',
    },
}
