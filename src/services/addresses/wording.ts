import i18next, { t } from 'i18next'
import type { Formats } from '../../stores/formats'
import { bearingDeg, distanceM, type Position } from '../../utils/geo/position'
import type { Localised, Place } from '../../utils/places/place'

export function inAppLanguage(text: Localised): string {
    return i18next.language === 'de' ? text.de : text.en
}

/** "Zermatt, Valais, Switzerland" inside the place, "7 km SW of Zermatt, Valais, Switzerland" outside. */
export function wordAddress(
    place: Place,
    position: Position,
    formats: Formats,
): string {
    const name = `${inAppLanguage(place.name)}, ${inAppLanguage(place.area)}`
    const awayM = distanceM(place, position)
    if (awayM <= place.radiusM) return name
    return t('address.outside', {
        distance: formats.distance(awayM),
        direction: formats.point(bearingDeg(place, position)),
        place: name,
    })
}
