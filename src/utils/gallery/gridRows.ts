import type { StampedPhoto } from '../stamp/photo'
import type { Day } from './days'

export const HEADING_HEIGHT = 48
const MIN_COLUMNS = 3
const MIN_TILE_SIZE = 120

export type GridRow = {
    readonly key: string
    readonly offset: number
    readonly length: number
} & ({ readonly day: Day } | { readonly photos: readonly StampedPhoto[] })

/** Headings and rows of square tiles, each with its place, so that the list need measure nothing. */
export function gridRows(days: readonly Day[], width: number): GridRow[] {
    const columns = Math.max(MIN_COLUMNS, Math.floor(width / MIN_TILE_SIZE))
    const tileSize = width / columns
    const rows: GridRow[] = []
    let offset = 0
    for (const day of days) {
        rows.push({ key: `${day.date}`, offset, length: HEADING_HEIGHT, day })
        offset += HEADING_HEIGHT
        for (let first = 0; first < day.photos.length; first += columns) {
            const photos = day.photos.slice(first, first + columns)
            const key = `${day.date}:${first}`
            rows.push({ key, offset, length: tileSize, photos })
            offset += tileSize
        }
    }
    return rows
}
