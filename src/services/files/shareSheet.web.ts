import { fileAt } from './files.web'

/** Where the browser cannot share such a file, it downloads it. */
export async function openShareSheet(
    path: string,
    mimeType: string,
): Promise<void> {
    const stored = await fileAt(path)
    const file = new File([stored], stored.name, { type: mimeType })
    if ('canShare' in navigator && navigator.canShare({ files: [file] })) {
        await navigator.share({ files: [file] }).catch((error: unknown) => {
            const cancelled =
                error instanceof DOMException && error.name === 'AbortError'
            if (!cancelled) download(file)
        })
    } else {
        download(file)
    }
}

function download(file: File) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(file)
    link.download = file.name
    link.click()
}
