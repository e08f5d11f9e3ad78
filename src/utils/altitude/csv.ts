import Papa from 'papaparse'

import {
    type AltitudePoint,
    isWithin,
    MAX_POINTS,
    PLAUSIBLE,
    type Reading,
} from './point'
import { Sampler } from './sampler'

const ANY_SIZE = { min: -Number.MAX_VALUE, max: Number.MAX_VALUE }
const TIME = 't_s'
const COLUMNS = [
    // A year is far longer than any session, and far shorter than a Unix time.
    { name: TIME, field: 'timeS', range: { min: 0, max: 365 * 86_400 } },
    { name: 'gps_alt_m', field: 'gpsAltM', range: PLAUSIBLE.altitudeM },
    // Receivers mark an unknown accuracy or speed with -1; the sampler drops those.
    { name: 'gps_vacc_m', field: 'gpsAccuracyM', range: ANY_SIZE },
    { name: 'speed_ms', field: 'speedMs', range: ANY_SIZE },
    {
        name: 'pressure_hpa',
        field: 'pressureHpa',
        range: PLAUSIBLE.pressureHpa,
    },
    { name: 'baro_alt_m', field: 'baroAltM', range: PLAUSIBLE.altitudeM },
] as const
type Column = (typeof COLUMNS)[number]

const HEIGHT_COLUMNS = ['gps_alt_m', 'pressure_hpa']
const DELIMITERS = [',', ';', '\t', '|']
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i
const NO_VALUE = /^(-|na|#?n\/a|nan|null|none)?$/i

class RecordingError extends Error {
    constructor(line: number, problem: string) {
        super(`line ${line}: ${problem}`)
    }
}

/** A session as a spreadsheet. `parseRecording` gives the same points back. */
export function recordingCsv(
    points: readonly AltitudePoint[],
    startedAt: string,
): string {
    const startMs = Date.parse(startedAt)
    const rows = points.map((point) => [
        ...COLUMNS.map(({ field }) => point[field]),
        new Date(startMs + Math.round(point.timeS * 1000)).toISOString(),
    ])
    const header = [...COLUMNS.map(({ name }) => name), 'time_utc']
    return `${Papa.unparse([header, ...rows])}\r\n`
}

const columnName = (cell: string) =>
    cell.trim().toLowerCase().replaceAll(/[ -]/g, '_')

/** The header is the first line that names the time column, and it shows the delimiter. */
function findHeader(lines: readonly string[]) {
    for (const [index, line] of lines.entries()) {
        for (const delimiter of DELIMITERS) {
            const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data
            const names = cells.map(columnName)
            if (!names.includes(TIME) || names.length < 2) continue
            if (!HEIGHT_COLUMNS.some((name) => names.includes(name)))
                throw new RecordingError(
                    index + 1,
                    `the header needs ${HEIGHT_COLUMNS.join(' or ')}`,
                )
            const twice = COLUMNS.find(
                ({ name }) => names.indexOf(name) !== names.lastIndexOf(name),
            )
            if (twice)
                throw new RecordingError(
                    index + 1,
                    `the header has ${twice.name} twice`,
                )
            return { index, delimiter, names }
        }
    }
    throw new RecordingError(
        1,
        `no header with ${TIME} and ${HEIGHT_COLUMNS.join(' or ')}; the file must be CSV in UTF-8`,
    )
}

function parseCell(
    cell: string,
    { name, range }: Column,
    { line, delimiter }: { line: number; delimiter: string },
): number | null {
    const text = cell.trim().replace('−', '-')
    if (NO_VALUE.test(text)) return null
    // Between commas, "1,234" may as well be a thousand; elsewhere it is a decimal comma.
    const digits = delimiter === ',' ? text : text.replace(',', '.')
    if (!DECIMAL.test(digits))
        throw new RecordingError(
            line,
            `${name} is "${text}"; write a plain number such as 1013.25`,
        )
    if (!isWithin(Number(digits), range))
        throw new RecordingError(
            line,
            `${name} is ${text}, outside ${range.min} to ${range.max}; check the unit`,
        )
    return Number(digits)
}

function* readingsOf(text: string): Generator<Reading & { line: number }> {
    const lines = text.split(/\r\n|\r|\n/)
    const { index, delimiter, names } = findHeader(lines)
    const { data: rows, errors } = Papa.parse<string[]>(
        lines.slice(index + 1).join('\n'),
        { delimiter, newline: '\n' },
    )
    let nextLine = index + 2
    for (const [row, cells] of rows.entries()) {
        const line = nextLine
        nextLine += cells.join('').split('\n').length
        if (errors.at(0)?.row === row)
            throw new RecordingError(line, 'a quotation mark is out of place')
        if (cells.every((cell) => cell.trim() === '')) continue
        if (cells.slice(names.length).some((cell) => cell.trim() !== ''))
            throw new RecordingError(
                line,
                `${cells.length} values under a header of ${names.length}`,
            )
        const values: Partial<Record<Column['field'], number | null>> = {}
        for (const column of COLUMNS) {
            const cell = cells[names.indexOf(column.name)] ?? ''
            values[column.field] = parseCell(cell, column, { line, delimiter })
        }
        const { timeS = null } = values
        if (timeS === null) throw new RecordingError(line, `${TIME} is empty`)
        yield { ...values, timeS, line }
    }
}

/** Samples a recording as the phone would have. Throws a `RecordingError` that names the line. */
export function parseRecording(text: string): AltitudePoint[] {
    const sampler = new Sampler()
    const points: AltitudePoint[] = []
    let lastS = 0
    for (const { line, ...reading } of readingsOf(text)) {
        if (reading.timeS < lastS)
            throw new RecordingError(
                line,
                `${TIME} goes back from ${lastS} to ${reading.timeS}; sort the rows by time`,
            )
        lastS = reading.timeS
        const point = sampler.add(reading)
        if (point && points.push(point) > MAX_POINTS)
            throw new RecordingError(
                line,
                `a session holds at most ${MAX_POINTS} points (24 hours); split the file here`,
            )
    }
    const closing = points.length < MAX_POINTS ? sampler.finish() : null
    return closing ? [...points, closing] : points
}
