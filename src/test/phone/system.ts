import { phonePart } from './world'

export const system = phonePart('system', () => ({
    languages: ['en'],
    online: true,
    appState: 'active',
    /** The files that the share sheet was given: { name, bytes, mimeType }. */
    shared: [],
    listeners: new Set(),
}))

/** Listens to the system for as long as `alive` holds. */
export function listen(event, alive, callback) {
    const listener = { event, alive, callback }
    system.listeners.add(listener)
    return { remove: () => system.listeners.delete(listener) }
}

function emit(event, value) {
    for (const listener of [...system.listeners]) {
        if (listener.event === event && listener.alive())
            listener.callback(value)
    }
}

/** 'background' is the screen going off or another app coming forward. */
export function setAppState(state) {
    system.appState = state
    emit('appState', state)
}

export function setOnline(online) {
    system.online = online
    emit('network', online)
}
