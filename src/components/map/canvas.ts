// What the phone's map and the browser's have in common. Each MapCanvas only translates this.
import type {
    CircleLayerSpecification,
    FillLayerSpecification,
    LineLayerSpecification,
} from '@maplibre/maplibre-react-native'
import type { GeoJSON } from 'geojson'
import type { ReactElement, Ref } from 'react'
import type { Position } from '../../utils/geo/position'
import type { MapCamera } from '../../utils/geo/viewport'

export type OverlayLayer =
    | Omit<CircleLayerSpecification, 'source'>
    | Omit<FillLayerSpecification, 'source'>
    | Omit<LineLayerSpecification, 'source'>

/** Shapes that the map draws itself, however many there are. */
export interface Overlay {
    readonly id: string
    readonly data: GeoJSON
    readonly layers: readonly OverlayLayer[]
}

/** A view that is held in place on the map. For a few only. */
export interface MapMarker {
    readonly id: string
    readonly position: Position
    readonly anchor: 'center' | 'bottom'
    readonly view: ReactElement
}

export interface MapHandle {
    /** Without a zoom, the map keeps its own. Call it only after `onLoad`. */
    readonly jumpTo: (centre: Position, zoom?: number) => void
}

/** The first four props, and the overlays' ids and layers, are read once: mount a new canvas to change them. */
export interface MapCanvasProps {
    /** Null gives an empty map. */
    readonly styleUrl: string | null
    readonly background: string
    readonly start: MapCamera
    readonly interactive: boolean
    readonly overlays: readonly Overlay[]
    readonly markers: readonly MapMarker[]
    readonly ref: Ref<MapHandle>
    readonly onLoad: () => void
    /** The style could not be loaded, or the map could not start. */
    readonly onFail: () => void
    readonly onMove: (camera: MapCamera, byUser: boolean) => void
    readonly onSettle: (camera: MapCamera, byUser: boolean) => void
    readonly onLongPress: (position: Position) => void
}

export function emptyStyle(background: string) {
    return {
        version: 8 as const,
        sources: {},
        layers: [
            {
                id: 'background',
                type: 'background' as const,
                paint: { 'background-color': background },
            },
        ],
    }
}

export function toLngLat({ lat, lon }: Position): [number, number] {
    return [lon, lat]
}
