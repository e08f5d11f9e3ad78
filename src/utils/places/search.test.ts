import fc from 'fast-check'
import index from '../../../assets/places/index.json'
import { searchKey } from './place'
import { placeAt } from './placeIndex'
import { searchPlaces } from './search'

const find = (query) =>
    searchPlaces(index, query).map(({ name, area }) => `${name.en}, ${area.en}`)

it.each([
    ['zermat', 'Zermatt, Valais, Switzerland'],
    ['  TROMSO ', 'Tromsø, Troms, Norway'],
    ['lodz', 'Łódź, Łódź Voivodeship, Poland'],
    ['giessen', 'Gießen, Hesse, Germany'],
    ['são   paulo', 'São Paulo, Brazil'],
    ['garmisch partenkirchen', 'Garmisch-Partenkirchen, Bavaria, Germany'],
    ['laquila', "L'Aquila, Abruzzo, Italy"],
    ['Muenchen', 'Munich, Bavaria, Germany'],
    ['Cologne', 'Köln, North Rhine-Westphalia, Germany'],
    ['Sankt Moritz', 'St. Moritz, Grisons, Switzerland'],
    ['kreuzberg', 'Kreuzberg, Berlin, Germany'],
    ['Paris, Texas', 'Paris, Texas, United States'],
    ['portland me usa', 'Portland, Maine, United States'],
    ['Zermatt, Wallis, Schweiz', 'Zermatt, Valais, Switzerland'],
    ['Ås, Norway', 'Ås, Akershus, Norway'],
])('finds %j', (query, first) => {
    expect(find(query)[0]).toBe(first)
})

it('puts large places first', () => {
    expect(find('paris')[0]).toBe('Paris, Île-de-France, France')
    expect(find('ber')[0]).toBe('Berlin, Germany')
    expect(find('portland').slice(0, 2)).toEqual([
        'Portland, Oregon, United States',
        'Portland, Maine, United States',
    ])
})

it('puts a whole name before a longer one', () => {
    expect(find('bern')[0]).toBe('Bern, Switzerland')
})

it('gives twenty places at most, each once', () => {
    expect(new Set(find('san')).size).toBe(20)
    expect(find('baden baden')).toEqual([
        'Baden-Baden, Baden-Württemberg, Germany',
    ])
})

it.each([
    'xqzv',
    'ermatt',
    'Zermatt, France',
    '~~~',
    '.*',
    '',
    'san '.repeat(500),
])('finds nothing for text %#', (query) => {
    expect(find(query)).toEqual([])
})

it('finds a place by its own address', () => {
    const entry = fc.record({
        band: fc.noBias(fc.integer({ min: 1200, max: 2900 })),
        row: fc.nat(3),
    })
    fc.assert(
        fc.property(entry, ({ band, row }) => {
            fc.pre(index.keys[band].split('~').length > row + 1)
            const { name, area } = placeAt(index, { band, row })
            const address = `${name.en}, ${area.en}`
            fc.pre(searchKey(address).split(' ').length <= 8)
            expect(find(address)).toContain(address)
        }),
    )
})
