/** @jest-environment jsdom */
import fc from 'fast-check'
import { arbitraryText } from '../../test/arbitraryText'
import { ALL_FIELDS, photoRecord } from '../../test/photos'
import { kmlParts } from './kml'
import { exportRow } from './row'

const parse = (text, type) => new DOMParser().parseFromString(text, type)

function pinsOf(change, check = 'unchanged') {
    const row = exportRow(photoRecord(0, change), 'a.jpg', check)
    const kml = parse([...kmlParts([row])].join(''), 'application/xml')
    expect(kml.documentElement.namespaceURI).toBe(
        'http://www.opengis.net/kml/2.2',
    )
    return [...kml.querySelectorAll('Placemark')].map((pin) => {
        const text = (selector) => pin.querySelector(selector)?.textContent
        return { text, balloon: parse(text('description'), 'text/html').body }
    })
}

it('pins a photo at longitude, latitude and altitude, with its time and picture', () => {
    const [{ text, balloon }] = pinsOf({ lat: -33.85, lon: 151.2 })
    expect(text('name')).toBe('a.jpg')
    expect(text('coordinates')).toBe('151.2,-33.85,1608')
    expect(text('when')).toBe('2026-09-01T09:00:00+01:00')
    expect(balloon.querySelector('img').getAttribute('src')).toBe('a.jpg')
})

it('has no pin without a position, but one at 0, 0', () => {
    expect(pinsOf({ lat: null, lon: null, accuracyM: null })).toEqual([])
    expect(pinsOf({ fields: { ...ALL_FIELDS, coords: false } })).toEqual([])
    expect(pinsOf({ lat: 0, lon: 0 })).toHaveLength(1)
})

it('holds nothing that was switched off', () => {
    const [{ text }] = pinsOf({ fields: { coords: true }, note: 'Mast 7' })
    expect(text('coordinates')).toBe('7.7491,46.0207')
    expect(text('description') + text('ExtendedData')).not.toMatch(
        /2026-|1608|Zermatt|Mast/,
    )
    expect(text('when')).toBeUndefined()
})

it('names a mocked position on the map itself, and a missing file in the balloon', () => {
    const [{ text, balloon }] = pinsOf({ mocked: true }, 'missing')
    expect(text('name')).toBe('a.jpg (mocked position)')
    expect(balloon.textContent).toContain('file missing')
    expect(balloon.querySelector('img')).toBeNull()
})

it('replaces what XML cannot hold', () => {
    const [{ text }] = pinsOf({ caption: 'a\0\uD83E b\uFFFF🥾' })
    expect(text('[name=caption]')).toBe('a\uFFFD\uFFFD b\uFFFD🥾')
})

it('keeps any caption as text, in the data and in the balloon', () => {
    const fitsXml = (character) =>
        '\t\n\r'.includes(character) ||
        (character >= ' ' && !'\uFFFE\uFFFF'.includes(character))
    fc.assert(
        fc.property(arbitraryText, (caption) => {
            const kept = Array.from(caption, (character) =>
                fitsXml(character) ? character : '\uFFFD',
            ).join('')
            const [{ text, balloon }] = pinsOf({ caption })
            expect(text('[name=caption]')).toBe(kept)
            expect(text('description')).not.toContain('$[')
            expect(balloon.querySelector(':not(p, br, img)')).toBeNull()
            expect(balloon.firstChild.textContent).toBe(
                kept.replaceAll('\n', ''),
            )
        }),
    )
})
