import { pictureBytes, pictureIn, temporaryPath } from '../phone/camera'
import { bytesAt, putFile } from '../phone/disk'
import { never, processGuard } from '../phone/world'

const alive = processGuard()

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

/** On both platforms loading turns the picture upright, and never enlarges it. */
function load(uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const stored = pictureIn(bytesAt(uri))
    const [width, height] =
        stored.orientation >= 5
            ? [stored.height, stored.width]
            : [stored.width, stored.height]
    const scale = Math.min(1, maxWidth / width, maxHeight / height)
    return {
        ...stored,
        width: Math.round(width * scale),
        height: Math.round(height * scale),
        orientation: 1,
    }
}

export const ImageManipulator = {
    manipulate: (uri, options) => ({
        release: () => undefined,
        async renderAsync() {
            if (!alive()) return never()
            const picture = load(uri, options)
            return {
                picture,
                width: picture.width,
                height: picture.height,
                release() {
                    this.picture = null
                },
                async saveAsync() {
                    return {
                        uri: putFile(
                            temporaryPath('ImageManipulator'),
                            pictureBytes(this.picture),
                        ),
                    }
                },
            }
        },
    }),
}
