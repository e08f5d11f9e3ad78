import fc from 'fast-check'
import index from '../../../assets/places/index.json'
import { offsetInView } from '../geo/viewport'
import { overviewZoom, placesToLabel } from './labels'

const phone = { width: 390, height: 500 }
const labelsAt = (lat, lon, zoom) =>
    placesToLabel(index, { ...phone, centre: { lat, lon }, zoom }).map(
        (place) => place.name.en,
    )

it('names the largest places, and smaller ones as the map comes closer', () => {
    expect(labelsAt(47.6, -122.3, 8)[0]).toBe('Seattle')
    expect(labelsAt(46.02, 7.75, 5)).not.toContain('Zermatt')
    expect(labelsAt(46.02, 7.75, 9)).toContain('Zermatt')
})

it('leaves out the sections of a city', () => {
    expect(labelsAt(48.8534, 2.3488, 13)).toEqual(['Paris'])
})

it.each([
    ['the Alps', 46.02, 7.75],
    ['the Sahara', 23, 12],
    ['the Brooks Range', 68.2, -152],
    ['the Simpson Desert', -25, 137],
])('opens on %s at a zoom that shows a name', (_, lat, lon) => {
    const zoom = overviewZoom(index, { lat, lon }, phone)
    expect(zoom).toBeGreaterThan(4)
    expect(labelsAt(lat, lon, zoom)).not.toEqual([])
})

it('opens far out in the middle of an ocean', () => {
    expect(overviewZoom(index, { lat: -48, lon: -123 }, phone)).toBe(2)
})

it('looks across 180°', () => {
    expect(labelsAt(-18, -179.5, 6)).toContain('Labasa')
})

it('keeps every name in view and apart from the others', () => {
    const centre = fc.record({
        lat: fc.oneof(fc.integer({ min: -85, max: 85 }), fc.constant(47.13)),
        lon: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constant(8)),
    })
    fc.assert(
        fc.property(centre, fc.integer({ min: 0, max: 12 }), (centre, zoom) => {
            const view = { ...phone, centre, zoom }
            const spots = placesToLabel(index, view).map((place) =>
                offsetInView(view, place),
            )
            for (const { x, y } of spots) {
                expect(Math.abs(x)).toBeLessThan(phone.width / 2)
                expect(Math.abs(y)).toBeLessThan(phone.height / 2)
                const close = spots.filter(
                    (o) => Math.hypot(o.x - x, o.y - y) < 50,
                )
                expect(close).toHaveLength(1)
            }
        }),
        { numRuns: 50 },
    )
})
