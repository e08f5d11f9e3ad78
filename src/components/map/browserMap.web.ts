import {
    AttributionControl,
    Map as BrowserMap,
    setWorkerUrl,
    type MapMouseEvent,
    type MapTouchEvent,
} from 'maplibre-gl'
import 'maplibre-gl/dist/maplibre-gl.css'
import worker from '../../../assets/places/mapWorker.json'
import type { Position } from '../../utils/geo/position'
import { emptyStyle, toLngLat, type MapCanvasProps } from './canvas'

// The worker comes with this module, so a map needs no request of its own, online or off.
setWorkerUrl(
    URL.createObjectURL(new Blob([worker.source], { type: 'text/javascript' })),
)

const LONG_PRESS_MS = 500

/** Null in a browser without WebGL 2. */
export function createMap(
    container: HTMLElement,
    { styleUrl, background, start, interactive }: Omit<MapCanvasProps, 'ref'>,
) {
    try {
        const map = new BrowserMap({
            container,
            style: styleUrl ?? emptyStyle(background),
            center: toLngLat(start.centre),
            zoom: start.zoom,
            interactive,
            attributionControl: false,
            dragRotate: false,
            touchPitch: false,
        })
        map.touchZoomRotate.disableRotation()
        map.keyboard.disableRotation()
        if (styleUrl) map.addControl(new AttributionControl(), 'bottom-left')
        return map
    } catch {
        return null
    }
}

/** A finger or the mouse held still, or a right click. */
export function watchLongPress(
    map: BrowserMap,
    onLongPress: (position: Position) => void,
) {
    let timer: ReturnType<typeof setTimeout> | undefined
    const cancel = () => {
        clearTimeout(timer)
    }
    const report = ({ lngLat }: MapMouseEvent | MapTouchEvent) => {
        onLongPress({ lat: lngLat.lat, lon: lngLat.lng })
    }
    const begin = (event: MapMouseEvent | MapTouchEvent) => {
        cancel()
        if (!('points' in event) || event.points.length === 1)
            timer = setTimeout(report, LONG_PRESS_MS, event)
    }
    map.on('mousedown', begin)
    map.on('touchstart', begin)
    map.on('contextmenu', report)
    for (const end of [
        'mouseup',
        'mouseout',
        'touchend',
        'touchcancel',
        'dragstart',
        'remove',
    ] as const)
        map.on(end, cancel)
}
