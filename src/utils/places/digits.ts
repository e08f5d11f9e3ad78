/**
 * The packed files hold numbers as fixed-width runs of printable ASCII.
 * Hermes maps such strings straight from the bundle, so there is nothing to unpack at start.
 */
export const BASE = 90
const ZERO = '#'.charCodeAt(0)

/** Ends an item in a packed list. It is not a digit and occurs in no name. */
export const SEPARATOR = '~'

export function writeDigits(value: number, width: number): string {
    if (!Number.isInteger(value) || value < 0 || value >= BASE ** width)
        throw new RangeError(`${value} does not fit into ${width} digits`)
    let digits = ''
    for (let place = width - 1; place >= 0; place--)
        digits += String.fromCharCode(
            ZERO + (Math.floor(value / BASE ** place) % BASE),
        )
    return digits
}

// One reader a width: without a JIT, a loop here would double the cost of a look-up.
export function read1(text: string, at: number): number {
    return text.charCodeAt(at) - ZERO
}

export function read2(text: string, at: number): number {
    return (text.charCodeAt(at) - ZERO) * BASE + text.charCodeAt(at + 1) - ZERO
}

export function read3(text: string, at: number): number {
    return (
        ((text.charCodeAt(at) - ZERO) * BASE + text.charCodeAt(at + 1) - ZERO) *
            BASE +
        (text.charCodeAt(at + 2) - ZERO)
    )
}
