import { library } from '../phone/camera'
import { bytesAt } from '../phone/disk'
import { step } from '../phone/faults'

export async function getPermissionsAsync(writeOnly) {
    if (!writeOnly)
        throw new Error('The app declares no permission to read the library')
    return {
        granted: library.permission === 'granted',
        canAskAgain: library.permission !== 'refused',
    }
}

export function requestPermissionsAsync(writeOnly) {
    if (library.permission === 'unasked') {
        library.prompts += 1
        library.permission = library.answer
    }
    return getPermissionsAsync(writeOnly)
}

export const Asset = {
    async create(uri) {
        if (library.permission !== 'granted')
            throw new Error('Missing permission')
        step('copy to the library')
        return { id: `asset-${library.assets.push(bytesAt(uri))}` }
    },
}
