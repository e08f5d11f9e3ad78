import { captureRef } from 'react-native-view-shot'
import { files } from '../files/files'
import type { Picture } from './renderer'

const IGNORED = 'data-html2canvas-ignore'

export const pixelsPerDp = () => 1

export async function openPicture(
    path: string,
    longEdge: number,
): Promise<Picture> {
    const { uri, release } = await files.openUri(path)
    const image = new Image()
    await new Promise((resolve, reject) =>
        Object.assign(image, { onload: resolve, onerror: reject, src: uri }),
    )
    const scale = Math.min(
        1,
        longEdge / Math.max(image.naturalWidth, image.naturalHeight),
    )
    return {
        source: { uri },
        width: Math.round(image.naturalWidth * scale),
        height: Math.round(image.naturalHeight * scale),
        release,
    }
}

/** Everything on the page but the view and its ancestors. */
function around(view: Element): Element[] {
    const parent = view.parentElement
    if (!parent || view === document.body) return []
    return [
        ...Array.from(parent.children).filter((child) => child !== view),
        ...around(parent),
    ]
}

export async function captureView(
    view: HTMLElement,
    quality: number,
): Promise<string> {
    // html2canvas would copy the whole page, the camera's live frame included.
    const others = around(view)
    for (const element of others) element.setAttribute(IGNORED, '')
    // It also rounds a size up before it applies the screen's ratio, and view-shot cannot pass it another.
    const screenRatio =
        Object.getOwnPropertyDescriptor(window, 'devicePixelRatio') ?? {}
    Object.defineProperty(window, 'devicePixelRatio', {
        value: pixelsPerDp(),
        configurable: true,
    })
    try {
        return await captureRef(view as never, {
            format: 'jpg',
            quality,
            result: 'data-uri',
        })
    } finally {
        Object.defineProperty(window, 'devicePixelRatio', screenRatio)
        for (const element of others) element.removeAttribute(IGNORED)
    }
}
