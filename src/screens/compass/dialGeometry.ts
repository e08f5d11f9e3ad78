import { RADIANS_PER_DEGREE } from '../../utils/geo/position'

/** The dial is drawn around the origin, in units of which its width has this many. */
export const DIAL_UNITS = 360
export const DIAL_VIEW_BOX = '-180 -180 360 360'

/** From the outside in. */
export const RADIUS = {
    rim: 165,
    scale: 159,
    numbers: 127,
    letters: 119,
    star: 103,
    hub: 80,
}

export function everyDegrees(step: number): number[] {
    return Array.from({ length: 360 / step }, (_, index) => index * step)
}

/** A point of a path, clockwise from the top. */
function at(degrees: number, radius: number): string {
    const angle = degrees * RADIANS_PER_DEGREE
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`
}

/** All ticks of one length as a single path, since each SVG element is a native view. */
export function ticksPath(step: number, length: number): string {
    return everyDegrees(step)
        .map(
            (degrees) =>
                `M${at(degrees, RADIUS.scale)}L${at(degrees, RADIUS.scale - length)}`,
        )
        .join('')
}

/** One flank of each of a compass rose's points: -1 is the left one, 1 the right. */
export function flanksPath(
    directions: readonly number[],
    tipRadius: number,
    side: -1 | 1,
): string {
    const spreadDeg = (tipRadius - RADIUS.hub) * 0.4
    return directions
        .map(
            (degrees) =>
                `M0 0L${at(degrees, tipRadius)}L${at(degrees + side * spreadDeg, RADIUS.hub)}Z`,
        )
        .join('')
}
