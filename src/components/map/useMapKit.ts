import { useEffect, useState } from 'react'
import { loadBasemap, loadPlaceIndex } from '../../services/addresses/placeData'
import { unpackBasemap } from '../../utils/places/basemap'
import { loadCanvas } from './loadCanvas'

async function loadKit() {
    const { MapCanvas } = await loadCanvas()
    const [index, packed] = await Promise.all([loadPlaceIndex(), loadBasemap()])
    return { MapCanvas, index, basemap: unpackBasemap(packed) }
}

/** The heavy parts of a map: MapLibre, the place index and the basemap. */
export type MapKit = Awaited<ReturnType<typeof loadKit>>

let loaded: MapKit | null = null

/** Loads the kit for the first map. A browser that was offline tries again when it no longer is. */
export function useMapKit(offline: boolean): MapKit | 'loading' | 'failed' {
    const [kit, setKit] = useState<MapKit | 'loading' | 'failed'>(
        loaded ?? 'loading',
    )
    const isLoaded = typeof kit === 'object'
    useEffect(() => {
        if (isLoaded) return
        loadKit().then(
            (fresh) => {
                loaded ??= fresh
                setKit(loaded)
            },
            () => {
                setKit('failed')
            },
        )
    }, [isLoaded, offline])
    return kit
}
