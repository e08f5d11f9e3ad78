import type { Vector } from '../heading/vector'

/** How far the stamp turns clockwise on the screen to stay at the bottom of the picture. */
export type Turn = 0 | 90 | 180 | 270

/** Below this share of gravity the phone lies too flat to tell, and the camera keeps its last answer too. */
const LEAST_TILT = 0.45

/** From which way is up in the phone's axes: x to its right edge, y to its top. */
export function holdingTurn({ x, y, z }: Vector): Turn | null {
    if (Math.hypot(x, y) < LEAST_TILT * Math.hypot(x, y, z)) return null
    if (Math.abs(x) > Math.abs(y)) return x > 0 ? 90 : 270
    return y > 0 ? 0 : 180
}
