import { useEffect, useState } from 'react'
import { files } from './files'

/** A URI for one of the app's files: undefined while it opens, null if the file is gone. */
export function useFileUri(path: string): string | null | undefined {
    const [opened, setOpened] = useState<{ path: string; uri: string | null }>()

    useEffect(() => {
        let wanted = true
        const opening = files
            .size(path)
            .then((size) => (size === null ? null : files.openUri(path)))
            .catch(() => null)
        void opening.then((open) => {
            if (wanted) setOpened({ path, uri: open?.uri ?? null })
        })
        return () => {
            wanted = false
            void opening.then((open) => open?.release())
        }
    }, [path])

    return opened?.path === path ? opened.uri : undefined
}
