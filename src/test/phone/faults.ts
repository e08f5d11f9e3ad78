import { killProcess, phonePart } from './world'

/**
 * Every change to files or storage is a step, named like "write photos/a.json" or "setItem settings".
 * `when(step, index)` picks the steps that go wrong: they fail, or the process is killed during them.
 */
export const faults = phonePart('faults', () => ({
    steps: [],
    when: null,
    kind: 'fail',
}))

/** Counts a step. `partly` leaves behind what an interrupted step would. */
export function step(name, partly = () => undefined) {
    const index = faults.steps.push(name) - 1
    if (!faults.when?.(name, index)) return
    partly()
    if (faults.kind === 'kill') killProcess()
    throw new Error(`${name} failed`)
}
