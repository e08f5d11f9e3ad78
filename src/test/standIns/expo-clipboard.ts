import { phonePart } from '../phone/world'

export const clipboard = phonePart('clipboard', () => ({ text: '' }))

/** On both phones it always resolves to true. */
export async function setStringAsync(text) {
    clipboard.text = text
    return true
}
