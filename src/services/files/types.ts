export type FileData = string | Uint8Array<ArrayBuffer>

/** A URI that images and the system can load, valid until it is released. */
interface OpenUri {
    readonly uri: string
    readonly release: () => void
}

interface FileWriter {
    readonly write: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>
    readonly close: () => Promise<void>
}

/**
 * The app's own files. A path is relative to the app's folder, which can move between launches;
 * one under `cache/` lies where the system makes no backup and may clear it. Folders are made as needed.
 */
export interface Files {
    /** In bytes, or null if there is no such file. */
    size(path: string): Promise<number | null>
    readText(path: string): Promise<string>
    readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>
    /** Up to `length` bytes from `start` on; none past the end. */
    readRange(
        path: string,
        start: number,
        length: number,
    ): Promise<Uint8Array<ArrayBuffer>>
    /** Not atomic: a kill can leave a part of the data. */
    write(path: string, data: FileData): Promise<void>
    append(path: string, data: FileData): Promise<void>
    /** Starts the file anew, for content that is too large to hold in memory. */
    openWriter(path: string): Promise<FileWriter>
    /** Replaces `to`. A kill can leave `to` deleted and `from` not yet moved. */
    move(from: string, to: string): Promise<void>
    /** Takes over a temporary file that the camera or a renderer made. */
    adopt(uri: string, path: string): Promise<void>
    /** Reads such a temporary file, and deletes it. */
    take(uri: string): Promise<Uint8Array<ArrayBuffer>>
    /** Does nothing if there is no such file. */
    remove(path: string): Promise<void>
    removeFolder(folder: string): Promise<void>
    /** The names of a folder's files and folders; none if it does not exist. */
    list(folder: string): Promise<string[]>
    openUri(path: string): Promise<OpenUri>
    /** In lower-case hex. */
    sha256(path: string): Promise<string>
    freeBytes(): Promise<number>
}
