import { type LiveSession, useTracking } from '../../stores/altitude'
import { AscentTracker } from '../../utils/altitude/ascentTracker'
import { barometricAltitudeM } from '../../utils/altitude/barometricAltitude'
import {
    type AltitudePoint,
    MAX_POINTS,
    type Reading,
} from '../../utils/altitude/point'
import { Sampler } from '../../utils/altitude/sampler'
import {
    type AltitudeSession,
    type StopCause,
    stoppedSession,
} from '../../utils/altitude/session'
import type { Fix } from '../../utils/geo/fix'
import { createPointWriter } from './pointFile'
import { SessionClock } from './sessionClock'

export const LIVE_SPAN_S = 30 * 60

/** One running session: readings go in; points go to its file, and figures to the store. */
export class Recording {
    readonly clock: SessionClock
    private readonly sampler: Sampler
    private readonly tracker: AscentTracker
    private readonly write: ReturnType<typeof createPointWriter>
    private readonly heardS = { barometer: -Infinity, gps: -Infinity }
    private hasUnsavedPoints = false
    private isFinished = false

    /** @param points Those of an earlier process, when the system has restarted the app. */
    constructor(
        readonly session: AltitudeSession,
        private readonly points: AltitudePoint[] = [],
    ) {
        const lastS = points.at(-1)?.timeS
        const sinceStartMs = Date.now() - Date.parse(session.startedAt)
        this.clock = new SessionClock(
            Math.max(sinceStartMs, 1000 * (lastS ?? 0)),
        )
        this.sampler = new Sampler(lastS)
        this.tracker = new AscentTracker(points)
        this.write = createPointWriter(session.id)
        this.publish()
    }

    get isFull(): boolean {
        return this.points.length >= MAX_POINTS
    }

    /** Resolves once the points that it made are written. */
    addPressure(pressureHpa: number): Promise<void> {
        const baroAltM = barometricAltitudeM(
            pressureHpa,
            this.session.seaLevelHpa ?? undefined,
        )
        return this.add([{ timeS: this.clock.nowS(), pressureHpa, baroAltM }])
    }

    addFixes(fixes: readonly Fix[]): Promise<void> {
        return this.add(
            this.clock.place(fixes).map(({ fix, timeS }) => ({
                timeS,
                gpsAltM: fix.altitudeM,
                gpsAccuracyM: fix.altitudeAccuracyM,
                speedMs: fix.speedMs,
            })),
        )
    }

    /** Takes no more readings, and resolves to the session's final record. */
    async finish(
        cause: StopCause,
    ): Promise<{ session: AltitudeSession; isSaved: boolean }> {
        this.isFinished = true
        const isSaved = await this.write(this.keep(this.sampler.finish()))
        const { totals } = this.tracker.read(0)
        return {
            session: stoppedSession(
                this.session,
                cause,
                totals,
                this.points.at(-1),
            ),
            isSaved,
        }
    }

    private async add(readings: readonly Reading[]): Promise<void> {
        if (this.isFinished) return
        const points = readings.flatMap((reading) =>
            this.keep(this.sampler.add(reading)),
        )
        if (points.length === 0) return
        this.hasUnsavedPoints = !(await this.write(points))
        this.publish()
    }

    private keep(point: AltitudePoint | null): AltitudePoint[] {
        if (!point || this.isFull) return []
        this.points.push(point)
        this.tracker.add(point)
        if (point.pressureHpa !== null) this.heardS.barometer = point.timeS
        if (point.gpsAltM !== null) this.heardS.gps = point.timeS
        return [point]
    }

    private publish(): void {
        if (this.isFinished) return
        const live: LiveSession = {
            ...this.tracker.read(LIVE_SPAN_S),
            heardS: { ...this.heardS },
            hasUnsavedPoints: this.hasUnsavedPoints,
        }
        useTracking.setState({ live })
    }
}
