export const PHOTOS_FOLDER = 'photos'
export const SHOTS_FOLDER = 'shots'

/** A folder a day keeps each listing short. A name holds no time, since it leaves the phone with the file. */
export function photoPath({
    id,
    createdAt,
}: {
    id: string
    createdAt: string
}): string {
    return `${PHOTOS_FOLDER}/${createdAt.slice(0, 10)}/${id}.jpg`
}

export const thumbnailPath = (fileUri: string) =>
    fileUri.replace(/\.jpg$/, '.thumb.jpg')
export const sidecarPath = (fileUri: string) =>
    fileUri.replace(/\.jpg$/, '.json')

/** The files of a shot that is not finished, in the order in which to delete them. */
export function shotPaths(id: string) {
    return {
        raw: `${SHOTS_FOLDER}/${id}.jpg`,
        tries: `${SHOTS_FOLDER}/${id}.tries`,
        facts: `${SHOTS_FOLDER}/${id}.json`,
    }
}
