// A renderer can report success for a picture that is empty, or that has the stamp but no photo.

/** A picture shrunk to a few dozen pixels: RGBA, row by row. */
export type Swatch = Uint8Array

/** JPEG's own noise on an even colour stays below this. */
const EVEN_WITHIN = 3
/** Two shrunken copies of one even picture differ by less than this. */
const ALIKE_WITHIN = 12

/** No stamp reaches into the top third. */
const aboveStamp = (swatch: Swatch) =>
    swatch.subarray(0, Math.floor(swatch.length / 12) * 4)

const isAll = (pixels: Swatch, colour: Swatch, tolerance: number) =>
    pixels.every((value, i) => Math.abs(value - colour[i % 4]) <= tolerance)

/** Whether a render lost its photo or its stamp. The raw picture is looked at only when in doubt, as in fog or at night. */
export async function isBlankRender(
    render: Swatch,
    hasStamp: boolean,
    rawSwatch: () => Promise<Swatch>,
): Promise<boolean> {
    if (!isAll(aboveStamp(render), render, EVEN_WITHIN)) return false
    if (hasStamp && isAll(render, render, EVEN_WITHIN)) return true
    return !isAll(aboveStamp(await rawSwatch()), render, ALIKE_WITHIN)
}
