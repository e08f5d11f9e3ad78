import { TurboModuleRegistry } from 'react-native'

/** Expo Go has no MapLibre. Importing it there would be a fatal error that no `catch` sees. */
export async function loadCanvas() {
    if (!TurboModuleRegistry.get('MLRNMapViewModule'))
        throw new Error('This build has no MapLibre')
    return import('./MapCanvas')
}
