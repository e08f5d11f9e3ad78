import type { Position } from '../geo/position'
import { foldText } from '../text/fold'

/** A name in each of the app's languages, so that a stored place outlives a change of language. */
export interface Localised {
    readonly en: string
    readonly de: string
}

/** A city, town or village. Its position is its centre. */
export interface Place extends Position {
    readonly name: Localised
    /** Region and country, such as "Valais, Switzerland". */
    readonly area: Localised
    /** Within this distance of the centre, a point counts as inside the place. */
    readonly radiusM: number
}

/** Denser than most cities are, so that "inside" errs towards saying too little. */
const PEOPLE_PER_KM2 = 8000
const MIN_RADIUS_M = 1000
const MAX_RADIUS_M = 15_000

/** How far a place reaches, judged by its population: the data has no outlines. */
export function radiusOf(population: number): number {
    const radiusM = 1000 * Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI)
    return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, Math.round(radiusM)))
}

/** The form in which names are searched: folded, without apostrophes, other punctuation as spaces. */
export function searchKey(text: string): string {
    return foldText(text)
        .replaceAll("'", '')
        .replace(/[ -/:-@[-`{-~\u2010-\u201f]+/g, ' ')
        .trim()
}
