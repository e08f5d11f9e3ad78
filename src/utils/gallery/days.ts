import type { StampedPhoto } from '../stamp/photo'

const DAY_MS = 86_400_000

export interface Day {
    /** Its midnight as if it were in UTC, so write it at offset 0. */
    readonly date: number
    readonly photos: readonly StampedPhoto[]
}

/** Groups photos, given newest first, by the date that the phone's clock showed at each shutter. */
export function groupByDay(photos: readonly StampedPhoto[]): Day[] {
    const byDate = new Map<number, StampedPhoto[]>()
    for (const photo of photos) {
        const clock = Date.parse(photo.createdAt) + photo.utcOffsetMin * 60_000
        const date = Math.floor(clock / DAY_MS) * DAY_MS
        const sameDay = byDate.get(date)
        if (sameDay) sameDay.push(photo)
        else byDate.set(date, [photo])
    }
    // After a flight to the west, a later photo can belong to an earlier date.
    return Array.from(byDate, ([date, ofDay]) => ({
        date,
        photos: ofDay,
    })).sort((a, b) => b.date - a.date)
}
