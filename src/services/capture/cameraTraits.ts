import type { ViewInstance } from 'react-native'
import type { Lens } from '../../utils/heading/lensDirection'

export interface CameraTraits {
    /** Width over height of the picture, with the phone upright. */
    readonly aspect: number
    readonly hasFlash: boolean
    readonly hasTorch: boolean
}

/** What the camera that has just become ready can do. expo-camera does not say, so this goes by the lens. */
export const readCameraTraits: (
    lens: Lens,
    frame: ViewInstance | null,
) => Promise<CameraTraits> = (lens) =>
    Promise.resolve({
        aspect: 3 / 4,
        hasFlash: lens === 'back',
        hasTorch: lens === 'back',
    })
