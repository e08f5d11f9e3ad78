import { useEffect } from 'react'

import { wholeDegrees } from '../../utils/geo/compassPoint'
import type { Position } from '../../utils/geo/position'
import {
    type Lens,
    type LensDirection,
    lensDirection,
} from '../../utils/heading/lensDirection'
import { earthFieldToday, recentSamples, watchHeading } from './heading'
import { usePolled } from './usePolled'

const PREVIEW_INTERVAL_MS = 500

/**
 * The way a lens faces at this moment, in whole degrees, or null if it cannot be trusted.
 * It reads the sensors that an enabled `useLensDirection` keeps running.
 */
export function lensDirectionNow(
    lens: Lens,
    position: Position | null,
): LensDirection | null {
    const direction = lensDirection(
        recentSamples(),
        lens,
        earthFieldToday(position),
        Date.now(),
    )
    return (
        direction && { ...direction, degrees: wholeDegrees(direction.degrees) }
    )
}

/** `lensDirectionNow` for a live preview, twice a second. The sensors run while `enabled`. */
export function useLensDirection(
    lens: Lens,
    position: Position | null,
    enabled: boolean,
): LensDirection | null {
    useEffect(
        () => (enabled ? watchHeading(() => undefined) : undefined),
        [enabled],
    )
    return usePolled(
        () => lensDirectionNow(lens, position),
        PREVIEW_INTERVAL_MS,
        enabled,
    )
}
