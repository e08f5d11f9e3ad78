export const compass = {
    north: { MAGNETIC: 'Magnetisch', TRUE: 'Geografisch' },
    declination: 'Deklination {{degrees}}° {{side}}',
    locationNeeded: 'Geografisch Nord braucht den Standort',
    modelOutOfDate:
        'Das Magnetfeldmodell ist veraltet. Prüfe das Datum des Telefons oder aktualisiere die App.',
    missing: 'Kompasssensor nicht verfügbar',
    missingHint:
        'Dieses Gerät meldet keine Richtung. Alles andere funktioniert.',
    doubt: {
        unsteady:
            'Die Messwerte schwanken. Bewege das Telefon zum Kalibrieren in einer Acht.',
        disturbed:
            'Magnetische Störung. Halte Abstand zu Metall und Magneten und bewege das Telefon in einer Acht.',
        polar: 'So nah an einem Magnetpol ist kein Kompass verlässlich.',
    },
    position: 'Position',
    lastPosition: 'Zuletzt bekannt, {{time}}',
    accuracy: 'Genauigkeit {{accuracy}}',
    poorAccuracy: 'Ungenau {{accuracy}}',
    searching: 'Die Suche läuft. Unter freiem Himmel geht es am schnellsten.',
}
