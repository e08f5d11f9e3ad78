// The browser keeps the app's files in its origin-private file system.
import type { FileData, Files } from './types'

interface MovableHandle extends FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>
}

async function folderAt(names: string[], create: boolean) {
    let folder = await navigator.storage.getDirectory()
    for (const name of names)
        folder = await folder.getDirectoryHandle(name, { create })
    return folder
}

async function locate(path: string, create = false) {
    const names = path.split('/')
    const name = names.pop() ?? ''
    return { folder: await folderAt(names, create), name }
}

async function handleAt(path: string, create = false) {
    const { folder, name } = await locate(path, create)
    return (await folder.getFileHandle(name, { create })) as MovableHandle
}

export const fileAt = async (path: string) => (await handleAt(path)).getFile()

const ifMissing =
    <T>(value: T) =>
    (error: unknown): T => {
        if (error instanceof DOMException && error.name === 'NotFoundError')
            return value
        throw error
    }

async function put(path: string, data: FileData, append: boolean) {
    const handle = await handleAt(path, true)
    const position = append ? (await handle.getFile()).size : 0
    const stream = await handle.createWritable({ keepExistingData: append })
    await stream.write({ type: 'write', position, data })
    await stream.close()
}

const removeEntry = (path: string) =>
    locate(path)
        .then(({ folder, name }) =>
            folder.removeEntry(name, { recursive: true }),
        )
        .catch(ifMissing(undefined))

export const files: Files = {
    size: (path) => fileAt(path).then((file) => file.size, ifMissing(null)),
    readText: async (path) => (await fileAt(path)).text(),
    readBytes: async (path) =>
        new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    readRange: async (path, start, length) => {
        const range = (await fileAt(path)).slice(start, start + length)
        return new Uint8Array(await range.arrayBuffer())
    },
    write: (path, data) => put(path, data, false),
    append: (path, data) => put(path, data, true),
    openWriter: async (path) => (await handleAt(path, true)).createWritable(),
    move: async (from, to) => {
        const { folder, name } = await locate(to, true)
        await (await handleAt(from)).move(folder, name)
    },
    adopt: async (uri, path) => put(path, await files.take(uri), false),
    // In a browser a temporary file is a data URI, which fetch decodes five times more slowly.
    take: (uri) =>
        Promise.resolve(Uint8Array.fromBase64(uri.slice(uri.indexOf(',') + 1))),
    remove: removeEntry,
    removeFolder: removeEntry,
    list: (path) =>
        folderAt(path.split('/'), false).then(
            (folder) => Array.fromAsync(folder.keys()),
            ifMissing([]),
        ),
    openUri: async (path) => {
        const uri = URL.createObjectURL(await fileAt(path))
        return {
            uri,
            release: () => {
                URL.revokeObjectURL(uri)
            },
        }
    },
    sha256: async (path) => {
        const digest = await crypto.subtle.digest(
            'SHA-256',
            await files.readBytes(path),
        )
        return Array.from(new Uint8Array(digest), (byte) =>
            byte.toString(16).padStart(2, '0'),
        ).join('')
    },
    freeBytes: async () => {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate()
        return quota - usage
    },
}
