import { isPoorAccuracy } from '../geo/fix'
import type { Position } from '../geo/position'
import { disclosedFacts, type Facts } from './facts'

/** How the stamp's figures and words are written, in the user's formats and language. */
export interface StampWording {
    readonly position: (position: Position) => string
    readonly accuracy: (metres: number) => string
    readonly altitude: (metres: number | null) => string
    readonly direction: (direction: NonNullable<Facts['direction']>) => string
    readonly time: (instant: string, offsetMin: number) => string
    readonly noFix: string
    readonly noAddress: string
    readonly mocked: string
}

function placeLines(facts: Facts, wording: StampWording): (string | false)[] {
    const { fields, accuracyM } = facts
    if (!fields.coords && !fields.altitude && !fields.address) return []
    if (accuracyM === null) return [wording.noFix]
    const { position, altitudeM, address, mocked } = disclosedFacts(facts)
    // The flag stays when the coordinates are off, since altitude and address come from the same fix.
    const positionLine = [
        position && wording.position(position),
        isPoorAccuracy(accuracyM) && wording.accuracy(accuracyM),
    ]
    return [
        positionLine.filter(Boolean).join(' '),
        mocked && wording.mocked,
        fields.altitude && wording.altitude(altitudeM),
        fields.address && (address ?? wording.noAddress),
    ]
}

/** The text of a stamp, top to bottom. */
export function stampLines(facts: Facts, wording: StampWording): string[] {
    const { direction, time, note } = disclosedFacts(facts)
    return [
        ...placeLines(facts, wording),
        direction && wording.direction(direction),
        time && wording.time(time.instant, time.offsetMin),
        note,
    ].filter((line): line is string => Boolean(line))
}
