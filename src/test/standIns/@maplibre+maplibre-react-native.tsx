import {
    createContext,
    use,
    useEffect,
    useImperativeHandle,
    useState,
} from 'react'
import { Platform, View } from 'react-native'
import { mapLibre } from '../phone/map'
import { system } from '../phone/system'

if (!mapLibre.installed)
    throw new Error(
        "TurboModuleRegistry.getEnforcing(...): 'MLRNCameraModule' could not be found.",
    )

const STYLE_LOAD_MS = 20
const NativeMap = createContext(null)

function createNativeMap() {
    const send = (name, nativeEvent) => map.props[name]?.({ nativeEvent })
    const moveTo = (camera, userInteraction) => {
        map.camera = { ...map.camera, ...camera }
        const event = { ...map.camera, userInteraction }
        setTimeout(() => {
            send('onRegionIsChanging', event)
            send('onRegionDidChange', event)
        })
    }
    const map = {
        camera: { center: [0, 0], zoom: 0 },
        isLoaded: false,
        update(props) {
            map.props = props
        },
        startAt(camera) {
            map.initial = camera
        },
        /** The camera is not attached before the style has loaded, and until then ignores moves. */
        jumpTo(camera) {
            if (map.isLoaded) moveTo(camera, false)
        },
        load(style) {
            mapLibre.map = map
            const isUrl = typeof style === 'string'
            if (isUrl) mapLibre.requestedStyles.push(style)
            setTimeout(() =>
                send(
                    'onRegionDidChange',
                    Platform.OS === 'android' ? {} : map.camera,
                ),
            )
            return setTimeout(() => {
                if (
                    isUrl &&
                    !(system.online && mapLibre.servedStyles.includes(style))
                ) {
                    send('onDidFailLoadingMap', null)
                    return
                }
                Object.assign(map, { isLoaded: true, camera: map.initial })
                send('onDidFinishLoadingStyle', null)
            }, STYLE_LOAD_MS)
        },
        /** The finger lets go halfway. Android does not put the rest, the fling, down to the user. */
        drag({ lat, lon }) {
            if (!map.props.dragPan) return
            const [fromLon, fromLat] = map.camera.center
            moveTo({ center: [(fromLon + lon) / 2, (fromLat + lat) / 2] }, true)
            moveTo({ center: [lon, lat] }, Platform.OS === 'ios')
        },
        pinch: (zoom) => moveTo({ zoom }, true),
        longPress: ({ lat, lon }) =>
            send('onLongPress', { lngLat: [lon, lat], point: [0, 0] }),
    }
    return map
}

function MapView(props) {
    const [map] = useState(createNativeMap)
    const [style] = useState(props.mapStyle)
    useEffect(() => map.update(props))
    useEffect(() => {
        const loading = map.load(style)
        return () => clearTimeout(loading)
    }, [map, style])
    return <NativeMap value={map}>{props.children}</NativeMap>
}
export { MapView as Map }

export function Camera({ ref, initialViewState }) {
    const map = use(NativeMap)
    useImperativeHandle(ref, () => ({ jumpTo: map.jumpTo }))
    useEffect(() => map.startAt(initialViewState), [map, initialViewState])
    return null
}

/** The real source does this at each render. */
function sendToNative(data) {
    mapLibre.sentLength += JSON.stringify(data).length
}

export function GeoJSONSource({ id, data, children }) {
    useEffect(() => sendToNative(data))
    useEffect(() => {
        mapLibre.sources.set(id, data)
        return () => void mapLibre.sources.delete(id)
    }, [id, data])
    return children
}

export const Layer = () => null

export function Marker({ id, lngLat, children }) {
    return (
        <View testID={`marker ${id}`} lngLat={lngLat}>
            {children}
        </View>
    )
}
