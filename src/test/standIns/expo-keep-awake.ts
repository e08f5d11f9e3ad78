import { phonePart } from '../phone/world'

/** The screen stays on while any tag is held. */
export const wakeLocks = phonePart('wakeLocks', () => ({ tags: new Set() }))
// The locks die with the process that held them.
wakeLocks.tags.clear()

export async function activateKeepAwakeAsync(tag) {
    wakeLocks.tags.add(tag)
}

export async function deactivateKeepAwake(tag) {
    wakeLocks.tags.delete(tag)
}
