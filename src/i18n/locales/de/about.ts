export const about = {
    linkFailed: 'Kein Browser konnte {{url}} öffnen.',
    licences: {
        data: 'Daten',
        software: 'Software',
        noText: 'Dieses Paket steht unter der Lizenz {{licence}} und enthält keinen eigenen Text.',
        notLoaded: 'Die Liste der Software konnte nicht geladen werden.',
        credits: {
            countries: 'Die Namen der Länder. Unicode-Lizenz.',
            places: 'Ortsnamen, für diese App gekürzt und gepackt. CC BY 4.0.',
            basemap: 'Küsten und Grenzen der eingebauten Karte. Gemeinfrei.',
            weather: 'Aktuelles Wetter. CC BY 4.0.',
            declination:
                'Magnetische Deklination, von NOAA NCEI und dem British Geological Survey. Gemeinfrei.',
            geoid: 'Höhen über dem Meer, von NGA und NASA. Gemeinfrei.',
            borders:
                'Die Grenzen, die einer Adresse ihr Land zuordnen. ISC-Lizenz.',
            font: 'Die Schrift, von IBM. SIL Open Font License 1.1.',
            icons: 'Die Symbole, von Pictogrammers. Apache License 2.0.',
        },
    },
    privacy: {
        summary:
            'Es gibt kein Konto, keine Werbung und keine Analyse. Deine Fotos, Orte, Aufzeichnungen und Einstellungen liegen auf diesem Telefon.',
        weather: {
            title: 'Wetter',
            text: 'Solange der Tab „Wetter“ offen ist, geht deine Position, auf etwa 1 km gerundet, über HTTPS an api.open-meteo.com. Open-Meteo sieht auch deine IP-Adresse und die üblichen Kopfzeilen der Anfrage und kann sie mit dieser Position protokollieren. Es wird keine Kennung gesendet.',
        },
        builtInMap: {
            title: 'Karte und Adressen',
            text: 'Karte, Adressen und Ortssuche nutzen Daten in der App. Sie senden nichts.',
        },
        hostedMap: {
            title: 'Karte und Adressen',
            text: 'Karten kommen von {{host}} und den Servern, die dessen Kartenstil nennt. Sie sehen deine IP-Adresse und die Gebiete, die du ansiehst, auch die deiner Fotos. Adressen und Ortssuche nutzen Daten in der App und senden nichts.',
        },
        sharing: {
            title: 'Was du teilst',
            text: 'Ein Foto oder Export, den du teilst, enthält die Felder des Stempels, etwa Position und Zeit, im Bild und in den Metadaten. Ein Feld, das beim Auslösen ausgeschaltet war, fehlt in beidem.',
        },
        system: {
            title: 'Was das System tun kann',
            text: 'Das System kann Fotos, die in die Mediathek kopiert werden, sichern oder synchronisieren, etwa mit iCloud oder Google Fotos. Diese Kopie kannst du in den Einstellungen abschalten. Das Backup eines iPhones enthält auch die Fotos in der App; unter Android ist die App vom Cloud-Backup ausgenommen. Zur Ortung kann das System den Standortdienst seines Herstellers nutzen.',
        },
        crashes: {
            title: 'Abstürze',
            text: 'Fehler stehen in einem Protokoll auf diesem Telefon, mit einer zufälligen Installations-ID, die für nichts anderes verwendet wird. Das Protokoll verlässt das Telefon nur, wenn du es teilst.',
        },
    },
    crash: {
        title: 'Etwas ist schiefgegangen',
        hint: 'Was du gespeichert hast, ist noch da. Der Fehler steht im Absturzprotokoll unter „Mehr“.',
    },
    crashLog: {
        none: 'Keine Abstürze aufgezeichnet',
        noneHint:
            'Stößt die App auf einen Fehler, wird er hier vermerkt. Es wird nichts gesendet.',
        explanation:
            'Die letzten {{limit}} Fehler bleiben erhalten. Gesendet wird nur, wenn du das Protokoll teilst. Es enthält, was du hier siehst, sowie die Version der App und des Systems.',
        installId: 'Installations-ID: {{id}}',
        deleteTitle: 'Absturzprotokoll löschen?',
        deleteMessage:
            'Die aufgezeichneten Fehler lassen sich nicht wiederherstellen.',
    },
}
