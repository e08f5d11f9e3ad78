import type { ViewInstance } from 'react-native'
import { withDeadline } from '../../utils/deadline'
import type { Shot } from '../../utils/stamp/photo'
import { files } from '../files/files'
import { captureView, openPicture, pixelsPerDp } from './renderer'
import { useStage } from './stage'

/** iOS cannot be relied on to capture a larger view. */
const LONG_EDGE_LIMIT = 4096
const JPEG_QUALITY = 0.92
const STEP_DEADLINE_MS = 30_000

let scenes = 0

/** Draws the stamp over the raw picture at its full size, and gives the JPEG. */
export async function renderStamped(
    rawPath: string,
    shot: Shot,
): Promise<Uint8Array> {
    const picture = await withDeadline(
        openPicture(rawPath, LONG_EDGE_LIMIT),
        STEP_DEADLINE_MS,
    )
    try {
        const drawn = new Promise<ViewInstance>((onDrawn) => {
            const size = {
                width: picture.width / pixelsPerDp(),
                height: picture.height / pixelsPerDp(),
            }
            scenes += 1
            useStage.setState({
                scene: {
                    id: scenes,
                    source: picture.source,
                    size,
                    lines: shot.stampText,
                    corner: shot.stampPosition,
                    onDrawn,
                },
            })
        })
        const captured = drawn.then((view) => captureView(view, JPEG_QUALITY))
        return await files.take(await withDeadline(captured, STEP_DEADLINE_MS))
    } finally {
        useStage.setState({ scene: null })
        picture.release()
    }
}
