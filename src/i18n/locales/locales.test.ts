import { de } from './de'
import { en } from './en'

const slots = (texts, path = '') =>
    Object.entries(texts).flatMap(([key, text]) =>
        typeof text === 'string'
            ? `${path}${key}: ${(text.match(/{{\w+/g) ?? []).sort().join()}`
            : slots(text, `${path}${key}.`),
    )

it('has every text in German, with the same placeholders', () => {
    expect(slots(de).sort()).toEqual(slots(en).sort())
})
