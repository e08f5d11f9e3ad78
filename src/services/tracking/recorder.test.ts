import { PermissionsAndroid, Platform } from 'react-native'

import { startProcess } from '../../test/app'
import { pressureAt } from '../../test/outings'
import { disk, putFile, rowValue } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { gps, ZERMATT } from '../../test/phone/gps'
import { sensors } from '../../test/phone/sensors'
import { setAppState } from '../../test/phone/system'
import { wakeLocks } from '../../test/standIns/expo-keep-awake'
import { scheduler } from '../../test/standIns/expo-task-manager'
import { AscentTracker } from '../../utils/altitude/ascentTracker'
import { logLine, parseLog } from '../../utils/altitude/pointLog'

const wait = (seconds) => jest.advanceTimersByTimeAsync(1000 * seconds)
const stored = () => rowValue('altitudeSessions:1')
const logPath = () => `documents/altitude/${stored()[0].id}.log`
const loggedPoints = () => parseLog(disk.files.get(logPath()).toString())
const isRunningAnything = () =>
    gps.tasks.size +
        gps.watches.size +
        sensors.running.size +
        wakeLocks.tags.size >
    0

/** A new process, as the system starts it. */
function boot() {
    startProcess()
    const recorder = require('./recorder')
    const { useTracking } = require('../../stores/altitude')
    return {
        start: (hasPressure = sensors.hasBarometer) =>
            require('./startTracking').startTracking({
                hasPressure,
                seaLevelHpa: null,
            }),
        stop: recorder.stopRecording,
        open: recorder.stopKilledSession,
        live: () => useTracking.getState().live,
        notice: () =>
            require('../../stores/notices').useNotice.getState().notice?.text,
    }
}

async function started() {
    const app = boot()
    await app.start()
    return app
}

function standAt(altitudeM) {
    gps.at &&= { ...ZERMATT, altitudeM, altitudeAccuracyM: 4 }
    sensors.pressure = pressureAt(altitudeM, 1002)
}

async function climb(riseM, seconds, fromM = 1000) {
    for (let second = 1; second <= seconds; second++) {
        standAt(fromM + (riseM * second) / seconds)
        await wait(1)
    }
}

beforeEach(() => standAt(1000))

it('logs a point every 5 s, above sea level and without a position', async () => {
    const app = await started()
    await wait(61)
    expect(loggedPoints()).toHaveLength(13)
    expect(loggedPoints()[5]).toMatchObject({
        gpsAltM: 1000,
        gpsAccuracyM: 4,
        pressureHpa: expect.closeTo(888.8, 0),
    })
    expect(disk.files.get(logPath()).toString()).not.toContain('46.02')
    expect(app.live().totals.minM).toBeCloseTo(1000, 0)
})

it('runs one session however often Start is pressed, and nothing after Stop', async () => {
    const app = boot()
    await Promise.all([app.start(), app.start()])
    await wait(20)
    expect(isRunningAnything()).toBe(true)
    await Promise.all([app.stop(), app.stop()])
    const steps = faults.steps.length
    await wait(20)
    expect(stored()).toMatchObject([{ state: 'STOPPED', stoppedBy: 'user' }])
    expect([isRunningAnything(), faults.steps.length, app.live()]).toEqual([
        false,
        steps,
        null,
    ])
})

it('asks Android 13 to show its notification', async () => {
    const app = boot()
    const native = require('react-native')
    jest.spyOn(native.Platform, 'Version', 'get').mockReturnValue(33)
    const request = jest
        .spyOn(native.PermissionsAndroid, 'request')
        .mockResolvedValue('denied')
    await app.start()
    expect(request.mock.calls.flat()).toEqual(
        Platform.select({
            android: [PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS],
            ios: [],
        }),
    )
    expect(gps.tasks.size).toBe(1)
})

it.each([
    ['one by one', { batchSize: 1 }],
    ['late and twice', { batchSize: 20, repeats: true }],
])(
    'counts 100 m climbed with the screen off, when fixes come %s',
    async (_, delivery) => {
        const app = await started()
        await wait(60)
        setAppState('background')
        Object.assign(scheduler, delivery)
        await climb(100, 600)
        setAppState('active')
        scheduler.batchSize = 1
        await wait(60)
        await app.stop()

        const pocketed = loggedPoints().filter(
            ({ timeS }) => timeS > 62 && timeS <= 660,
        )
        expect(pocketed.length).toBeGreaterThanOrEqual(119)
        expect(
            pocketed.slice(1, -1).some(({ pressureHpa }) => pressureHpa),
        ).toBe(Platform.OS === 'ios')
        const { totals, profile } = new AscentTracker(loggedPoints()).read()
        expect(stored()[0]).toMatchObject(totals)
        expect(Math.abs(totals.ascentM - 100)).toBeLessThan(4)
        const stepsM = profile
            .slice(1)
            .map(({ heightM }, i) => Math.abs(heightM - profile[i].heightM))
        expect(Math.max(...stepsM)).toBeLessThan(3)
    },
)

describe('with a source missing', () => {
    it('runs on the barometer when location is refused, with the screen kept on', async () => {
        gps.permission = 'refused'
        const app = await started()
        expect(app.notice()).toMatch(/^Recording only while the app is open/)
        expect(wakeLocks.tags.size).toBe(1)
        await wait(5)
        await climb(10, 40)
        await app.stop()
        expect(stored()[0].ascentM).toBeCloseTo(10, 0)
        expect(isRunningAnything()).toBe(false)
    })

    it('takes foreground fixes where there are no background tasks, and keeps the gap', async () => {
        scheduler.isAvailable = sensors.hasBarometer = false
        const app = await started()
        await wait(21)
        setAppState('background')
        await wait(100)
        setAppState('active')
        await wait(20)
        await app.stop()
        await wait(1)
        const timesS = loggedPoints().map(({ timeS }) => timeS)
        expect(timesS.filter((timeS) => timeS > 22 && timeS < 120)).toEqual([])
        expect(timesS.length).toBeGreaterThanOrEqual(10)
        expect(isRunningAnything()).toBe(false)
    })

    it('says why it cannot start with neither', async () => {
        gps.permission = 'refused'
        sensors.hasBarometer = false
        const app = await started()
        expect(app.notice()).toMatch(/neither is available/)
        expect(app.live()).toBeNull()
    })
})

describe('after a kill', () => {
    it('keeps every whole point, and ends the session at the last one', async () => {
        await started()
        await wait(5 * 599 + 2)
        Object.assign(faults, {
            when: (step) => step.includes('altitude/'),
            kind: 'kill',
        })
        await wait(5)
        faults.when = null
        await wait(3600)

        await boot().open()
        const { startedAt } = stored()[0]
        expect(loggedPoints()).toHaveLength(600)
        expect(stored()[0]).toMatchObject({
            state: 'STOPPED',
            stoppedBy: 'kill',
            endedAt: new Date(
                Date.parse(startedAt) + 1000 * loggedPoints().at(-1).timeS,
            ).toISOString(),
            ...new AscentTracker(loggedPoints()).read().totals,
        })
        expect(gps.tasks.size).toBe(0)
    })

    it('goes on appending when the system restarts the task, until the user opens the app', async () => {
        await started()
        await wait(60)
        setAppState('background')
        const app = boot()
        const opened = app.open()
        await climb(40, 300)
        expect(stored()).toMatchObject([{ state: 'RUNNING' }])
        expect(loggedPoints().length).toBeGreaterThanOrEqual(72)

        setAppState('active')
        await opened
        expect(stored()[0].state).toBe('STOPPED')
        expect(stored()[0].ascentM).toBeGreaterThan(36)
        expect(isRunningAnything()).toBe(false)
    })

    it('ends a task that has no session', async () => {
        gps.tasks.set('altitude-tracking', {})
        boot()
        await wait(2)
        expect(gps.tasks.size).toBe(0)
    })

    it('does not take rebuilt screens for one', async () => {
        const app = await started()
        await app.open()
        expect(stored()[0].state).toBe('RUNNING')
    })
})

it('stops by itself at 17,280 points, and says so', async () => {
    await started()
    await wait(1)
    const point = {
        gpsAltM: 1000,
        gpsAccuracyM: 4,
        speedMs: null,
        pressureHpa: null,
        baroAltM: null,
    }
    putFile(
        logPath(),
        Array.from({ length: 17_278 }, (_, i) =>
            logLine({ ...point, timeS: 5 * i }),
        ).join(''),
    )
    const app = boot()
    await wait(30)
    expect(loggedPoints()).toHaveLength(17_280)
    expect(stored()[0]).toMatchObject({ state: 'STOPPED', stoppedBy: 'limit' })
    expect(app.notice()).toMatch(/limit of 24 hours/)
    expect(isRunningAnything()).toBe(false)
})

it.each([-3, 5])(
    'is not harmed when the clock is moved by %d hours',
    async (hours) => {
        sensors.hasBarometer = false
        const app = await started()
        await wait(60)
        jest.setSystemTime(Date.now() + hours * 3_600_000)
        await wait(60)
        await app.stop()
        expect(loggedPoints()).toHaveLength(25)
        expect(loggedPoints().at(-1).timeS).toBeCloseTo(120, 0)
    },
)

it('records on a phone whose clock is far from satellite time', async () => {
    sensors.hasBarometer = false
    gps.at = { ...gps.at, ageMs: 7_200_000 }
    await started()
    await wait(61)
    expect(loggedPoints()).toHaveLength(13)
})

it('holds points while the disk is full, warns, and writes them later', async () => {
    const app = await started()
    await wait(11)
    faults.when = () => true
    await wait(20)
    expect(app.live().hasUnsavedPoints).toBe(true)
    faults.when = null
    await wait(30)
    expect(app.live().hasUnsavedPoints).toBe(false)
    expect(loggedPoints()).toHaveLength(13)
})
