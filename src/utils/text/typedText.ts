/** What a typed field accepts. */
export interface TextRule {
    readonly maxLength: number
    readonly required?: boolean
    readonly multiline?: boolean
}

/** Typed or pasted text as it is stored: trimmed, with composed accents, and on one line unless allowed more. */
export function cleanText(typed: string, rule: TextRule): string {
    const text = typed.normalize('NFC').trim()
    return rule.multiline ? text : text.replace(/\s+/g, ' ')
}

/** Counts code points, so that an emoji is not two characters. */
export function textLength(text: string): number {
    return Array.from(text).length
}

/** Why cleaned text breaks its rule, or null if it does not. */
export function textProblem(
    text: string,
    rule: TextRule,
): 'blank' | 'tooLong' | null {
    if (rule.required && text === '') return 'blank'
    return textLength(text) > rule.maxLength ? 'tooLong' : null
}
