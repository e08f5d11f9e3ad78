import fc from 'fast-check'
import { searchKey } from './place'
import { readSpelling, writeSpelling } from './spelling'

it('needs no patch for a name that is its key with capitals', () => {
    expect(writeSpelling('new york', 'New York')).toBe('')
})

it('keeps only the letters that differ', () => {
    expect(writeSpelling('zurich', 'Zürich').slice(2)).toBe('ü')
})

it('gives back any name', () => {
    const names = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120 })
    fc.assert(
        fc.property(names, (name) => {
            const key = searchKey(name)
            expect(readSpelling(key, writeSpelling(key, name))).toBe(name)
        }),
    )
})
