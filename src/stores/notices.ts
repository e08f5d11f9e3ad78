import { create } from 'zustand'

interface Notice {
    readonly text: string
}

/** The message that the snackbar shows. */
export const useNotice = create<{ notice: Notice | null }>(() => ({
    notice: null,
}))

export function showNotice(text: string): void {
    useNotice.setState({ notice: { text } })
}

export function dismissNotice(): void {
    useNotice.setState({ notice: null })
}
