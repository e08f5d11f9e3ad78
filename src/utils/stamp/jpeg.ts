import type { Size } from '../size'

const START_OF_IMAGE = 0xffd8
const END_OF_IMAGE = 0xffd9
const START_OF_SCAN = 0xffda
const JFIF = 0xffe0
const EXIF = 0xffe1
const FRAME_HEADERS = [0xffc0, 0xffc1, 0xffc2]

/** The segments before the pixel data, and where that data starts. Throws unless the JPEG is whole. */
function readHeader(jpeg: Uint8Array) {
    const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length)
    if (
        view.getUint16(0) !== START_OF_IMAGE ||
        view.getUint16(jpeg.length - 2) !== END_OF_IMAGE
    ) {
        throw new Error('Not a whole JPEG')
    }
    const segments = []
    let start = 2
    while (view.getUint16(start) !== START_OF_SCAN) {
        const end = start + 2 + view.getUint16(start + 2)
        segments.push({ marker: view.getUint16(start), start, end })
        start = end
    }
    return { view, segments, scanStart: start }
}

/** The size of the stored pixels, whatever an orientation tag says. */
export function jpegSize(jpeg: Uint8Array): Size {
    const { view, segments } = readHeader(jpeg)
    const frame = segments.find(({ marker }) => FRAME_HEADERS.includes(marker))
    if (!frame) throw new Error('The JPEG has no frame header')
    return {
        height: view.getUint16(frame.start + 5),
        width: view.getUint16(frame.start + 7),
    }
}

/** The same pixels and colour profile, with `exif` in place of whatever the encoder wrote about them. */
export function withExif(
    jpeg: Uint8Array,
    exif: Uint8Array,
): Uint8Array<ArrayBuffer> {
    const { segments, scanStart } = readHeader(jpeg)
    const head = new DataView(new ArrayBuffer(6))
    head.setUint16(0, START_OF_IMAGE)
    head.setUint16(2, EXIF)
    head.setUint16(4, exif.length + 2)
    const parts = [
        new Uint8Array(head.buffer),
        exif,
        ...segments
            .filter(({ marker }) => marker !== JFIF && marker !== EXIF)
            .map(({ start, end }) => jpeg.subarray(start, end)),
        jpeg.subarray(scanStart),
    ]
    const joined = new Uint8Array(
        parts.reduce((sum, part) => sum + part.length, 0),
    )
    let offset = 0
    for (const part of parts) {
        joined.set(part, offset)
        offset += part.length
    }
    return joined
}
