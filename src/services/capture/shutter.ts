import type { CameraView } from 'expo-camera'
import { t } from 'i18next'
import { showNotice } from '../../stores/notices'
import { withDeadline } from '../../utils/deadline'
import type { Lens } from '../../utils/heading/lensDirection'
import { createQueue } from '../../utils/queue'
import { logError } from '../crashes/crashLog'
import { freezeShot } from './facts'
import { isDiskFull } from './freeSpace'
import { keepFacts, keepRawPicture, removeShot } from './shotFiles'
import { holdStamping, stampLater } from './stampQueue'

const PICTURE_OPTIONS = {
    quality: 0.95,
    imageType: 'jpg',
    // Android then keeps the sensor's own JPEG, and does not decode and encode it again.
    skipProcessing: true,
} as const
/** Android never answers if the camera closes during a shot. */
const CAMERA_DEADLINE_MS = 15_000

// iOS rejects a shot while another is being taken.
const oneAtATime = createQueue()

async function shoot(camera: CameraView, lens: Lens) {
    const shot = freezeShot(lens)
    const picture = withDeadline(
        camera.takePictureAsync(PICTURE_OPTIONS),
        CAMERA_DEADLINE_MS,
    )
    // Both are waited for, so that the camera is free again whichever of them fails.
    const [taken, kept] = await Promise.allSettled([picture, keepFacts(shot)])
    if (taken.status === 'rejected') {
        await removeShot(shot.id)
        throw new Error(`The camera gave no picture: ${String(taken.reason)}`)
    }
    await keepRawPicture(shot.id, taken.value.uri)
    if (kept.status === 'rejected') await keepFacts(shot).catch(() => undefined)
    stampLater(shot.id)
}

/**
 * Takes a photo, and resolves as soon as its raw picture and facts are safe on disk.
 * A press during a shot waits its turn, and gets the facts of the moment at which its picture is taken.
 */
export async function takePhoto(camera: CameraView, lens: Lens): Promise<void> {
    const release = holdStamping()
    try {
        await oneAtATime(() => shoot(camera, lens))
    } catch (error) {
        // Awaited, so that on a full disk its own complaint does not replace this one.
        await logError(error)
        showNotice(
            t((await isDiskFull()) ? 'camera.diskFull' : 'camera.shotFailed'),
        )
    } finally {
        release()
    }
}
