import { useEffect, useRef, useState } from 'react'
import { useAppTheme } from '../../context/themes'
import { wrapLongitude } from '../../utils/geo/coordinates'
import type { Position } from '../../utils/geo/position'
import type { MapCamera } from '../../utils/geo/viewport'
import { overviewZoom } from '../../utils/places/labels'
import type { MapHandle } from './canvas'
import { pinMarker, townMarkers } from './markers'
import { basemapOverlay, savedPlacesOverlay, userOverlay } from './overlays'
import type { MapKit } from './useMapKit'

/** Where a map should look. */
export interface MapTarget {
    readonly centre: Position
    /** A new number zooms to the place afresh; under the same one, the map only follows. */
    readonly visit: number
}

export interface MapContent {
    /** Null leaves the map where it is. */
    readonly target: MapTarget | null
    readonly interactive: boolean
    readonly pin: Position | null
    readonly user?: Position | null
    readonly savedPlaces?: readonly Position[]
    readonly onMove?: (centre: Position, byUser: boolean) => void
    readonly onLongPress?: (position: Position) => void
}

interface MapSurfaceProps extends MapContent {
    readonly kit: MapKit
    /** Null for the bundled basemap. */
    readonly styleUrl: string | null
    readonly size: { readonly width: number; readonly height: number }
    /** Where an earlier surface was left. */
    readonly leftAt: Position | null
    readonly onSettle: (centre: Position) => void
    readonly onFail: () => void
}

const WHOLE_WORLD = { centre: { lat: 30, lon: 0 }, zoom: 0 }
const STREET_ZOOM = 14
const NO_PLACES: readonly Position[] = []

/** One map with one style: its camera, and what is drawn on it. */
export function MapSurface({
    kit,
    styleUrl,
    size,
    leftAt,
    target,
    interactive,
    pin,
    user = null,
    savedPlaces = NO_PLACES,
    onMove,
    onLongPress,
    onSettle,
    onFail,
}: MapSurfaceProps) {
    const { colors } = useAppTheme()
    const { MapCanvas, index } = kit
    const cameraAt = (centre: Position): MapCamera => ({
        centre,
        zoom: styleUrl ? STREET_ZOOM : overviewZoom(index, centre, size),
    })
    const [start] = useState(() => {
        const centre = target?.centre ?? leftAt
        return centre ? cameraAt(centre) : WHOLE_WORLD
    })
    /** Null until the map has loaded; before that, a phone's map reports a camera that is not ours. */
    const [settled, setSettled] = useState<MapCamera | null>(null)
    const canvas = useRef<MapHandle>(null)
    const shown = useRef(target)

    useEffect(() => {
        if (!settled || !target || target === shown.current) return
        const isNewVisit = target.visit !== shown.current?.visit
        shown.current = target
        canvas.current?.jumpTo(
            target.centre,
            isNewVisit ? cameraAt(target.centre).zoom : undefined,
        )
    })

    const move = ({ centre }: MapCamera, byUser: boolean) => {
        if (settled) onMove?.(wrapped(centre), byUser)
    }
    const settle = (camera: MapCamera, byUser: boolean) => {
        if (!settled) return
        move(camera, byUser)
        setSettled(camera)
        onSettle(wrapped(camera.centre))
    }

    const basemap = basemapOverlay(kit.basemap, colors)
    const saved = savedPlacesOverlay(savedPlaces, colors)
    const dots = [saved, userOverlay(user, colors)]
    const towns =
        settled && !styleUrl ? townMarkers(index, { ...settled, ...size }) : []
    const pins = pin ? [pinMarker(pin)] : []
    return (
        <MapCanvas
            ref={canvas}
            styleUrl={styleUrl}
            background={colors.water}
            start={start}
            interactive={interactive}
            overlays={styleUrl ? dots : [basemap, ...dots]}
            markers={[...towns, ...pins]}
            onLoad={() => {
                setSettled((camera) => camera ?? start)
            }}
            onFail={onFail}
            onMove={move}
            onSettle={settle}
            onLongPress={(position) => onLongPress?.(wrapped(position))}
        />
    )
}

function wrapped({ lat, lon }: Position): Position {
    return { lat, lon: wrapLongitude(lon) }
}
