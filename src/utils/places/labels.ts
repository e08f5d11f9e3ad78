import type { Position } from '../geo/position'
import {
    degreesPerDp,
    latitudeAt,
    offsetInView,
    type Viewport,
    zoomToShow,
} from '../geo/viewport'
import { read1, read3 } from './digits'
import { nearestEntry } from './nearest'
import type { Place } from './place'
import {
    bandOf,
    type Entry,
    firstRowFrom,
    LON_STEPS,
    LON_STEPS_PER_DEGREE,
    placeAt,
    type PlaceIndex,
    positionOf,
    RECORD_LENGTH,
    SECTION_SIZE,
    SIZE_AT,
    SIZES_PER_DOUBLING,
} from './placeIndex'

const MAX_LABELS = 16
/** The room that a label keeps free around its place. */
const LABEL_WIDTH_DP = 104
const LABEL_HEIGHT_DP = 52
/** This near the edge, a name would be cut off. */
const EDGE_DP = 36
/** Up to this zoom a place needs a million people, and with each level after it an eighth as many. */
const MILLION_CITY_ZOOM = 1
const CONTINENT_ZOOM = 2
/** A phone's width is about 80 km here; any closer, the basemap's coasts look crude. */
const REGION_ZOOM = 8
const OVERVIEW_REACH_M = 1_000_000

/** The places to name on a map: the largest in view, spaced so that their names stay apart. */
export function placesToLabel(index: PlaceIndex, view: Viewport): Place[] {
    const chosen: { entry: Entry; x: number; y: number }[] = []
    for (const entry of largestFirst(index, view)) {
        const { x, y } = offsetInView(view, positionOf(index, entry))
        // A band reaches a little beyond the view.
        if (Math.abs(y) > view.height / 2 - EDGE_DP) continue
        const isCrowded = chosen.some(
            (other) =>
                Math.abs(other.x - x) < LABEL_WIDTH_DP &&
                Math.abs(other.y - y) < LABEL_HEIGHT_DP,
        )
        if (!isCrowded && chosen.push({ entry, x, y }) === MAX_LABELS) break
    }
    return chosen.map(({ entry }) => placeAt(index, entry))
}

/** The zoom at which the basemap tells where a point is: the region, or more if that shows no town. */
export function overviewZoom(
    index: PlaceIndex,
    centre: Position,
    { width, height }: Pick<Viewport, 'width' | 'height'>,
): number {
    const nearest = nearestEntry(index, centre, OVERVIEW_REACH_M)
    if (!nearest) return CONTINENT_ZOOM
    const roomDp = Math.max(1, Math.min(width, height) / 2 - EDGE_DP - 1)
    const zoom = zoomToShow(centre, positionOf(index, nearest), roomDp)
    return Math.min(REGION_ZOOM, Math.max(CONTINENT_ZOOM, zoom))
}

function largestFirst(index: PlaceIndex, view: Viewport): Entry[] {
    const halfHeight = view.height / 2 - EDGE_DP
    const halfWidthDeg = (view.width / 2 - EDGE_DP) * degreesPerDp(view.zoom)
    const west = wrap(
        (view.centre.lon - halfWidthDeg + 180) * LON_STEPS_PER_DEGREE,
    )
    const width = 2 * halfWidthDeg * LON_STEPS_PER_DEGREE
    const doublings = 20 - 3 * Math.max(0, view.zoom - MILLION_CITY_ZOOM)
    const minSize = Math.max(SECTION_SIZE + 1, doublings * SIZES_PER_DOUBLING)

    const bySize: Entry[][] = []
    const lastBand = bandOf(latitudeAt(view, -halfHeight))
    for (
        let band = bandOf(latitudeAt(view, halfHeight));
        band <= lastBand;
        band++
    ) {
        const records = index.records[band]
        const count = records.length / RECORD_LENGTH
        const first = firstRowFrom(records, west)
        for (let step = 0; step < count; step++) {
            const row = (first + step) % count
            if (wrap(read3(records, row * RECORD_LENGTH) - west) > width) break
            const size = read1(records, row * RECORD_LENGTH + SIZE_AT)
            if (size < minSize) continue
            bySize[size] ??= []
            bySize[size].push({ band, row })
        }
    }
    return bySize.flat().reverse()
}

function wrap(lonSteps: number) {
    return ((lonSteps % LON_STEPS) + LON_STEPS) % LON_STEPS
}
