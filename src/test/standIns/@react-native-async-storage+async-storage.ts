import { Platform } from 'react-native'
import { disk, freeBytes } from '../phone/disk'
import { step } from '../phone/faults'
import { never, phonePart, processGuard } from '../phone/world'

const alive = processGuard()
const ANDROID_ROW_LIMIT = 2_000_000

/** `unreadable(key)` picks the rows whose reads fail. */
export const storage = phonePart('storage', () => ({ unreadable: () => false }))

export default {
    async getItem(key) {
        if (!alive()) return never()
        disk.reads.push(key)
        const text = disk.rows.get(key) ?? null
        if (storage.unreadable(key)) throw new Error('Database error')
        if (Platform.OS === 'android' && text?.length > ANDROID_ROW_LIMIT)
            throw new Error('Row too big to fit into CursorWindow')
        return text
    },
    async setItem(key, text) {
        if (!alive()) return never()
        step(`setItem ${key}`)
        if (freeBytes() < text.length)
            throw new Error('database or disk is full')
        disk.rows.set(key, text)
        disk.bytesWritten += Buffer.byteLength(text)
    },
    async getAllKeys() {
        return alive()
            ? [...disk.rows.keys()].sort((a, b) => a.localeCompare(b))
            : never()
    },
}
