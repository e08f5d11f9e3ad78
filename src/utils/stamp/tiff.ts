// The container of EXIF, written big-endian. The small libraries for it leave out the end of each
// directory and misalign values, which forensic tools report as a damaged file.

export interface TagValue {
    readonly type: number
    readonly count: number
    readonly bytes: readonly number[]
}

/** Values by tag number. An object lists such keys in rising order, as TIFF requires. */
export type Directory = Readonly<Record<number, TagValue>>

const ENTRY_BYTES = 12
const INLINE_BYTES = 4
const BIG_ENDIAN_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8]
const NO_NEXT_DIRECTORY = [0, 0, 0, 0]

const twoBytes = (value: number) => [value >>> 8, value & 0xff]
const fourBytes = (value: number) => [
    ...twoBytes(value >>> 16),
    ...twoBytes(value & 0xffff),
]
const padded = (bytes: readonly number[], length: number) =>
    Array.from({ length }, (_, i) => bytes.at(i) ?? 0)

export const byte = (...bytes: number[]): TagValue => ({
    type: 1,
    count: bytes.length,
    bytes,
})
export const short = (value: number): TagValue => ({
    type: 3,
    count: 1,
    bytes: twoBytes(value),
})
export const long = (value: number): TagValue => ({
    type: 4,
    count: 1,
    bytes: fourBytes(value),
})
export const rational = (...fractions: [number, number][]): TagValue => ({
    type: 5,
    count: fractions.length,
    bytes: fractions.flat().flatMap(fourBytes),
})
export const opaque = (content: string): TagValue => ({
    ...byte(...new TextEncoder().encode(content)),
    type: 7,
})
/** In UTF-8, which is what readers take it for. A NUL inside would end it early. */
export const text = (content: string): TagValue => ({
    ...opaque(`${content.replaceAll('\0', '')}\0`),
    type: 2,
})

function writeDirectory(directory: Directory, offset: number): number[] {
    const tags = Object.entries(directory)
    const valuesOffset =
        offset + 2 + tags.length * ENTRY_BYTES + NO_NEXT_DIRECTORY.length
    const entries = twoBytes(tags.length)
    const values: number[] = []
    for (const [tag, { type, count, bytes }] of tags) {
        entries.push(
            ...twoBytes(Number(tag)),
            ...twoBytes(type),
            ...fourBytes(count),
        )
        if (bytes.length <= INLINE_BYTES) {
            entries.push(...padded(bytes, INLINE_BYTES))
        } else {
            entries.push(...fourBytes(valuesOffset + values.length))
            values.push(...padded(bytes, bytes.length + (bytes.length % 2)))
        }
    }
    return [...entries, ...NO_NEXT_DIRECTORY, ...values]
}

/** The main directory, then its children, each by the tag that points to it. */
export function writeTiff(
    main: Directory,
    children: Readonly<Record<number, Directory>>,
): number[] {
    const start = BIG_ENDIAN_HEADER.length
    const pointers = Object.fromEntries(
        Object.keys(children).map((tag) => [tag, long(0)]),
    )
    const childrenStart =
        start + writeDirectory({ ...main, ...pointers }, start).length
    const written: number[] = []
    for (const [tag, child] of Object.entries(children)) {
        const offset = childrenStart + written.length
        pointers[tag] = long(offset)
        written.push(...writeDirectory(child, offset))
    }
    return [
        ...BIG_ENDIAN_HEADER,
        ...writeDirectory({ ...main, ...pointers }, start),
        ...written,
    ]
}
