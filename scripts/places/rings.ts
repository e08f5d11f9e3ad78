export type Corner = readonly number[]
/** A polygon's corners in order. */
export type Ring = readonly Corner[]

/** The part of a ring on one side (1 above, -1 below) of a value on an axis, by Sutherland and Hodgman. */
export function clipRing(
    ring: Ring,
    axis: 0 | 1,
    limit: number,
    side: 1 | -1,
): Ring {
    const isKept = (corner: Corner) => (corner[axis] - limit) * side >= 0
    return ring.flatMap((to, at) => {
        const from = ring[(at + ring.length - 1) % ring.length]
        const kept = isKept(to) ? [to] : []
        if (isKept(from) === isKept(to)) return kept

        const share = (limit - from[axis]) / (to[axis] - from[axis])
        const crossing = from.map((start, i) =>
            i === axis ? limit : start + share * (to[i] - start),
        )
        return [crossing, ...kept]
    })
}

/** Positive for a ring that runs anticlockwise. */
export function signedArea(ring: Ring): number {
    return ring.reduce((area, [x, y], at) => {
        const [nextX, nextY] = ring[(at + 1) % ring.length]
        return area + (x * nextY - nextX * y) / 2
    }, 0)
}
