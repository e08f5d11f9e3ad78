import * as v from 'valibot'
import type { PersistStorage } from 'zustand/middleware'
import { parseJson } from '../../utils/json'
import { readRow, writeRow } from './rows'
import type { Shape } from './shapes'

export const STORAGE_VERSION = 1

const envelopeSchema = v.object({
    version: v.literal(STORAGE_VERSION),
    state: v.object({ value: v.unknown() }),
})

/** The one way between zustand's persist and the disk. */
export function createAdapter<T>(
    shape: Shape<T>,
    onSetAside: () => void,
): PersistStorage<{ value: T }, Promise<void>> {
    let onDisk = shape.empty

    async function write(key: string, value: T) {
        await writeRow(
            key,
            JSON.stringify({ version: STORAGE_VERSION, state: { value } }),
        )
        onDisk = value
    }

    return {
        getItem: async (key) => {
            const text = await readRow(key)
            if (text === null) return null
            const envelope = v.safeParse(envelopeSchema, parseJson(text))
            const { value, intact } = shape.salvage(
                envelope.success ? envelope.output.state.value : undefined,
            )
            if (!intact) {
                await writeRow(`setAside:${key}:${Date.now()}`, text)
                await write(key, value)
                onSetAside()
            }
            onDisk = value
            return { version: STORAGE_VERSION, state: { value } }
        },
        setItem: async (key, { state }) => {
            if (state.value !== onDisk) await write(key, state.value)
        },
        removeItem: (key) => write(key, shape.empty),
    }
}
