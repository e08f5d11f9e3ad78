const RADIANS = Math.PI / 180

export const SEATTLE = { lat: 47.6, lon: -122.3 }
/** East, north and up in µT: about the field in Seattle, with y to magnetic north. */
const SEATTLE_FIELD = [0, 19.2, -49.2]

function turn([a, b], degrees) {
    const [sin, cos] = [
        Math.sin(degrees * RADIANS),
        Math.cos(degrees * RADIANS),
    ]
    return [a * cos - b * sin, a * sin + b * cos]
}

/**
 * What ideal sensors read, in Android's axes. The phone starts flat with its top edge to
 * magnetic north. It is turned clockwise by `heading`, its top edge is raised by `pitch`,
 * it is rolled about its long axis by `roll`, and turned in the screen's plane by `spin`.
 */
export function heldPhone({
    heading = 0,
    pitch = 0,
    roll = 0,
    spin = 0,
    field = SEATTLE_FIELD,
} = {}) {
    const inPhoneAxes = ([x, y, z]) => {
        ;[x, y] = turn([x, y], heading)
        ;[y, z] = turn([y, z], -pitch)
        ;[z, x] = turn([z, x], -roll)
        ;[x, y] = turn([x, y], -spin)
        return { x, y, z }
    }
    return { up: inPhoneAxes([0, 0, 1]), field: inPhoneAxes(field) }
}

/** Two seconds of samples that end at time 2000, from the pose at each step. */
export function samplesOf(poseAt, intervalMs = 50) {
    return Array.from({ length: 2000 / intervalMs }, (_, step) => {
        const { up, field } = heldPhone(poseAt(step))
        return {
            up,
            field,
            strengthUT: Math.hypot(field.x, field.y, field.z),
            timeMs: (step + 1) * intervalMs,
        }
    })
}
