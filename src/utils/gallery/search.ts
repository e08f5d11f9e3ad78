import type { StampedPhoto } from '../stamp/photo'
import { foldText } from '../text/fold'

/** Folding costs far more than comparing. An edit makes a new record, so nothing here goes stale. */
const foldedTexts = new WeakMap<StampedPhoto, string>()

function searchableText(photo: StampedPhoto): string {
    let text = foldedTexts.get(photo)
    if (text === undefined) {
        text = foldText([photo.caption, photo.note, photo.address].join(' '))
        foldedTexts.set(photo, text)
    }
    return text
}

/** The photos that have every word of the query somewhere in their caption, note or address. */
export function searchPhotos(
    photos: readonly StampedPhoto[],
    query: string,
): readonly StampedPhoto[] {
    const words = foldText(query).split(/[ ,;]/).filter(Boolean)
    if (words.length === 0) return photos
    return photos.filter((photo) => {
        const text = searchableText(photo)
        return words.every((word) => text.includes(word))
    })
}
