import { create } from 'zustand'
import type { Fix } from '../utils/geo/fix'

/** 'unknown' until the system has answered; 'off' is the phone's own location switch. */
export type LocationAccess =
    'unknown' | 'unasked' | 'refused' | 'off' | 'approximate' | 'precise'

interface LocationState {
    readonly access: LocationAccess
    /** Where the phone is now, or null if the last fix is too old to say. */
    readonly fix: Fix | null
    /** The last fix, however old. */
    readonly lastFix: Fix | null
}

export const useLocationState = create<LocationState>(() => ({
    access: 'unknown',
    fix: null,
    lastFix: null,
}))

export function givesFixes(access: LocationAccess): boolean {
    return access === 'precise' || access === 'approximate'
}
