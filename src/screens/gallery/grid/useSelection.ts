import { useState } from 'react'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { useBackButton } from './useBackButton'

type Photos = readonly StampedPhoto[]

/** Which photos are picked. It outlasts a change of the search, so that several searches can make one export. */
export function useSelection() {
    const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
    const has = ({ id }: StampedPhoto) => ids?.has(id) ?? false
    const end = () => {
        setIds(null)
    }
    // Going back ends the selection before it leaves the Gallery.
    useBackButton(ids !== null, end)

    return {
        active: ids !== null,
        has,
        start: () => {
            setIds(new Set())
        },
        end,
        /** Picks them all, or drops them if all were picked. */
        toggle: (photos: Photos) => {
            setIds((before) => {
                const after = new Set(before)
                const drop = photos.every(({ id }) => after.has(id))
                for (const { id } of photos) {
                    if (drop) after.delete(id)
                    else after.add(id)
                }
                return after
            })
        },
    }
}
export type Selection = ReturnType<typeof useSelection>
