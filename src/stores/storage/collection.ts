import { t } from 'i18next'
import { createStore } from 'zustand'
import { createQueue } from '../../utils/queue'
import { showNotice } from '../notices'
import type { Schema } from './shapes'
import {
    createShard,
    findShards,
    readShard,
    recordsOf,
    SHARD_SIZE,
    type Shard,
} from './shards'

export interface CollectionState<T> {
    /** Those loaded so far, newest first. */
    readonly records: readonly T[]
    /** 'partial': `loadMore` has more. 'failed': some rows could not be read; `loadAll` tries again. */
    readonly status: 'loading' | 'partial' | 'complete' | 'failed'
}

/**
 * Any number of records, stored in shards that load when needed.
 * No promise rejects: a change resolves to false if it was not saved, and the user has been told.
 */
export function createCollection<T extends { readonly id: string }>(
    name: string,
    schema: Schema<T>,
    createdAt: (record: T) => string,
) {
    const store = createStore<CollectionState<T>>(() => ({
        records: [],
        status: 'loading',
    }))
    const enqueue = createQueue()
    let known: Shard<T>[] | null = null

    function statusOf(shards: Shard<T>[]): CollectionState<T>['status'] {
        if (shards.some((shard) => shard.state === 'unread')) return 'partial'
        return shards.some((shard) => shard.state === 'unreadable')
            ? 'failed'
            : 'complete'
    }

    function publish(shards: Shard<T>[]) {
        // By id, since a record may have been added again while its shard was unreadable.
        const byId = new Map<string, T>()
        for (const record of shards.flatMap(recordsOf)) {
            if (!byId.has(record.id)) byId.set(record.id, record)
        }
        const records = [...byId.values()].sort(
            (a, b) =>
                Number(createdAt(a) < createdAt(b)) -
                Number(createdAt(a) > createdAt(b)),
        )
        store.setState({ records, status: statusOf(shards) })
    }

    /** Runs a job on the shards, alone. Null if they could not even be listed. */
    function withShards<R>(job: (shards: Shard<T>[]) => Promise<R>) {
        return enqueue(async () => {
            known ??= await findShards(name, schema).catch(() => null)
            if (!known) {
                store.setState({ status: 'failed' })
                return null
            }
            const result = await job(known)
            publish(known)
            return result
        })
    }

    async function change(job: (shards: Shard<T>[]) => Promise<boolean>) {
        const saved = (await withShards(job)) ?? false
        if (!saved) showNotice(t('common.storage.notSaved'))
        return saved
    }

    /** Reads from the newest shard on, until every id has been seen. */
    async function shardsHolding(shards: Shard<T>[], ids: readonly string[]) {
        const wanted = new Set(ids)
        const unseen = new Set(ids)
        const holders: Shard<T>[] = []
        for (const shard of shards) {
            if (unseen.size > 0) await readShard(shard)
            const held = recordsOf(shard).filter(({ id }) => wanted.has(id))
            for (const { id } of held) unseen.delete(id)
            if (held.length > 0) holders.push(shard)
        }
        return holders
    }

    function rewrite(
        ids: readonly string[],
        edit: (records: readonly T[]) => T[],
    ) {
        return change(async (shards) => {
            for (const shard of await shardsHolding(shards, ids)) {
                if (!(await shard.row().update(edit))) return false
            }
            return true
        })
    }

    async function shardWithRoom(shards: Shard<T>[]): Promise<Shard<T>> {
        const newest = shards.at(0)
        if (newest) await readShard(newest)
        if (newest?.state === 'read' && recordsOf(newest).length < SHARD_SIZE)
            return newest
        const fresh = createShard(name, (newest?.number ?? 0) + 1, schema)
        shards.unshift(fresh)
        await readShard(fresh)
        return fresh
    }

    return {
        store,
        /** Loads older records, at least `count` if there are that many. */
        loadMore: async (count = SHARD_SIZE): Promise<void> => {
            await withShards(async (shards) => {
                let missing = count
                for (const shard of shards.filter(
                    ({ state }) => state === 'unread',
                )) {
                    if (missing <= 0) return
                    await readShard(shard)
                    missing -= recordsOf(shard).length
                }
            })
        },
        loadAll: async (): Promise<void> => {
            await withShards((shards) => Promise.all(shards.map(readShard)))
        },
        find: (id: string): Promise<T | null> =>
            withShards(
                async (shards) =>
                    (await shardsHolding(shards, [id]))
                        .flatMap(recordsOf)
                        .find((record) => record.id === id) ?? null,
            ),
        /** Adds new records, given oldest first. */
        add: (...records: T[]): Promise<boolean> =>
            change(async (shards) => {
                while (records.length > 0) {
                    const shard = await shardWithRoom(shards)
                    const batch = records.splice(
                        0,
                        SHARD_SIZE - recordsOf(shard).length,
                    )
                    batch.reverse()
                    if (
                        !(await shard
                            .row()
                            .update((held) => [...batch, ...held]))
                    )
                        return false
                }
                return true
            }),
        update: (id: string, edit: (record: T) => T): Promise<boolean> =>
            rewrite([id], (held) =>
                held.map((record) =>
                    record.id === id ? edit(record) : record,
                ),
            ),
        remove: (ids: readonly string[]): Promise<boolean> => {
            const doomed = new Set(ids)
            return rewrite(ids, (held) =>
                held.filter(({ id }) => !doomed.has(id)),
            )
        },
    }
}
