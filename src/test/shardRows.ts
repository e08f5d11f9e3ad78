const SHARD_SIZE = 25

/** A collection's storage rows by key, for records given oldest first. */
export function shardRows(name, records) {
    const rows = {}
    records.forEach((record, index) => {
        const key = `${name}:${Math.floor(index / SHARD_SIZE) + 1}`
        rows[key] = [record, ...(rows[key] ?? [])]
    })
    return rows
}
