import { useEffect, useState } from 'react'
import { addressLookup } from '../../services/addresses/lookup'
import type { Place } from '../../utils/places/place'
import { textLength } from '../../utils/text/typedText'

export const MIN_QUERY_LENGTH = 3

export type SearchResult = readonly Place[] | 'tooShort' | 'loading' | 'failed'

/** Searches as the user types. The last result stays until the next is there, so the list does not flicker. */
export function usePlaceSearch(typed: string): SearchResult {
    const query = typed.normalize('NFC').trim()
    const tooShort = textLength(query) < MIN_QUERY_LENGTH
    const [result, setResult] = useState<SearchResult>('loading')

    useEffect(() => {
        if (tooShort) return
        let isCurrent = true
        void addressLookup
            .search(query)
            .catch(() => 'failed' as const)
            .then((found) => {
                if (isCurrent) setResult(found)
            })
        return () => {
            isCurrent = false
        }
    }, [query, tooShort])

    return tooShort ? 'tooShort' : result
}
