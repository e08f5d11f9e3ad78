import fc from 'fast-check'

const TROUBLE = [
    ...['=1+1', '+', '-', '@', '\t', '\r', '\n', '"', "'", ',', ';', ' '],
    ...['<b>', '&', '&amp;', ']]>', '$[name]', '\0', 'é', '🥾'],
]

/** Text as a user might type or paste it, rich in what means something to a spreadsheet or to XML. */
export const arbitraryText = fc.string({
    minLength: 1,
    unit: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...TROUBLE) },
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
})
