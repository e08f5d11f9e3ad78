import { files } from '../files/files'

/** About what a raw picture, its render and the finished photo take together. */
const ROOM_FOR_A_PHOTO = 30e6

/** By the free space, since the system's own error texts are translated. */
export async function isDiskFull(): Promise<boolean> {
    return (await files.freeBytes().catch(() => Infinity)) < ROOM_FOR_A_PHOTO
}
