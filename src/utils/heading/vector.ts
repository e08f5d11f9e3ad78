/** A vector in the phone's axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector {
    readonly x: number
    readonly y: number
    readonly z: number
}

export const ZERO: Vector = { x: 0, y: 0, z: 0 }

export function add(a: Vector, b: Vector): Vector {
    return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z }
}

export function scale({ x, y, z }: Vector, factor: number): Vector {
    return { x: x * factor, y: y * factor, z: z * factor }
}

export function dot(a: Vector, b: Vector): number {
    return a.x * b.x + a.y * b.y + a.z * b.z
}

export function cross(a: Vector, b: Vector): Vector {
    return {
        x: a.y * b.z - a.z * b.y,
        y: a.z * b.x - a.x * b.z,
        z: a.x * b.y - a.y * b.x,
    }
}

export function length(vector: Vector): number {
    return Math.sqrt(dot(vector, vector))
}

/** The same direction at length 1. A vector without a direction stays zero. */
export function unit(vector: Vector): Vector {
    const size = length(vector)
    return size > 0 ? scale(vector, 1 / size) : ZERO
}
