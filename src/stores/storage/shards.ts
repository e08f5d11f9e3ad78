import { listRows } from './rows'
import { listOf, type Schema } from './shapes'
import { createStoredValue, type StoredValue } from './storedValue'

/** Small enough that a write is a few kilobytes, large enough that 10,000 records are 400 rows. */
export const SHARD_SIZE = 25

/** The row `name:number`, which is opened only when its records are needed. */
export interface Shard<T> {
    readonly number: number
    state: 'unread' | 'read' | 'unreadable'
    readonly row: () => StoredValue<readonly T[]>
}

export function createShard<T>(
    name: string,
    number: number,
    schema: Schema<T>,
): Shard<T> {
    let row: StoredValue<readonly T[]> | undefined
    return {
        number,
        state: 'unread',
        row: () =>
            (row ??= createStoredValue(`${name}:${number}`, listOf(schema))),
    }
}

/** A collection's shards, newest first. The keys are the index, so no row grows with their number. */
export async function findShards<T>(
    name: string,
    schema: Schema<T>,
): Promise<Shard<T>[]> {
    const prefix = `${name}:`
    return (await listRows())
        .filter((key) => key.startsWith(prefix))
        .map((key) =>
            createShard(name, Number(key.slice(prefix.length)), schema),
        )
        .sort((a, b) => b.number - a.number)
}

export async function readShard<T>(shard: Shard<T>): Promise<void> {
    if (shard.state === 'read') return
    shard.state = (await shard.row().load()) ? 'read' : 'unreadable'
}

export function recordsOf<T>(shard: Shard<T>): readonly T[] {
    return shard.state === 'read' ? shard.row().get() : []
}
