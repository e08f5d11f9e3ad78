import { t } from 'i18next'
import { dateFormats } from '../utils/format/dates'
import { measureFormats } from '../utils/format/measures'
import { compassPoint, wholeDegrees } from '../utils/geo/compassPoint'
import { formatPosition } from '../utils/geo/coordinates'
import type { Position } from '../utils/geo/position'
import { useSettings, type Settings } from './settings'

/** Every way of writing a figure, in the user's units, formats and language. */
export function formatsFor(settings: Settings) {
    const point = (degrees: number) =>
        t(`common.points.${compassPoint(degrees)}`)
    return {
        ...measureFormats(settings.units, t('common.decimalMark')),
        ...dateFormats(settings.dateFormat, settings.timeFormat),
        position: (position: Position, format = settings.coordFormat) =>
            formatPosition(position, format) ?? t('common.gridNotDefined'),
        /** "SW" */
        point,
        /** "247° SW" */
        direction: (degrees: number) =>
            `${wholeDegrees(degrees)}° ${point(wholeDegrees(degrees))}`,
    }
}
export type Formats = ReturnType<typeof formatsFor>

export function useFormats(): Formats {
    return formatsFor(useSettings())
}
