import fc from 'fast-check'
import { foldText } from './fold'

it.each([
    ['  São   PAULO\n', 'sao paulo'],
    ['Tromsø', 'tromso'],
    ['ŁÓDŹ', 'lodz'],
    ['Gießen', 'giessen'],
    ['GIEẞEN', 'giessen'],
    ['İstanbul', 'istanbul'],
    ['Diyarbakır', 'diyarbakir'],
    ['Þórshöfn', 'thorshofn'],
    ['Đà Nẵng', 'da nang'],
    ['L’Aquila', "l'aquila"],
    ['Zu\u0308rich\u00a0West', 'zurich west'],
    ['ΒΌΛΟΣ', 'βολοσ'],
    ['東京', '東京'],
])('folds %j to %j', (text, folded) => {
    expect(foldText(text)).toBe(folded)
})

it('changes nothing the second time', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme' }), (text) => {
            expect(foldText(foldText(text))).toBe(foldText(text))
        }),
    )
})

it('ignores the case of every Latin letter', () => {
    for (let code = 0xc0; code < 0x180; code++) {
        const letter = String.fromCharCode(code)
        expect(foldText(letter.toUpperCase())).toBe(foldText(letter))
    }
})
