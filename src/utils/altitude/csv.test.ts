import fc from 'fast-check'

import { arbitraryPoints } from '../../test/arbitraryPoints'
import { parseRecording, recordingCsv } from './csv'

const STARTED_AT = '2027-01-06T07:00:00.000Z'
const PLAIN = 't_s,gps_alt_m,pressure_hpa\n0,-5.5,1012.65\n5,,1012.5\n'

it('writes one row a point, with its time in UTC', () => {
    expect(
        recordingCsv(parseRecording(PLAIN), STARTED_AT).split('\r\n'),
    ).toEqual([
        't_s,gps_alt_m,gps_vacc_m,speed_ms,pressure_hpa,baro_alt_m,time_utc',
        '0,-5.5,,,1012.65,5,2027-01-06T07:00:00.000Z',
        '5,,,,1012.5,6.2,2027-01-06T07:00:05.000Z',
        '',
    ])
})

it('reads a shared session back to the same points', () => {
    fc.assert(
        fc.property(arbitraryPoints, (points) => {
            expect(parseRecording(recordingCsv(points, STARTED_AT))).toEqual(
                points,
            )
        }),
    )
})

it.each([
    ['a byte-order mark and CRLF', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
    [
        'semicolons and decimal commas',
        PLAIN.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['tabs', PLAIN.replaceAll(',', '\t')],
    ['a title and empty rows', `My hike\n\n${PLAIN},,\n\n`],
    [
        'other columns, order and case',
        'Pressure hPa,note,T_S,gps_alt_m\n1012.65,"a,\nb",0,−5.5\n1012.5,,5,n/a',
    ],
])('reads a file with %s', (_, text) => {
    expect(parseRecording(text)).toEqual(parseRecording(PLAIN))
})

it.each([
    ['', 'line 1: no header'],
    ['t_s,height\n0,5', 'line 1: the header needs gps_alt_m or pressure_hpa'],
    [
        't_s,gps_alt_m,gps_alt_m\n0,5,6',
        'line 1: the header has gps_alt_m twice',
    ],
    [`${PLAIN}10,high,`, 'line 4: gps_alt_m is "high"'],
    [`${PLAIN}10,"1,234",`, 'line 4: gps_alt_m is "1,234"'],
    [`${PLAIN}10,,101250`, 'line 4: pressure_hpa is 101250, outside'],
    [`${PLAIN}10,5,5,1012,5`, 'line 4: 5 values under a header of 3'],
    [`${PLAIN},5,`, 'line 4: t_s is empty'],
    [`${PLAIN}\n2,5,`, 'line 5: t_s goes back from 5 to 2'],
    [`${PLAIN}10,"5,\n15,5,`, 'line 4: a quotation mark'],
    ['t_s,gps_alt_m,note\n0,5,"two\nlines"\n5,x,', 'line 4: gps_alt_m is "x"'],
])('refuses %j, naming the line', (text, message) => {
    expect(() => parseRecording(text)).toThrow(message)
})

it('refuses more than a session can hold', () => {
    const rows = Array.from({ length: 17_281 }, (_, i) => `${i * 5},500`)
    expect(() => parseRecording(`t_s,gps_alt_m\n${rows.join('\n')}`)).toThrow(
        'line 17282: a session holds at most 17280 points',
    )
})
