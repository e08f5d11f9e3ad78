import * as v from 'valibot'
import type { Position } from '../utils/geo/position'
import type { Place } from '../utils/places/place'
import { listOf } from './storage/shapes'
import { createStoredValue } from './storage/storedValue'

const MAX_AGE_MS = 7 * 24 * 3600 * 1000
const MAX_ENTRIES = 100

const localised = v.object({ en: v.string(), de: v.string() })
// The place is kept, not its wording, so that an entry stays right when units or language change.
const entrySchema = v.object({
    key: v.string(),
    place: v.object({
        lat: v.number(),
        lon: v.number(),
        radiusM: v.number(),
        name: localised,
        area: localised,
    }),
    fetchedAt: v.string(),
})

const cache = createStoredValue('addresses', listOf(entrySchema))

export const loadAddressCache = cache.load

/** Positions within about 10 m share a key. */
export function addressKey({ lat, lon }: Position): string {
    return `${lat.toFixed(4)},${lon.toFixed(4)}`
}

export function cachedPlace(position: Position): Place | null {
    const wanted = addressKey(position)
    const entry = cache.get().find(({ key }) => key === wanted)
    return entry && isFresh(entry) ? entry.place : null
}

export function cachePlace(position: Position, place: Place): Promise<boolean> {
    const key = addressKey(position)
    return cache.update((entries) =>
        [
            { key, place, fetchedAt: new Date().toISOString() },
            ...entries.filter((entry) => entry.key !== key && isFresh(entry)),
        ].slice(0, MAX_ENTRIES),
    )
}

/** An entry from the future means that the clock was set back, so its age is unknown. */
function isFresh({ fetchedAt }: { fetchedAt: string }) {
    const ageMs = Date.now() - Date.parse(fetchedAt)
    return ageMs >= 0 && ageMs < MAX_AGE_MS
}
