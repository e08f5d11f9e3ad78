import { create } from 'zustand'

interface StampingState {
    /** The ids of the shots that are safe on disk and still to be stamped, oldest first. */
    readonly waiting: readonly string[]
    /** Those that could not be stamped. They are kept, and tried again. */
    readonly failed: readonly string[]
}

export const useStamping = create<StampingState>(() => ({
    waiting: [],
    failed: [],
}))
