// A test's phone outlives the app's process, so its state lives outside the module registry.
const world = (globalThis.testPhone ??= { parts: new Map(), process: 0 })

/** A part of the phone: it keeps its state across restarts of the app, and is new for each test. */
export function phonePart(name, create) {
    if (!world.parts.has(name))
        world.parts.set(name, { state: create(), create })
    return world.parts.get(name).state
}

export function resetPhone() {
    for (const { state, create } of world.parts.values())
        Object.assign(state, create())
}

/** Call it while a stand-in loads. It tells whether the process that loaded it still runs. */
export function processGuard() {
    const born = world.process
    return () => world.process === born
}

/** The app dies where it stands: its timers stop, and nothing it still tries reaches the phone. */
export function killProcess() {
    world.process += 1
    // Clearing the timers also winds the fake clock back.
    const now = Date.now()
    jest.clearAllTimers()
    jest.setSystemTime(now)
}

/** What a dead process gets for an answer. */
export const never = () => new Promise(() => undefined)
