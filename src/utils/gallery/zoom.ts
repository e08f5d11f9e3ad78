// These run on the UI thread, while a finger is down.

import type { Size } from '../size'

/** A picture's scale, and how far its centre lies from the centre of its frame. */
export interface Zoom {
    readonly scale: number
    readonly x: number
    readonly y: number
}

export const WHOLE_PICTURE: Zoom = { scale: 1, x: 0, y: 0 }
const MAX_SCALE = 10

/** Leaves no gap between picture and frame on a side where the picture is large enough. */
export function keepInFrame(zoom: Zoom, picture: Size, frame: Size): Zoom {
    'worklet'
    const scale =
        zoom.scale *
        Math.min(frame.width / picture.width, frame.height / picture.height)
    const slackX = Math.max(0, (picture.width * scale - frame.width) / 2)
    const slackY = Math.max(0, (picture.height * scale - frame.height) / 2)
    return {
        scale: zoom.scale,
        x: Math.min(slackX, Math.max(-slackX, zoom.x)),
        y: Math.min(slackY, Math.max(-slackY, zoom.y)),
    }
}

/** Zooms by a factor, so that what lies under `point` of the frame stays there. */
export function zoomAt(
    zoom: Zoom,
    factor: number,
    point: { readonly x: number; readonly y: number },
    frame: Size,
): Zoom {
    'worklet'
    const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor))
    const x = point.x - frame.width / 2
    const y = point.y - frame.height / 2
    return {
        scale,
        x: x - ((x - zoom.x) * scale) / zoom.scale,
        y: y - ((y - zoom.y) * scale) / zoom.scale,
    }
}
