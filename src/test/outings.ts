// Outings with a known ascent, as a phone would sense them, one reading a second.
// The noise is a model. It is no substitute for a phone on a hill.
import { AscentTracker } from '../utils/altitude/ascentTracker'
import { Sampler } from '../utils/altitude/sampler'

/** The pressure that the app's formula reads as this height. */
export const pressureAt = (heightM, seaLevelHpa = 1013.25) =>
    seaLevelHpa * (1 - heightM / 44330) ** (1 / 0.1903)

/** Seeded dice (xorshift). */
export function dice(seed) {
    let state = Math.imul(seed + 1, 0x9e3779b1) | 1
    const unit = () => {
        state ^= state << 13
        state ^= state >>> 17
        state ^= state << 5
        return (state >>> 0) / 2 ** 32
    }
    return {
        from: (low, high) => low + (high - low) * unit(),
        onceIn: (seconds) => unit() * seconds < 1,
        sign: () => (unit() < 0.5 ? -1 : 1),
        /** Bell-shaped, with a standard deviation of 1. */
        bell: () => (unit() + unit() + unit() - 1.5) * 2,
    }
}

/** A height for every second of `[seconds, riseM]` stretches walked at an even rate. */
export function walk(startM, ...stretches) {
    const heightsM = [startM]
    for (const [seconds, riseM] of stretches) {
        const fromM = heightsM.at(-1)
        const count = Math.round(seconds)
        for (let i = 1; i <= count; i++)
            heightsM.push(fromM + (riseM * i) / count)
    }
    return heightsM
}

function hills(roll, count, [lowM, highM], [slowMs, fastMs]) {
    return Array.from({ length: 2 * count }, (_, i) => {
        const sizeM = roll.from(lowM, highM)
        return [sizeM / roll.from(slowMs, fastMs), i % 2 ? -sizeM : sizeM]
    })
}

function pitches(roll, count, direction) {
    return Array.from({ length: count }, () => {
        const sizeM = roll.from(120, 300)
        const dipM = roll.onceIn(3) ? roll.from(20, 50) : 0
        return [
            [sizeM / roll.from(0.08, 0.16), direction * sizeM],
            [roll.from(30, 600), 0],
            [dipM / 0.14, -direction * dipM],
        ]
    }).flat()
}

export const ROUTES = {
    'two hours at rest': () => walk(900, [7200, 0]),
    'hill walk': (roll) => walk(400, ...hills(roll, 8, [25, 90], [0.07, 0.18])),
    'mountain day': (roll) =>
        walk(1200, ...pitches(roll, 6, 1), [1500, 0], ...pitches(roll, 6, -1)),
    'quick hills': (roll) =>
        walk(150, ...hills(roll, 20, [6, 20], [0.12, 0.4])),
}

/** Noise that keeps `1 - 1 / memoryS` of itself each second. */
function drifting(roll, sizeM, memoryS) {
    const kept = 1 - 1 / memoryS
    let errorM = sizeM * roll.bell()
    return () =>
        (errorM =
            kept * errorM + sizeM * Math.sqrt(1 - kept ** 2) * roll.bell())
}

/** Sudden errors that die away. */
function kicks(roll, { everyS, sizesM, fadeS }) {
    let errorM = 0
    return () => {
        errorM *= Math.exp(-1 / fadeS)
        if (roll.onceIn(everyS)) errorM = roll.sign() * roll.from(...sizesM)
        return errorM
    }
}

/** A receiver smooths its own output, shifts when satellites change, and loses the sky now and then. */
function receiver(roll, { noiseM, forest }) {
    const wander = drifting(roll, noiseM, roll.from(20, 60))
    const echo = kicks(roll, { everyS: 700, sizesM: [10, 30], fadeS: 20 })
    const gpsAccuracyM = noiseM * roll.from(1.1, 1.9)
    let [satellitesM, errorM, blindS] = [0, wander(), 0]
    return (heightM, isMoving) => {
        if (roll.onceIn(600)) satellitesM = 0.6 * noiseM * roll.bell()
        if (forest && roll.onceIn(1800)) blindS = roll.from(30, 200)
        errorM += (wander() + satellitesM + (forest ? echo() : 0) - errorM) / 4
        const speedMs = Math.abs((isMoving ? 1.1 : 0) + 0.2 * roll.bell())
        return blindS-- > 0
            ? {}
            : { gpsAltM: heightM + errorM, gpsAccuracyM, speedMs }
    }
}

function barometer(roll, { hpaPerHour, windy, isOn = () => true }) {
    const air = drifting(roll, windy ? 0.6 : 0.2, 15)
    const gust = kicks(roll, { everyS: 300, sizesM: [4, 20], fadeS: 4 })
    const trend = (roll.sign() * roll.from(hpaPerHour / 2, hpaPerHour)) / 3600
    const stretch = roll.from(0.95, 1.05)
    return (heightM, timeS) => {
        const errorM = air() + 0.1 * roll.bell() + (windy ? gust() : 0)
        const seaLevelHpa = 1008 + trend * timeS
        const pressureHpa = pressureAt(heightM * stretch + errorM, seaLevelHpa)
        return isOn(timeS) ? { pressureHpa } : {}
    }
}

const OPEN_SKY = { noiseM: 2.5 }
const CALM = { hpaPerHour: 0.4 }
const GLANCES = { ...CALM, isOn: (timeS) => timeS % 1200 < 45 }

export const PHONES = {
    'GPS, open sky': { gps: OPEN_SKY },
    'GPS, forest': { gps: { noiseM: 6, forest: true } },
    'barometer alone, calm': { pressure: CALM },
    'both, calm': { gps: OPEN_SKY, pressure: CALM },
    'both, storm': { gps: OPEN_SKY, pressure: { hpaPerHour: 2, windy: true } },
    'both, screen mostly off': { gps: OPEN_SKY, pressure: GLANCES },
}

export function sense(heightsM, { gps, pressure }, seed) {
    const roll = dice(seed)
    const locate = gps && receiver(roll, gps)
    const weigh = pressure && barometer(roll, pressure)
    return heightsM.map((heightM, timeS) => ({
        timeS,
        ...locate?.(heightM, timeS > 0 && heightM !== heightsM[timeS - 1]),
        ...weigh?.(heightM, timeS),
    }))
}

export function outing(route, phone, seed) {
    const heightsM = ROUTES[route](dice(-seed))
    const ascentM = heightsM
        .slice(1)
        .reduce(
            (sum, heightM, i) => sum + Math.max(heightM - heightsM[i], 0),
            0,
        )
    return { ascentM, readings: sense(heightsM, PHONES[phone], seed) }
}

export function pointsOf(readings) {
    const sampler = new Sampler()
    const points = readings.map((reading) => sampler.add(reading))
    return [...points, sampler.finish()].filter(Boolean)
}

export const totalsOf = (readings) =>
    new AscentTracker(pointsOf(readings)).read(0).totals
