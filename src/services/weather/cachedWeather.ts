import { useEffect, useState, useSyncExternalStore } from 'react'
import { storedWeather, useNewestSnapshot } from '../../stores/weather'
import type { Position } from '../../utils/geo/position'
import { usableSeaLevelHpa } from '../../utils/weather/freshness'

const TICK_MS = 30_000

function onEachTick(listener: () => void): () => void {
    const timer = setInterval(listener, TICK_MS)
    return () => {
        clearInterval(timer)
    }
}

function lastTickMs(): number {
    return Math.floor(Date.now() / TICK_MS) * TICK_MS
}

/** The newest snapshot, with a slow clock by which a screen sees it age. It never fetches. */
export function useCachedWeather() {
    const [loaded, setLoaded] = useState(false)
    const snapshot = useNewestSnapshot()
    const nowMs = useSyncExternalStore(onEachTick, lastTickMs)
    useEffect(() => {
        void storedWeather.load().then(() => {
            setLoaded(true)
        })
    }, [])
    return { loaded, snapshot, nowMs }
}

/** The `p0` for a barometric altitude, in hPa: null without weather from near enough and lately. */
export function useSeaLevelPressure(position: Position | null): number | null {
    const { snapshot, nowMs } = useCachedWeather()
    return usableSeaLevelHpa(snapshot, position, nowMs)
}
