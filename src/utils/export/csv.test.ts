import fc from 'fast-check'
import { arbitraryText } from '../../test/arbitraryText'
import { ALL_FIELDS, photoRecord } from '../../test/photos'
import { csvParts } from './csv'
import { exportRow } from './row'

const csvOf = (...changes) =>
    [
        ...csvParts(
            changes.map((change) =>
                exportRow(photoRecord(0, change), 'a.jpg', 'unchanged'),
            ),
        ),
    ].join('')

/** RFC 4180, written out so that papaparse does not judge itself. */
function read(csv) {
    const cell = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/y
    const lines = [[]]
    for (cell.lastIndex = 1; cell.lastIndex < csv.length;) {
        const [, quoted, bare, end] = cell.exec(csv)
        lines.at(-1).push(bare ?? quoted.replaceAll('""', '"'))
        if (end === '\r\n') lines.push([])
    }
    const [header, ...rows] = lines.slice(0, -1)
    return rows.map((row) =>
        Object.fromEntries(row.map((value, i) => [header[i], value])),
    )
}

it('writes a byte order mark, a header, and negative numbers as numbers', () => {
    const csv = csvOf({
        lat: -33.85,
        lon: -70.6500004,
        altitudeM: -12.34,
        accuracyM: 4.01,
        utcOffsetMin: -240,
        direction: { degrees: 247, reference: 'TRUE' },
        address: 'Ñuñoa, Chile',
        note: 'Mast 7',
        caption: 'Óxido',
        sha256: 'ab12',
    })
    expect(csv.split('\r\n')).toEqual([
        '\uFEFF"file","time","latitude","longitude","mgrs","altitude_m","accuracy_m","direction_deg","direction_reference","address","note","caption","sha256","file_check","warning"',
        expect.stringMatching(
            /^"a.jpg","2026-09-01T04:00:00-04:00",-33.85,-70.65,"19HCC\d{10}",-12.3,4.1,247,"true north","Ñuñoa, Chile","Mast 7","Óxido","ab12","unchanged",$/,
        ),
        '',
    ])
})

it.each(['=1+1', '=1+1\nsecond line', '-2+3', '+49 171', '@A1', '\t=1'])(
    'keeps %j from running as a formula',
    (text) => {
        const [row] = read(csvOf({ caption: text, note: text, address: text }))
        expect([row.caption, row.note, row.address]).toEqual(
            Array(3).fill(`'${text}`),
        )
    },
)

it.each([
    ['coords', ['latitude', 'longitude', 'mgrs', 'accuracy_m']],
    ['altitude', ['altitude_m']],
    ['address', ['address']],
    ['datetime', ['time']],
    ['direction', ['direction_deg', 'direction_reference']],
    ['note', ['note']],
])('leaves out just %s when it was off', (field, columns) => {
    const [row] = read(
        csvOf({
            fields: { ...ALL_FIELDS, [field]: false },
            direction: { degrees: 0, reference: 'MAGNETIC' },
            altitudeM: 0,
            note: 'n',
            caption: 'c',
            mocked: true,
        }),
    )
    expect(Object.keys(row).filter((name) => !row[name])).toEqual(columns)
    expect(row.warning).toBe('mocked position')
})

it('has no MGRS near a pole, and no exponent near the equator', () => {
    const [pole, equator] = read(csvOf({ lat: 89 }, { lat: -1e-7, lon: 1e-6 }))
    expect(pole).toMatchObject({ latitude: '89', mgrs: '' })
    expect(equator).toMatchObject({ latitude: '0', longitude: '0.000001' })
})

it('gives any text back in its own cell, and never as a formula', () => {
    fc.assert(
        fc.property(fc.array(arbitraryText, { minLength: 1 }), (captions) => {
            const rows = read(
                csvOf(...captions.map((caption) => ({ caption }))),
            )
            expect(rows).toHaveLength(captions.length)
            rows.forEach((row, i) => {
                expect([captions[i], `'${captions[i]}`]).toContain(row.caption)
                expect(row.caption.trimStart()).not.toMatch(/^[=+\-@]/)
                expect(row.file_check).toBe('unchanged')
            })
        }),
    )
})
