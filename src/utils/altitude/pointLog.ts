import type { AltitudePoint } from './point'

const FIELD_COUNT = 6
const NUMBER = /^-?\d+(\.\d+)?$/

/**
 * One line of a session's log. The line break comes first and a semicolon last, so a line that a
 * kill cut short is recognised, and cannot spoil one appended after it.
 */
export function logLine(point: AltitudePoint): string {
    const fields = [
        point.timeS,
        point.gpsAltM,
        point.gpsAccuracyM,
        point.speedMs,
        point.pressureHpa,
        point.baroAltM,
    ]
    return `\n${fields.map((field) => field ?? '').join(',')};`
}

function parseLine(line: string): AltitudePoint | null {
    if (!line.endsWith(';')) return null
    const fields = line.slice(0, -1).split(',')
    const isSound =
        fields.length === FIELD_COUNT &&
        fields.every((field) => field === '' || NUMBER.test(field))
    if (!isSound) return null
    const [timeS, gpsAltM, gpsAccuracyM, speedMs, pressureHpa, baroAltM] =
        fields.map((field) => (field === '' ? null : Number(field)))
    if (timeS === null) return null
    return { timeS, gpsAltM, gpsAccuracyM, speedMs, pressureHpa, baroAltM }
}

/** Every whole point of a log, once. A write that failed half-way and was tried again repeats some. */
export function parseLog(text: string): AltitudePoint[] {
    const points: AltitudePoint[] = []
    let lastS = -Infinity
    for (const line of text.split('\n')) {
        const point = parseLine(line)
        if (!point || point.timeS <= lastS) continue
        points.push(point)
        lastS = point.timeS
    }
    return points
}
