import { createHash } from 'node:crypto'
import { bytesAt, disk, freeBytes, makeFolders, pathOf } from '../phone/disk'
import { step } from '../phone/faults'
import { processGuard } from '../phone/world'

const alive = processGuard()
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'))

class Entry {
    constructor(...parts) {
        this.uri = parts
            .map((part) => (part.uri ?? part).replace(/\/$/, ''))
            .join('/')
    }
    get path() {
        if (!alive()) throw new Error('The process is dead')
        return pathOf(this.uri)
    }
    get name() {
        return this.uri.split('/').at(-1)
    }
    get parentDirectory() {
        return new Directory(parentOf(this.uri))
    }
    requireParent() {
        if (!disk.folders.has(parentOf(this.path)))
            throw new Error(`ENOENT: ${this.uri}`)
    }
}

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' }

function appendTo(path, bytes) {
    const room = freeBytes()
    const writeUpTo = (length) => {
        disk.files.set(
            path,
            Buffer.concat([disk.files.get(path), bytes.subarray(0, length)]),
        )
        disk.bytesWritten += length
    }
    step(`write ${path}`, () => writeUpTo(bytes.length >> 1))
    writeUpTo(Math.min(bytes.length, room))
    if (bytes.length > room) throw new Error('ENOSPC (No space left on device)')
}

export class File extends Entry {
    get exists() {
        return disk.files.has(this.path)
    }
    get size() {
        return disk.files.get(this.path)?.length ?? 0
    }
    async bytes() {
        disk.reads.push(this.path)
        return new Uint8Array(bytesAt(this.uri))
    }
    create() {
        this.requireParent()
        if (this.exists) throw new Error(`${this.uri} already exists`)
        disk.files.set(this.path, Buffer.alloc(0))
    }
    open(mode) {
        bytesAt(this.uri)
        if (mode === FileMode.Truncate)
            disk.files.set(this.path, Buffer.alloc(0))
        const readAll = () => this.bytes()
        return {
            offset: 0,
            async readBytes(length) {
                const start = this.offset
                const bytes = (await readAll()).slice(start, start + length)
                this.offset += bytes.length
                return bytes
            },
            writeBytes: async (bytes) => appendTo(this.path, bytes),
            close: () => undefined,
        }
    }
    async text() {
        return Buffer.from(await this.bytes()).toString()
    }
    async digest(algorithm) {
        return createHash(algorithm.replace('-', ''))
            .update(bytesAt(this.uri))
            .digest('hex')
    }
    async move(to, { overwrite = false } = {}) {
        const bytes = bytesAt(this.uri)
        to.requireParent()
        if (to.exists && !overwrite) throw new Error(`${to.uri} already exists`)
        step(`move ${to.path}`, () => disk.files.delete(to.path))
        disk.files.delete(this.path)
        disk.files.set(to.path, bytes)
        this.uri = to.uri
    }
    delete() {
        bytesAt(this.uri)
        step(`delete ${this.path}`)
        disk.files.delete(this.path)
    }
}

export class Directory extends Entry {
    get exists() {
        return disk.folders.has(this.path)
    }
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent)
            throw new Error(`${this.uri} already exists`)
        if (!intermediates) this.requireParent()
        makeFolders(this.path)
    }
    list() {
        if (!this.exists) throw new Error(`ENOENT: ${this.uri}`)
        const { path } = this
        const inside = (paths) =>
            [...paths].filter((entry) => parentOf(entry) === path).reverse()
        return [
            ...inside(disk.folders).map(
                (entry) => new Directory(disk.appFolder + entry),
            ),
            ...inside(disk.files.keys()).map(
                (entry) => new File(disk.appFolder + entry),
            ),
        ]
    }
    delete() {
        for (const entry of this.list()) entry.delete()
        disk.folders.delete(this.path)
    }
}

export const Paths = {
    get document() {
        return new Directory(disk.appFolder, 'documents')
    },
    get cache() {
        return new Directory(disk.appFolder, 'caches')
    },
    get availableDiskSpace() {
        return freeBytes()
    },
}
