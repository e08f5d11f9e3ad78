import { BASE, read1, writeDigits } from './digits'

/**
 * The index holds each name once, as its search key. Most names are that key with capitals.
 * The others carry a patch: how much of the start and of the end to keep, and what goes between.
 */
export function writeSpelling(key: string, name: string): string {
    const plain = capitalise(key)
    if (plain === name) return ''

    const shared = Math.min(plain.length, name.length, BASE - 1)
    let head = 0
    while (head < shared && plain[head] === name[head]) head++
    let tail = 0
    while (head + tail < shared && plain.at(-1 - tail) === name.at(-1 - tail))
        tail++
    const between = name.slice(head, name.length - tail)
    return writeDigits(head, 1) + writeDigits(tail, 1) + between
}

export function readSpelling(key: string, patch: string): string {
    const plain = capitalise(key)
    if (patch === '') return plain
    const head = plain.slice(0, read1(patch, 0))
    const tail = plain.slice(plain.length - read1(patch, 1))
    return head + patch.slice(2) + tail
}

function capitalise(key: string) {
    return key
        .split(' ')
        .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
        .join(' ')
}
