import { t } from 'i18next'
import { createStore, type StoreApi } from 'zustand'
import { persist } from 'zustand/middleware'
import { createQueue } from '../../utils/queue'
import { showNotice } from '../notices'
import { createAdapter, STORAGE_VERSION } from './adapter'
import type { Shape } from './shapes'

/** One row of storage, held in a zustand store. Neither promise ever rejects. */
export interface StoredValue<T> {
    /** For `useStore` and `subscribe`. It holds the empty value until `load` has succeeded. */
    readonly store: Pick<
        StoreApi<{ value: T }>,
        'getState' | 'getInitialState' | 'subscribe'
    >
    readonly get: () => T
    /** Reads the row, once. False if it could not be read; the next call tries again. */
    readonly load: () => Promise<boolean>
    /** False if the change could not be saved: it is then undone, and the user is told. */
    readonly update: (change: (value: T) => T) => Promise<boolean>
}

export function createStoredValue<T>(
    key: string,
    shape: Shape<T>,
): StoredValue<T> {
    const store = createStore(
        persist(() => ({ value: shape.empty }), {
            name: key,
            version: STORAGE_VERSION,
            skipHydration: true,
            storage: createAdapter(shape, () => {
                showNotice(t('common.storage.setAside'))
            }),
        }),
    )
    const enqueue = createQueue()
    const get = () => store.getState().value

    async function hydrate() {
        if (!store.persist.hasHydrated()) await store.persist.rehydrate()
        return store.persist.hasHydrated()
    }

    async function save(change: (value: T) => T) {
        // Without a good read, persist would write the empty value over what is stored.
        if (!(await hydrate())) return false
        const before = get()
        try {
            await store.setState({ value: change(before) })
            return true
        } catch {
            await store.setState({ value: before })
            return false
        }
    }

    return {
        store,
        get,
        load: () => enqueue(hydrate),
        update: async (change) => {
            const saved = await enqueue(() => save(change))
            if (!saved) showNotice(t('common.storage.notSaved'))
            return saved
        },
    }
}
