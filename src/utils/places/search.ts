import { SEPARATOR } from './digits'
import { type Place, searchKey } from './place'
import {
    ALIAS_MARK,
    type Entry,
    placeAt,
    type PlaceIndex,
    regionOf,
    SECTION_SIZE,
    sizeOf,
    SIZES_PER_DOUBLING,
} from './placeIndex'

const MAX_RESULTS = 20
const MAX_WORDS = 8
const MIN_NAME_LENGTH = 2
/** A shorter name must be a whole word, as in "Au, Austria": too many places start with any two letters. */
const MIN_PREFIX_LENGTH = 3
/** Shorter, and "Que" would find every "Qu". */
const MIN_UMLAUT_NAME_LENGTH = 4

/** A whole name counts like 32 times the people, and its start like twice: Bern before San Bernardino. */
const WHOLE_NAME_BONUS = 5 * SIZES_PER_DOUBLING
const NAME_START_BONUS = SIZES_PER_DOUBLING
/** A section's population is not kept; it ranks like a town of a thousand. */
const SECTION_RANK = 10 * SIZES_PER_DOUBLING

const SAME_WORDS = [
    ['st', 'saint', 'sankt'],
    ['mt', 'mount'],
    ['ft', 'fort'],
]

interface Hit extends Entry {
    readonly rank: number
}

/**
 * The places with a word that starts as the query does, large ones first.
 * Words at the end may name the region or country instead: "Paris, Texas", "portland or".
 */
export function searchPlaces(index: PlaceIndex, query: string): Place[] {
    const words = searchKey(query).split(' ')
    if (words.length > MAX_WORDS) return []

    for (let nameWords = words.length; nameWords > 0; nameWords--) {
        const isInArea = areaTest(index, words.slice(nameWords))
        const hits = spellingsOf(words.slice(0, nameWords)).flatMap((name) =>
            findName(index, name, isInArea),
        )
        if (hits.length > 0) return best(hits).map((hit) => placeAt(index, hit))
    }
    return []
}

/** The name as typed, with "St" for "Saint" and the like, and with "ue" taken as "ü". */
function spellingsOf([first, ...rest]: string[]) {
    const same = SAME_WORDS.find((group) => group.includes(first))
    const firsts = same && rest.length > 0 ? same : [first]
    const names = firsts.map((word) => [word, ...rest].join(' '))
    const withUmlauts = names
        .map((name) => name.replace(/([aou])e/g, '$1'))
        .filter((name) => name.length >= MIN_UMLAUT_NAME_LENGTH)
    return [...new Set([...names, ...withUmlauts])].filter(
        (name) => name.length >= MIN_NAME_LENGTH,
    )
}

function findName(
    index: PlaceIndex,
    name: string,
    isInArea: (entry: Entry) => boolean,
): Hit[] {
    const hits: Hit[] = []
    const mayGoOn = name.length >= MIN_PREFIX_LENGTH
    index.keys.forEach((keys, band) => {
        let at = keys.indexOf(name)
        if (at === -1) return
        let row = 0
        let rowEnd = keys.indexOf(SEPARATOR)
        for (; at !== -1; at = keys.indexOf(name, at + 1)) {
            const before = at === 0 ? SEPARATOR : keys[at - 1]
            if (!isWordEdge(before)) continue
            const after = keys[at + name.length]
            if (!mayGoOn && !isWordEdge(after)) continue
            while (rowEnd < at) {
                rowEnd = keys.indexOf(SEPARATOR, rowEnd + 1)
                row++
            }

            const entry = { band, row }
            if (!isInArea(entry)) continue
            const size = sizeOf(index, entry)
            const rank =
                (size === SECTION_SIZE ? SECTION_RANK : size) +
                bonus(before, after)
            hits.push({ band, row, rank })
        }
    })
    return hits
}

function isNameEdge(character: string) {
    return character === SEPARATOR || character === ALIAS_MARK
}

function isWordEdge(character: string) {
    return (
        character === ' ' || character === SEPARATOR || character === ALIAS_MARK
    )
}

function bonus(before: string, after: string) {
    if (!isNameEdge(before)) return 0
    return isNameEdge(after) ? WHOLE_NAME_BONUS : NAME_START_BONUS
}

/** Whether each of the words starts a word in a place's region or country, in either language. */
function areaTest(index: PlaceIndex, words: string[]) {
    const verdicts = new Map<readonly string[], boolean>()
    return (entry: Entry) => {
        if (words.length === 0) return true
        const region = regionOf(index, entry)
        let verdict = verdicts.get(region)
        if (verdict === undefined) {
            const names = [...region, ...index.countries[region[0]]]
            const area = ` ${searchKey(names.join(' '))}`
            verdict = words.every((word) => area.includes(` ${word}`))
            verdicts.set(region, verdict)
        }
        return verdict
    }
}

/** The top of the ranking, each place once. Ranks are small whole numbers, so buckets beat a sort. */
function best(hits: Hit[]): Hit[] {
    const byRank: Hit[][] = []
    for (const hit of hits) {
        byRank[hit.rank] ??= []
        byRank[hit.rank].push(hit)
    }

    const chosen: Hit[] = []
    for (const hit of byRank.flat().reverse()) {
        if (chosen.length === MAX_RESULTS) break
        if (
            !chosen.some(
                ({ band, row }) => band === hit.band && row === hit.row,
            )
        )
            chosen.push(hit)
    }
    return chosen
}
