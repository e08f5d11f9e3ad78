/** A browser has no device library. */
export function copyToLibrary(): Promise<null> {
    return Promise.resolve(null)
}
