import {
    Camera,
    GeoJSONSource,
    Layer,
    Map as NativeMap,
    Marker,
    type CameraRef,
    type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native'
import { useImperativeHandle, useRef } from 'react'
import type { NativeSyntheticEvent } from 'react-native'
import {
    emptyStyle,
    toLngLat,
    type MapCanvasProps,
    type Overlay,
} from './canvas'

export function MapCanvas({
    styleUrl,
    background,
    start,
    interactive,
    overlays,
    markers,
    ref,
    onLoad,
    onFail,
    onMove,
    onSettle,
    onLongPress,
}: MapCanvasProps) {
    const camera = useRef<CameraRef>(null)
    // Jumps only: Android reports an animation that the app started as the user's doing.
    useImperativeHandle(ref, () => ({
        jumpTo: (centre, zoom) => {
            camera.current?.jumpTo({
                center: toLngLat(centre),
                ...(zoom !== undefined && { zoom }),
            })
        },
    }))

    return (
        <NativeMap
            mapStyle={styleUrl ?? emptyStyle(background)}
            // A surface view is neither clipped nor scrolled with the screen around it.
            androidView={interactive ? 'surface' : 'texture'}
            attribution={styleUrl !== null}
            attributionPosition={{ bottom: 8, left: 8 }}
            logo={false}
            compass={false}
            dragPan={interactive}
            touchZoom={interactive}
            doubleTapZoom={interactive}
            doubleTapHoldZoom={interactive}
            touchRotate={false}
            touchPitch={false}
            onDidFinishLoadingStyle={onLoad}
            onDidFailLoadingMap={onFail}
            onRegionIsChanging={reportTo(onMove)}
            onRegionDidChange={reportTo(onSettle)}
            onLongPress={({ nativeEvent: { lngLat } }) => {
                onLongPress({ lat: lngLat[1], lon: lngLat[0] })
            }}
        >
            <Camera
                ref={camera}
                initialViewState={{
                    center: toLngLat(start.centre),
                    zoom: start.zoom,
                }}
            />
            {overlays.map((overlay) => (
                <OverlaySource key={overlay.id} overlay={overlay} />
            ))}
            {markers.map(({ id, position, anchor, view }) => (
                <Marker
                    key={id}
                    id={id}
                    lngLat={toLngLat(position)}
                    anchor={anchor}
                >
                    {view}
                </Marker>
            ))}
        </NativeMap>
    )
}

/** A component of its own, so that it is memoised: a source turns all its data into JSON at each render. */
function OverlaySource({ overlay }: { readonly overlay: Overlay }) {
    return (
        <GeoJSONSource id={overlay.id} data={overlay.data}>
            {overlay.layers.map((layer) => (
                <Layer key={layer.id} {...layer} />
            ))}
        </GeoJSONSource>
    )
}

function reportTo(listener: MapCanvasProps['onMove']) {
    return ({
        nativeEvent,
    }: NativeSyntheticEvent<Partial<ViewStateChangeEvent>>) => {
        const { center, zoom, userInteraction = false } = nativeEvent
        // Android sends an empty event while its camera has no target.
        if (!center || zoom === undefined) return
        listener(
            { centre: { lat: center[1], lon: center[0] }, zoom },
            userInteraction,
        )
    }
}
