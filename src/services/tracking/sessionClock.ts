/** While a sensor is heard, the clock is read at least this often. */
const AWAKE_STEP_MS = 2500
/** Android naps between fixes, but never this long. */
const LONGEST_NAP_MS = 60_000
/** The two clocks may disagree by this much without either having been set. */
const SLACK_MS = 1000

/**
 * Seconds since Start. The wall clock can be set, and the monotonic one stands still while the
 * phone sleeps, so this follows the wall clock except across a step in which it was plainly set.
 */
export class SessionClock {
    private wallMs = Date.now()
    private steadyMs = performance.now()
    /** Session time minus a fix's own time, as seen in the promptest delivery so far. */
    private fixOffsetMs = Infinity
    private lastFixMs = -Infinity

    constructor(private elapsedMs = 0) {}

    nowS(): number {
        const wallStepMs = Date.now() - this.wallMs
        const steadyStepMs = performance.now() - this.steadyMs
        this.wallMs += wallStepMs
        this.steadyMs += steadyStepMs

        const aheadMs = wallStepMs - steadyStepMs
        const wasSet =
            aheadMs < -SLACK_MS ||
            (aheadMs > LONGEST_NAP_MS && steadyStepMs < AWAKE_STEP_MS)
        this.elapsedMs += wasSet ? steadyStepMs : wallStepMs
        if (wasSet) {
            this.fixOffsetMs = Infinity
            this.lastFixMs = -Infinity
        }
        return Math.max(this.elapsedMs, 0) / 1000
    }

    /**
     * Puts a delivery of fixes in order on this clock, each only once. Deliveries can be late or
     * repeated, and a fix may carry satellite time, which a wrongly set phone does not share.
     */
    place<F extends { readonly timestamp: string }>(
        fixes: readonly F[],
    ): { fix: F; timeS: number }[] {
        const nowMs = 1000 * this.nowS()
        const unseen = fixes
            .map((fix) => ({ fix, fixMs: Date.parse(fix.timestamp) }))
            .filter(({ fixMs }) => fixMs > this.lastFixMs)
            .sort((a, b) => a.fixMs - b.fixMs)
        const newest = unseen.at(-1)
        if (!newest) return []
        this.lastFixMs = newest.fixMs
        this.fixOffsetMs = Math.min(this.fixOffsetMs, nowMs - newest.fixMs)
        return unseen
            .map(({ fix, fixMs }) => ({
                fix,
                timeS: (fixMs + this.fixOffsetMs) / 1000,
            }))
            .filter(({ timeS }) => timeS >= 0)
    }
}
