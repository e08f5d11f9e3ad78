import { randomUUID } from 'expo-crypto'
import { useEffect } from 'react'
import * as v from 'valibot'
import { useStore } from 'zustand'
import type { Position } from '../utils/geo/position'
import type { TextRule } from '../utils/text/typedText'
import { createCollection } from './storage/collection'

export const PLACE_NAME_RULE: TextRule = { maxLength: 60, required: true }
export const PLACE_NOTE_RULE: TextRule = { maxLength: 500, multiline: true }

const degrees = (limit: number) =>
    v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit))
const savedPlaceSchema = v.object({
    id: v.string(),
    name: v.string(),
    note: v.string(),
    lat: degrees(90),
    lon: degrees(180),
    createdAt: v.string(),
    updatedAt: v.string(),
})
export type SavedPlace = v.InferOutput<typeof savedPlaceSchema>
export type PlaceTexts = Pick<SavedPlace, 'name' | 'note'>

const places = createCollection(
    'places',
    savedPlaceSchema,
    (place) => place.createdAt,
)

export const loadSavedPlaces = places.loadAll

/** All saved places, newest first: the map shows every one. */
export function useSavedPlaces() {
    useEffect(() => {
        void loadSavedPlaces()
    }, [])
    return useStore(places.store)
}

export function savePlace(
    { lat, lon }: Position,
    texts: PlaceTexts,
): Promise<boolean> {
    const now = new Date().toISOString()
    return places.add({
        id: randomUUID(),
        ...texts,
        lat,
        lon,
        createdAt: now,
        updatedAt: now,
    })
}

export function editPlace(id: string, texts: PlaceTexts): Promise<boolean> {
    return places.update(id, (place) => ({
        ...place,
        ...texts,
        updatedAt: new Date().toISOString(),
    }))
}

export function deletePlace(id: string): Promise<boolean> {
    return places.remove([id])
}
