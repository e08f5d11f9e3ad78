import { Marker, type GeoJSONSource, type Map as BrowserMap } from 'maplibre-gl'
import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react'
import { createMap, watchLongPress } from './browserMap.web'
import {
    toLngLat,
    type MapCanvasProps,
    type MapMarker,
    type Overlay,
} from './canvas'

export function MapCanvas({ ref, ...props }: MapCanvasProps) {
    const container = useRef<HTMLDivElement>(null)
    const [loaded, setLoaded] = useState<BrowserMap | null>(null)
    const latest = useEffectEvent(() => props)

    useImperativeHandle(ref, () => ({
        jumpTo: (centre, zoom) => {
            loaded?.jumpTo({
                center: toLngLat(centre),
                zoom: zoom ?? loaded.getZoom(),
            })
        },
    }))

    useEffect(() => {
        const map = container.current && createMap(container.current, latest())
        if (!map) {
            latest().onFail()
            return
        }
        const camera = () => {
            const { lat, lng } = map.getCenter()
            return { centre: { lat, lon: lng }, zoom: map.getZoom() }
        }
        // Only until the style is there: after that, an error is one tile's.
        const failure = map.on('error', () => {
            latest().onFail()
        })
        map.on('style.load', () => {
            failure.unsubscribe()
            setLoaded(map)
            latest().onLoad()
        })
        map.on('move', (event) => {
            latest().onMove(camera(), Boolean(event.originalEvent))
        })
        map.on('moveend', (event) => {
            latest().onSettle(camera(), Boolean(event.originalEvent))
        })
        watchLongPress(map, (position) => {
            latest().onLongPress(position)
        })
        return () => {
            map.remove()
        }
    }, [])

    return (
        <div ref={container} style={{ flex: 1 }}>
            {loaded &&
                props.overlays.map((overlay) => (
                    <OverlaySource
                        key={overlay.id}
                        map={loaded}
                        overlay={overlay}
                    />
                ))}
            {loaded &&
                props.markers.map((marker) => (
                    <PlacedMarker
                        key={marker.id}
                        map={loaded}
                        marker={marker}
                    />
                ))}
        </div>
    )
}

function OverlaySource({
    map,
    overlay,
}: Readonly<{ map: BrowserMap; overlay: Overlay }>) {
    useEffect(() => {
        const { id, data, layers } = overlay
        const source = map.getSource<GeoJSONSource>(id)
        if (source) {
            void source.setData(data)
            return
        }
        map.addSource(id, { type: 'geojson', data })
        for (const layer of layers) map.addLayer({ ...layer, source: id })
    }, [map, overlay])
    return null
}

function PlacedMarker({
    map,
    marker,
}: Readonly<{ map: BrowserMap; marker: MapMarker }>) {
    const element = useRef<HTMLDivElement>(null)
    const { anchor, view } = marker
    const { lat, lon } = marker.position
    useEffect(() => {
        const placed = new Marker({
            element: element.current ?? undefined,
            anchor,
        })
            .setLngLat([lon, lat])
            .addTo(map)
        return () => {
            placed.remove()
        }
    }, [map, anchor, lat, lon])
    // MapLibre takes the inner element away; the outer one is left for React to remove.
    return (
        <div>
            <div ref={element} style={{ pointerEvents: 'none' }}>
                {view}
            </div>
        </div>
    )
}
