import { decode } from 'jpeg-js'
import type { Swatch } from '../../utils/stamp/blank'
import { shrink } from './shrink'

/** Sharp in a third of a phone's width. */
const THUMBNAIL_LONG_EDGE = 528
const SWATCH_LONG_EDGE = 48
const QUALITY = 0.8

export const thumbnailOf = (path: string) =>
    shrink(path, THUMBNAIL_LONG_EDGE, QUALITY)

export async function swatchOf(path: string): Promise<Swatch> {
    return decode(await shrink(path, SWATCH_LONG_EDGE, QUALITY), {
        useTArray: true,
    }).data
}
