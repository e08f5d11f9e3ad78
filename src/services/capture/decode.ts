import { ImageManipulator, type ImageRef } from 'expo-image-manipulator'
import { files } from '../files/files'

/** A picture's pixels, upright, with the long edge cut down to `longEdge`. The caller releases them. */
export async function decode(
    path: string,
    longEdge: number,
): Promise<ImageRef> {
    const file = await files.openUri(path)
    const context = ImageManipulator.manipulate(file.uri, {
        maxWidth: longEdge,
        maxHeight: longEdge,
    })
    try {
        return await context.renderAsync()
    } finally {
        context.release()
        file.release()
    }
}
