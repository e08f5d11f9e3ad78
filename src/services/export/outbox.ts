// What was handed to the share sheet. The other app may read it long after the sheet has closed,
// so it stays until the next of its kind or the next launch.
import { once } from '../../utils/once'
import { files } from '../files/files'

const OUTBOX = 'cache/outbox'
export const ZIP_FOLDER = `${OUTBOX}/zip`
export const SINGLE_PHOTO_FOLDER = `${OUTBOX}/photo`

/** Never rejects: what is left is tried again next time, and the system clears the cache too. */
export const clearFolder = (folder: string) =>
    files.removeFolder(folder).catch(() => undefined)

/** Removes what earlier runs handed over, once a launch. */
export const clearOldOutbox = once(() => clearFolder(OUTBOX))
