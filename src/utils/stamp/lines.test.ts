import { ALL_FIELDS, ZERMATT_FACTS } from '../../test/photos'
import { stampLines } from './lines'

const WORDING = {
    position: ({ lat, lon }) => `${lat} ${lon}`,
    accuracy: (metres) => `±${metres}`,
    altitude: (metres) => `altitude ${metres}`,
    direction: ({ degrees }) => `facing ${degrees}`,
    time: (_, offsetMin) => `time ${offsetMin}`,
    noFix: 'no fix',
    noAddress: 'no address',
    mocked: 'mocked',
}
const NO_FIX = {
    lat: null,
    lon: null,
    accuracyM: null,
    altitudeM: null,
    address: null,
}
const only = (...names) => ({
    fields: Object.fromEntries(
        Object.keys(ALL_FIELDS).map((name) => [name, names.includes(name)]),
    ),
})

it.each([
    [
        'everything',
        { address: 'Zermatt', direction: { degrees: 247 }, note: 'Mast 7' },
        [
            '46.0207 7.7491',
            'altitude 1608',
            'Zermatt',
            'facing 247',
            'time 60',
            'Mast 7',
        ],
    ],
    ['no fix', NO_FIX, ['no fix', 'time 60']],
    [
        'no fix where none is asked for',
        { ...NO_FIX, ...only('datetime') },
        ['time 60'],
    ],
    ['no address', { address: null, ...only('address') }, ['no address']],
    [
        'an accuracy of 50 m',
        { accuracyM: 50, ...only('coords') },
        ['46.0207 7.7491'],
    ],
    [
        'an accuracy of 51 m',
        { accuracyM: 51, ...only('coords') },
        ['46.0207 7.7491 ±51'],
    ],
    [
        'a rough fix without coordinates',
        { accuracyM: 900, ...only('altitude') },
        ['±900', 'altitude 1608'],
    ],
    [
        'a mocked fix',
        { mocked: true, ...only('altitude') },
        ['mocked', 'altitude 1608'],
    ],
    ['nothing', { note: 'Mast 7', mocked: true, ...only() }, []],
])('stamps %s', (_, changes, lines) => {
    expect(stampLines({ ...ZERMATT_FACTS, ...changes }, WORDING)).toEqual(lines)
})
