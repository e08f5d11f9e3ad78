import { createHash } from 'node:crypto'
import { photoPath, sidecarPath, thumbnailPath } from '../services/photos/paths'

export const ALL_FIELDS = {
    coords: true,
    altitude: true,
    address: true,
    datetime: true,
    direction: true,
    note: true,
}

export const ZERMATT_FACTS = {
    createdAt: '2027-01-06T14:00:00.000Z',
    utcOffsetMin: 60,
    lat: 46.0207,
    lon: 7.7491,
    accuracyM: 5,
    altitudeM: 1608,
    mocked: false,
    address: 'Zermatt, Valais, Switzerland',
    direction: null,
    note: '',
    fields: ALL_FIELDS,
}

/** The record of the nth photo, ten minutes after the one before, whose file holds `jpeg`. */
export function photoRecord(n, changes = {}, jpeg = Buffer.from(`photo ${n}`)) {
    const record = {
        ...ZERMATT_FACTS,
        id: `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`,
        createdAt: new Date(
            Date.parse('2026-09-01T08:00:00Z') + n * 600_000,
        ).toISOString(),
        stampText: [
            '46.020700°N 7.749100°E',
            'Altitude 1608 m',
            'Zermatt, Valais, Switzerland',
        ],
        width: 3024,
        height: 4032,
        sizeBytes: jpeg.length,
        sha256: createHash('sha256').update(jpeg).digest('hex'),
        caption: '',
        libraryAssetId: null,
        ...changes,
    }
    return { ...record, fileUri: photoPath(record) }
}

/** The files that saving a photo leaves, by path. */
export const photoFiles = (photo, jpeg, thumbnail = jpeg) => ({
    [photo.fileUri]: jpeg,
    [thumbnailPath(photo.fileUri)]: thumbnail,
    [sidecarPath(photo.fileUri)]: JSON.stringify({ version: 1, photo }),
})
