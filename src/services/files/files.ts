import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { FileData, Files } from './types'

const rootOf = (path: string) =>
    path.startsWith('cache/') ? Paths.cache : Paths.document
const fileAt = (path: string) => new File(rootOf(path), path)
const folderAt = (path: string) => new Directory(rootOf(path), path)

function fileToWrite(path: string): File {
    const file = fileAt(path)
    file.parentDirectory.create({ intermediates: true, idempotent: true })
    return file
}

/** Much of expo-file-system is synchronous and throws; callers get a rejection either way. */
const promised = <T>(step: () => T | Promise<T>) => Promise.resolve().then(step)

/** On a full disk `File.write` stops short in silence on Android, and can crash on iOS. A handle throws. */
function openToWrite(path: string, mode: FileMode) {
    const file = fileToWrite(path)
    if (!file.exists) file.create()
    return file.open(mode)
}

async function put(path: string, data: FileData, mode: FileMode) {
    const handle = openToWrite(path, mode)
    try {
        await handle.writeBytes(
            typeof data === 'string' ? new TextEncoder().encode(data) : data,
        )
    } finally {
        handle.close()
    }
}

export const files: Files = {
    size: (path) =>
        promised(() => {
            const file = fileAt(path)
            return file.exists ? file.size : null
        }),
    readText: (path) => fileAt(path).text(),
    readBytes: (path) => fileAt(path).bytes(),
    readRange: async (path, start, length) => {
        const handle = fileAt(path).open(FileMode.ReadOnly)
        try {
            handle.offset = start
            return await handle.readBytes(length)
        } finally {
            handle.close()
        }
    },
    write: (path, data) => put(path, data, FileMode.Truncate),
    append: (path, data) => put(path, data, FileMode.Append),
    openWriter: async (path) => {
        const handle = await promised(() =>
            openToWrite(path, FileMode.Truncate),
        )
        return {
            write: (bytes) => handle.writeBytes(bytes),
            close: () =>
                promised(() => {
                    handle.close()
                }),
        }
    },
    move: (from, to) => files.adopt(fileAt(from).uri, to),
    adopt: (uri, path) =>
        promised(() =>
            new File(uri).move(fileToWrite(path), { overwrite: true }),
        ),
    take: async (uri) => {
        const file = new File(uri)
        const bytes = await file.bytes()
        file.delete()
        return bytes
    },
    remove: (path) =>
        promised(() => {
            const file = fileAt(path)
            if (file.exists) file.delete()
        }),
    removeFolder: (path) =>
        promised(() => {
            const folder = folderAt(path)
            if (folder.exists) folder.delete()
        }),
    list: (path) =>
        promised(() => {
            const folder = folderAt(path)
            return folder.exists ? folder.list().map((entry) => entry.name) : []
        }),
    openUri: (path) =>
        promised(() => ({ uri: fileAt(path).uri, release: () => undefined })),
    sha256: (path) => fileAt(path).digest('SHA-256'),
    freeBytes: () => promised(() => Paths.availableDiskSpace),
}
