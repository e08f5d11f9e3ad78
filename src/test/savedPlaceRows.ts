import { shardRows } from './shardRows'

function numberedPlace(number) {
    const createdAt = new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString()
    const reach = 0.01 * Math.sqrt(number)
    return {
        id: `place-${number}`,
        name: `Place ${number}`,
        note: 'Water from the second stream, left of the bridge.',
        lat: 46.02 + reach * Math.sin(number),
        lon: 7.75 + reach * Math.cos(number),
        createdAt,
        updatedAt: createdAt,
    }
}

/** The storage rows of so many saved places, "Place 1" and on, in a spiral around Zermatt. */
export const savedPlaceRows = (count) =>
    shardRows(
        'places',
        Array.from({ length: count }, (_, index) => numberedPlace(index + 1)),
    )
