import type { ViewInstance } from 'react-native'
import { create } from 'zustand'
import type { StampCorner } from '../../utils/stamp/fields'
import type { Size } from '../../utils/size'
import type { Picture } from './renderer'

/** What the off-screen stage is to draw. */
export interface Scene {
    readonly id: number
    readonly source: Picture['source']
    /** In dp. */
    readonly size: Size
    readonly lines: readonly string[]
    readonly corner: StampCorner
    readonly onDrawn: (view: ViewInstance) => void
}

export const useStage = create<{ scene: Scene | null }>(() => ({ scene: null }))
