import type { ImageProps } from 'expo-image'
import { PixelRatio, Platform, type ViewInstance } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import type { Size } from '../../utils/size'
import { decode } from './decode'

export interface Picture extends Size {
    readonly source: ImageProps['source']
    readonly release: () => void
}

/** A view is captured at this many pixels to the dp. */
export const pixelsPerDp = () => PixelRatio.get()

/** Turned upright before it is drawn, so that no view has to honour an orientation tag. */
export async function openPicture(
    path: string,
    longEdge: number,
): Promise<Picture> {
    const image = await decode(path, longEdge)
    return {
        source: image,
        width: image.width,
        height: image.height,
        release: () => {
            image.release()
        },
    }
}

/** The URI of a temporary JPEG of the view. */
export async function captureView(
    view: ViewInstance,
    quality: number,
): Promise<string> {
    // The default way of iOS gives a blank image for a view this large.
    const file = await captureRef(view, {
        format: 'jpg',
        quality,
        useRenderInContext: true,
    })
    return Platform.OS === 'ios' ? `file://${encodeURI(file)}` : file
}
