const SHARD_SIZE = 25

/** The storage rows of so many saved places, "Place 1" and on, in a spiral around Zermatt. */
export function savedPlaceRows(count) {
    const rows = {}
    for (let number = 1; number <= count; number++) {
        const createdAt = new Date(
            Date.UTC(2026, 0, 1, 0, number),
        ).toISOString()
        const reach = 0.01 * Math.sqrt(number)
        const key = `places:${Math.ceil(number / SHARD_SIZE)}`
        rows[key] ??= []
        rows[key].unshift({
            id: `place-${number}`,
            name: `Place ${number}`,
            note: 'Water from the second stream, left of the bridge.',
            lat: 46.02 + reach * Math.sin(number),
            lon: 7.75 + reach * Math.cos(number),
            createdAt,
            updatedAt: createdAt,
        })
    }
    return rows
}
