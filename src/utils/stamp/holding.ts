import type { Vector } from '../heading/vector'

/** How far the stamp turns clockwise on the screen to stay at the bottom of the picture. */
export type Turn = 0 | 90 | 180 | 270

/**
 * The turn that the camera will give the photo, from which way is up in the phone's axes:
 * x to its right edge, y to its top. Null where the camera keeps its last answer.
 */
export function holdingTurn(
    { x, y, z }: Vector,
    platform: string,
): Turn | null {
    const gravity = Math.hypot(x, y, z)
    // expo-camera on iOS wants three quarters of gravity on one axis; Android gives up only near flat.
    const isClear =
        platform === 'ios'
            ? Math.max(Math.abs(x), Math.abs(y)) >= 0.75 * gravity
            : Math.hypot(x, y) >= 0.45 * gravity
    if (!isClear) return null
    if (Math.abs(x) > Math.abs(y)) return x > 0 ? 90 : 270
    return y > 0 ? 0 : 180
}
