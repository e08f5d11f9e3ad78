import type { FeatureCollection } from 'geojson'
import type { AppTheme } from '../../context/themes'
import type { Position } from '../../utils/geo/position'
import { toLngLat, type Overlay } from './canvas'

type Colors = AppTheme['colors']

/** The ids are the app's own, so that they cannot meet those of a loaded style. */
const idOf = (name: string) => `outdoor-${name}`

export function basemapOverlay(
    data: FeatureCollection,
    colors: Colors,
): Overlay {
    return {
        id: idOf('basemap'),
        data,
        layers: [
            {
                id: idOf('land'),
                type: 'fill',
                filter: ['==', ['get', 'kind'], 'land'],
                paint: {
                    'fill-color': colors.land,
                    'fill-outline-color': colors.outline,
                },
            },
            {
                id: idOf('borders'),
                type: 'line',
                filter: ['==', ['get', 'kind'], 'border'],
                paint: {
                    'line-color': colors.outline,
                    'line-width': 1.25,
                    'line-dasharray': [4, 2],
                },
            },
        ],
    }
}

/** Hollow rings, so that they differ from the user's dot in more than colour. */
export function savedPlacesOverlay(
    places: readonly Position[],
    colors: Colors,
): Overlay {
    return dots('saved', places, {
        fill: colors.background,
        ring: colors.tertiary,
        radius: 4,
    })
}

export function userOverlay(user: Position | null, colors: Colors): Overlay {
    return dots('user', user ? [user] : [], {
        fill: colors.primary,
        ring: colors.background,
        radius: 6,
    })
}

function dots(
    name: string,
    positions: readonly Position[],
    { fill, ring, radius }: { fill: string; ring: string; radius: number },
): Overlay {
    return {
        id: idOf(name),
        data: {
            type: 'FeatureCollection',
            features: positions.map((position) => ({
                type: 'Feature',
                properties: {},
                geometry: { type: 'Point', coordinates: toLngLat(position) },
            })),
        },
        layers: [
            {
                id: idOf(name),
                type: 'circle',
                paint: {
                    'circle-radius': radius,
                    'circle-color': fill,
                    'circle-stroke-width': 3,
                    'circle-stroke-color': ring,
                },
            },
        ],
    }
}
