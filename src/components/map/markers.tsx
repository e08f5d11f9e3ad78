import { inAppLanguage } from '../../services/addresses/wording'
import type { Position } from '../../utils/geo/position'
import { offsetInView, type Viewport } from '../../utils/geo/viewport'
import { placesToLabel } from '../../utils/places/labels'
import type { PlaceIndex } from '../../utils/places/placeIndex'
import type { MapMarker } from './canvas'
import { MapPin } from './MapPin'
import { TownLabel } from './TownLabel'

/** The crosshair or the pin takes this much room around the map's centre. */
const CENTRE_DP = 22

export function townMarkers(index: PlaceIndex, view: Viewport): MapMarker[] {
    return placesToLabel(index, view).map((town) => {
        const { x, y } = offsetInView(view, town)
        const isAtCentre =
            Math.abs(x) < 2 * CENTRE_DP && Math.abs(y) < CENTRE_DP
        return {
            id: `${town.lat},${town.lon}`,
            position: town,
            anchor: 'center',
            view: (
                <TownLabel
                    name={inAppLanguage(town.name)}
                    nameBelowDp={isAtCentre ? CENTRE_DP - y : 0}
                />
            ),
        }
    })
}

export function pinMarker(position: Position): MapMarker {
    return { id: 'pin', position, anchor: 'bottom', view: <MapPin /> }
}
