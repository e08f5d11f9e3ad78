import type { Lens } from '../../utils/heading/lensDirection'
import type { CameraTraits } from './cameraTraits'

/** A browser's camera has any shape, and expo-camera opens it at its default of 640 x 480. */
export async function readCameraTraits(
    lens: Lens,
    frame: HTMLElement | null,
): Promise<CameraTraits> {
    const video = frame?.querySelector('video')
    if (!(video?.srcObject instanceof MediaStream))
        throw new Error('The camera has no stream')
    // It mirrors the preview of any camera that does not say which way it faces.
    if (lens === 'back') video.style.transform = 'none'
    const [track] = video.srcObject.getVideoTracks()
    const can = track.getCapabilities()
    if (can.width?.max !== track.getSettings().width) {
        await track.applyConstraints({
            width: can.width?.max,
            height: can.height?.max,
        })
    }
    const { width = 3, height = 4 } = track.getSettings()
    return {
        aspect: width / height,
        hasFlash: false,
        hasTorch: 'torch' in can && Boolean(can.torch),
    }
}
