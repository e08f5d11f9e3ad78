import { formatOffset, wallClock } from '../format/dates'
import { formatPosition } from '../geo/coordinates'
import { disclosedFacts } from '../stamp/facts'
import type { StampedPhoto } from '../stamp/photo'

/** How a photo's file compares with the SHA-256 taken when it was saved. */
export type FileCheck = 'unchanged' | 'changed' | 'missing'

const rounded = (value: number | null | undefined, decimals: number) =>
    typeof value === 'number' ? Number(value.toFixed(decimals)) : null

/** All that the CSV and the KML say about a photo, by column. What is unknown or was switched off is null. */
export function exportRow(photo: StampedPhoto, file: string, check: FileCheck) {
    const { position, altitudeM, address, time, direction, note, mocked } =
        disclosedFacts(photo)
    return {
        file,
        time:
            time &&
            wallClock(time.instant, "yyyy-MM-dd'T'HH:mm:ss", time.offsetMin) +
                formatOffset(time.offsetMin),
        latitude: rounded(position?.lat, 6),
        longitude: rounded(position?.lon, 6),
        mgrs: position && formatPosition(position, 'MGRS'),
        altitude_m: rounded(altitudeM, 1),
        // Rounded up, so that it never claims more than the receiver did.
        accuracy_m: position && Math.ceil(position.accuracyM * 10) / 10,
        direction_deg: direction?.degrees ?? null,
        direction_reference:
            direction && `${direction.reference.toLowerCase()} north`,
        address,
        note,
        caption: photo.caption === '' ? null : photo.caption,
        sha256: photo.sha256,
        file_check: check,
        warning: mocked ? 'mocked position' : null,
    }
}
export type ExportRow = ReturnType<typeof exportRow>
