import { isBlankRender } from './blank'

const swatch = (shade) =>
    Uint8Array.from({ length: 12 * 16 * 4 }, (_, i) =>
        i % 4 === 3 ? 255 : shade(i >> 2),
    )
const even = (shade) => swatch(() => shade)
const stamped = (picture) =>
    picture.map((value, i) =>
        i > picture.length - 24 && i % 4 < 3 ? 90 : value,
    )
const HILLS = swatch((pixel) => (pixel * 37) % 256)

it.each([
    ['a good render', stamped(HILLS), true, HILLS, false],
    ['an empty render', even(255), true, HILLS, true],
    ['a stamp without its photo', stamped(even(0)), true, HILLS, true],
    [
        'a stamp without its photo of fog',
        stamped(even(0)),
        true,
        even(200),
        true,
    ],
    ['an empty render of snow', even(255), true, even(255), true],
    ['a good render of the night', stamped(even(2)), true, even(1), false],
    [
        'a good render of fog with every line off',
        even(200),
        false,
        even(200),
        false,
    ],
])('judges %s', async (_, render, hasStamp, raw, blank) => {
    expect(await isBlankRender(render, hasStamp, async () => raw)).toBe(blank)
})
