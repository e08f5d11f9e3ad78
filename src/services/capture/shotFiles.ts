// A shot's files, from the press of the shutter until its photo is saved.
import * as v from 'valibot'
import { parseJson } from '../../utils/json'
import { shotSchema, type Shot } from '../../utils/stamp/photo'
import { files } from '../files/files'
import {
    photoPath,
    shotPaths,
    SHOTS_FOLDER,
    thumbnailPath,
} from '../photos/paths'
import { readSidecar } from '../photos/sidecar'

const SHOT_VERSION = 1
const storedShotSchema = v.object({
    version: v.literal(SHOT_VERSION),
    shot: shotSchema,
})

/** A moment cannot be shot again, so a step that keeps it gets a second try. */
const twice = (step: () => Promise<void>) => step().catch(step)

export const keepFacts = (shot: Shot) =>
    twice(() =>
        files.write(
            shotPaths(shot.id).facts,
            JSON.stringify({ version: SHOT_VERSION, shot }),
        ),
    )

export const keepRawPicture = (id: string, uri: string) =>
    twice(() => files.adopt(uri, shotPaths(id).raw))

/** Null if the facts are missing or damaged. */
export async function readShot(id: string): Promise<Shot | null> {
    const path = shotPaths(id).facts
    if ((await files.size(path)) === null) return null
    const result = v.safeParse(
        storedShotSchema,
        parseJson(await files.readText(path)),
    )
    return result.success ? result.output.shot : null
}

export async function hasRawPicture(id: string): Promise<boolean> {
    return Boolean(await files.size(shotPaths(id).raw))
}

/** One byte a try, written before the try, so that one which kills the app is counted too. */
export const countTry = (id: string) => files.append(shotPaths(id).tries, '.')
export const triesSoFar = async (id: string) =>
    (await files.size(shotPaths(id).tries)) ?? 0

export async function unfinishedShotIds(): Promise<string[]> {
    return [
        ...new Set(
            (await files.list(SHOTS_FOLDER)).map((name) => name.split('.')[0]),
        ),
    ]
}

/** Removes a shot that never became a photo, with whatever a failed try left of one. */
export async function discardShot(id: string): Promise<void> {
    const shot = await readShot(id)
    if (shot && !(await readSidecar(photoPath(shot)))) {
        await files.remove(photoPath(shot))
        await files.remove(thumbnailPath(photoPath(shot)))
    }
    await removeShot(id)
}

export async function removeShot(id: string): Promise<void> {
    for (const path of Object.values(shotPaths(id))) await files.remove(path)
}
