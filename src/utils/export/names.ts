// A name or a file date would give away a time that the stamp leaves out, so both come from the disclosed facts.
import { wallClock } from '../format/dates'
import { disclosedFacts } from '../stamp/facts'
import type { StampedPhoto } from '../stamp/photo'

/** The dates that a ZIP can hold. */
const FIRST_ZIP_YEAR = 1980
const LAST_ZIP_YEAR = 2099

function clockAtShutter(photo: StampedPhoto, pattern: string): string | null {
    const { time } = disclosedFacts(photo)
    return time && wallClock(time.instant, pattern, time.offsetMin)
}

/** "2027-01-06_15-00-00.jpg", or "photo-3f9a1c07.jpg" where the time was switched off. */
export function photoName(photo: StampedPhoto): string {
    const time = clockAtShutter(photo, 'yyyy-MM-dd_HH-mm-ss')
    return time ? `${time}.jpg` : `photo-${photo.id.slice(-8)}.jpg`
}

/** Oldest first. The number keeps that order within a second, across time zones, and where there is no time. */
export function numberedNames(photos: readonly StampedPhoto[]) {
    const digits = Math.max(3, String(photos.length).length)
    return [...photos]
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
        .map((photo, index) => ({
            photo,
            name: `${String(index + 1).padStart(digits, '0')}_${photoName(photo)}`,
        }))
}

/** "photos_2027-01-06.zip", with a second date if the photos span several days. */
export function archiveName(photos: readonly StampedPhoto[]): string {
    const days = photos
        .flatMap((photo) => clockAtShutter(photo, 'yyyy-MM-dd') ?? [])
        .sort((a, b) => Date.parse(a) - Date.parse(b))
    const ends = new Set([...days.slice(0, 1), ...days.slice(-1)])
    return `${['photos', ...ends].join('_')}.zip`
}

/** A ZIP holds a clock reading with no zone, which fflate takes from a Date's local fields. */
export function entryDate(photo?: StampedPhoto): Date {
    const clock = photo && clockAtShutter(photo, "yyyy-MM-dd'T'HH:mm:ss")
    const date = new Date(clock ?? NaN)
    const year = date.getFullYear()
    return year >= FIRST_ZIP_YEAR && year <= LAST_ZIP_YEAR
        ? date
        : new Date(FIRST_ZIP_YEAR, 0, 1, 12)
}
