// Each file is loaded on first use: it is a module of its own, and in a browser a download of its own.
import type { PackedBasemap } from '../../utils/places/basemap'
import type { Borders } from '../../utils/places/borders'
import type { PlaceIndex } from '../../utils/places/placeIndex'

export async function loadPlaceIndex(): Promise<PlaceIndex> {
    return (await import('../../../assets/places/index.json')).default
}

export async function loadBorders(): Promise<Borders> {
    return (await import('../../../assets/places/borders.json')).default
}

export async function loadBasemap(): Promise<PackedBasemap> {
    return (await import('../../../assets/places/basemap.json')).default
}
