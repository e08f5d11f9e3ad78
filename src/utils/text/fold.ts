/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ŋ: 'n',
    ŧ: 't',
    ə: 'a',
    ǝ: 'a',
    ς: 'σ',
}
const SPECIAL_LETTERS = new RegExp(
    `[${Object.keys(PLAIN_SPELLINGS).join('')}]`,
    'g',
)
const ACCENTS = /[\u0300-\u036f]/g
/** Keyboards swap these for one another, and names use them for the ʻokina and the ayn. */
const APOSTROPHES = /[`‘’ʻʼʾʿ]/g

/**
 * The form in which text is compared in a search: lower case, no accents, single spaces.
 * `'  Tromsø '` and `'TROMSO'` both fold to `'tromso'`.
 */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter])
        .replace(APOSTROPHES, "'")
        .replace(/\s+/g, ' ')
        .trim()
}
