import { useEffect } from 'react'
import { create } from 'zustand'
import {
    addressKey,
    cachedPlace,
    cachePlace,
    loadAddressCache,
} from '../../stores/addressCache'
import { formatsFor, useFormats } from '../../stores/formats'
import { storedSettings } from '../../stores/settings'
import { distanceM, type Position } from '../../utils/geo/position'
import type { Place } from '../../utils/places/place'
import { addressLookup } from './lookup'
import { wordAddress } from './wording'

const LOOK_UP_EVERY_MS = 10_000
/** An answer serves this far from where it was asked, and no farther. */
const ANSWER_REACH_M = 500

interface Answer {
    readonly askedAt: Position
    readonly place: Place | null
}

const useLastAnswer = create<{ answer: Answer | null }>(() => ({
    answer: null,
}))
/** Where a screen wants an address for now. */
let wanted: Position | null = null
let resting = false

/** The address of a position, kept up to date for as long as one is given. Null while there is none. */
export function useAddress(position: Position | null): string | null {
    const { answer } = useLastAnswer()
    const formats = useFormats()
    useEffect(() => {
        if (!position) return
        wanted = position
        void serveWanted()
        return () => {
            wanted = null
        }
    }, [position])

    const place = position && placeFrom(answer, position)
    return place && wordAddress(place, position, formats)
}

/** The address as far as it is known at this instant, for the shutter. It starts no look-up. */
export function knownAddress(position: Position): string | null {
    const place =
        cachedPlace(position) ??
        placeFrom(useLastAnswer.getState().answer, position)
    return (
        place && wordAddress(place, position, formatsFor(storedSettings.get()))
    )
}

function placeFrom(answer: Answer | null, position: Position) {
    return answer && distanceM(answer.askedAt, position) <= ANSWER_REACH_M
        ? answer.place
        : null
}

async function serveWanted() {
    const hasCache = await loadAddressCache()
    const askedAt = wanted
    const { answer } = useLastAnswer.getState()
    if (
        !askedAt ||
        (answer && addressKey(answer.askedAt) === addressKey(askedAt))
    )
        return

    const cached = cachedPlace(askedAt)
    if (cached) {
        useLastAnswer.setState({ answer: { askedAt, place: cached } })
        return
    }
    if (resting) return
    rest()
    // A failed look-up leaves no answer, so it is tried again after the rest.
    const place = await addressLookup
        .reverse(askedAt.lat, askedAt.lon)
        .catch(() => undefined)
    if (place === undefined) return
    useLastAnswer.setState({ answer: { askedAt, place } })
    if (place && hasCache) await cachePlace(askedAt, place)
}

function rest() {
    resting = true
    setTimeout(() => {
        resting = false
        void serveWanted()
    }, LOOK_UP_EVERY_MS)
}
