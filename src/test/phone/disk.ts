import { phonePart } from './world'

export const disk = phonePart('disk', () => ({
    /** iOS moves it when the app is updated. */
    appFolder: 'file:///data/install-1/',
    /** Buffers, by their path under the app's folder: "documents/photos/…", "caches/…". */
    files: new Map(),
    folders: new Set(['documents', 'caches']),
    capacity: 64e9,
    /** AsyncStorage. */
    rows: new Map(),
    /** The keys read and the files read, in order. */
    reads: [],
    bytesWritten: 0,
}))

export function freeBytes() {
    let used = 0
    for (const bytes of disk.files.values()) used += bytes.length
    return Math.max(0, disk.capacity - used)
}

export function pathOf(uri) {
    if (!uri.startsWith(disk.appFolder))
        throw new Error(`No permission for ${uri}`)
    return uri.slice(disk.appFolder.length).replace(/\/$/, '')
}

export function bytesAt(uri) {
    const bytes = disk.files.get(pathOf(uri))
    if (!bytes) throw new Error(`ENOENT: ${uri}`)
    return bytes
}

export function makeFolders(path) {
    path.split('/').forEach((_, i, names) =>
        disk.folders.add(names.slice(0, i + 1).join('/')),
    )
}

/** Puts a file there as another library, or an earlier run of the app, would. Returns its URI. */
export function putFile(path, content) {
    makeFolders(path.slice(0, path.lastIndexOf('/')))
    disk.files.set(path, Buffer.from(content))
    return disk.appFolder + path
}

export function putRow(key, value) {
    disk.rows.set(key, JSON.stringify({ version: 1, state: { value } }))
}

export function rowValue(key) {
    return JSON.parse(disk.rows.get(key)).state.value
}
