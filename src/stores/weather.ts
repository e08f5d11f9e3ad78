import * as v from 'valibot'
import { create, useStore } from 'zustand'
import {
    type WeatherSnapshot,
    weatherSnapshotSchema,
} from '../utils/weather/snapshot'
import { fieldsOf } from './storage/shapes'
import { createStoredValue } from './storage/storedValue'

export type WeatherFailure =
    'unreachable' | 'timedOut' | 'refused' | 'unreadable'

export const storedWeather = createStoredValue(
    'weather',
    fieldsOf<{ snapshot: WeatherSnapshot | null }>(
        { snapshot: v.nullable(weatherSnapshotSchema) },
        { snapshot: null },
    ),
)

interface WeatherRequests {
    readonly loading: boolean
    /** Why the last request brought nothing. */
    readonly failure: WeatherFailure | null
    /** Kept here as well, so that a full disk does not hide the weather. */
    readonly fetched: WeatherSnapshot | null
    readonly lastManualMs: number | null
}

export const useWeatherRequests = create<WeatherRequests>(() => ({
    loading: false,
    failure: null,
    fetched: null,
    lastManualMs: null,
}))

export function newestSnapshot(): WeatherSnapshot | null {
    return useWeatherRequests.getState().fetched ?? storedWeather.get().snapshot
}

export function useNewestSnapshot(): WeatherSnapshot | null {
    const fetched = useWeatherRequests((state) => state.fetched)
    const { snapshot } = useStore(storedWeather.store).value
    return fetched ?? snapshot
}
