import { SaveFormat } from 'expo-image-manipulator'
import { files } from '../files/files'
import { decode } from './decode'

/** A small JPEG of a picture. */
export async function shrink(
    path: string,
    longEdge: number,
    quality: number,
): Promise<Uint8Array<ArrayBuffer>> {
    const image = await decode(path, longEdge)
    try {
        const { uri } = await image.saveAsync({
            format: SaveFormat.JPEG,
            compress: quality,
        })
        return await files.take(uri)
    } finally {
        image.release()
    }
}
