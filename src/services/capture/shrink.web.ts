import { fileAt } from '../files/files.web'

/** The browser build of expo-image-manipulator decodes on the main thread, and scales without smoothing. */
export async function shrink(
    path: string,
    longEdge: number,
    quality: number,
): Promise<Uint8Array<ArrayBuffer>> {
    const bitmap = await createImageBitmap(await fileAt(path))
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height))
    const canvas = new OffscreenCanvas(
        bitmap.width * scale,
        bitmap.height * scale,
    )
    const context = canvas.getContext('2d', { alpha: false })
    if (!context) throw new Error('The browser gave no canvas')
    context.imageSmoothingQuality = 'medium'
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
    bitmap.close()
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality })
    return new Uint8Array(await jpeg.arrayBuffer())
}
