import { encode } from 'jpeg-js'
import { phonePart } from './world'

export const camera = phonePart('camera', () => ({
    /** 'unasked', 'refused' or 'granted'. */
    permission: 'granted',
    answer: 'granted',
    /** As the sensor of an upright phone stores it: on its side, with a tag. */
    sensor: { width: 4032, height: 3024, orientation: 6 },
    inUseElsewhere: false,
    /** The props of the CameraView that is mounted, or null. */
    open: null,
    picturesTaken: 0,
    /** How many of the next renders throw, and how many then come out blank. */
    failingRenders: 0,
    blankRenders: 0,
    temporaryFiles: 0,
}))

export const library = phonePart('library', () => ({
    permission: 'unasked',
    answer: 'granted',
    prompts: 0,
    assets: [],
}))

const SMALL = 48

/**
 * A JPEG that stands for a picture of any size: a comment in it says what it shows.
 * A small one also has real pixels, even if `blank` and varied if not.
 */
export function pictureBytes(picture) {
    const small = Math.max(picture.width, picture.height) <= SMALL
    const [width, height] = small ? [picture.width, picture.height] : [8, 8]
    const data = Buffer.alloc(width * height * 4).map((_, i) =>
        picture.blank ? 255 : (i * 7) % 256,
    )
    const jpeg = Buffer.from(
        encode(
            {
                width,
                height,
                data,
                comments: [`<${encodeURI(JSON.stringify(picture))}>`],
            },
            80,
        ).data,
    )
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]))
    jpeg.writeUInt16BE(picture.height, frame + 5)
    jpeg.writeUInt16BE(picture.width, frame + 7)
    return jpeg
}

/** What a JPEG from `pictureBytes` shows. Throws for a cut one, as a decoder does. */
export function pictureIn(bytes) {
    if (bytes.readUInt16BE(bytes.length - 2) !== 0xffd9)
        throw new Error('Could not decode the image')
    const text = bytes.toString('latin1')
    const start = text.indexOf('<%7B') + 1
    return JSON.parse(decodeURI(text.slice(start, text.indexOf('>', start))))
}

export function temporaryPath(folder) {
    camera.temporaryFiles += 1
    return `caches/${folder}/${camera.temporaryFiles}.jpg`
}
