import { cleanText, textProblem } from './typedText'

const NAME = { maxLength: 5, required: true }

it('cleans pasted text', () => {
    expect(cleanText('  Cafe\u0301\u00a0 du\nCol ', NAME)).toBe('Café du Col')
    expect(cleanText(' a\nb ', { maxLength: 5, multiline: true })).toBe('a\nb')
})

it.each([
    [' \n ', 'blank'],
    ['123456', 'tooLong'],
    [' 12345 ', null],
    ['🗻🗻🗻🗻🗻', null],
])('finds in %j the problem %s', (typed, problem) => {
    expect(textProblem(cleanText(typed, NAME), NAME)).toBe(problem)
})
