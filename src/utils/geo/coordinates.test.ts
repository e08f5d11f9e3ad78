import fc from 'fast-check'
import { toPoint } from 'mgrs'
import { readFileSync } from 'node:fs'
import { COORD_FORMATS, formatPosition } from './coordinates'
import { distanceM } from './position'

const between = (min, max) => fc.double({ min, max, noNaN: true })
const anywhere = fc.record({ lat: between(-90, 90), lon: between(-180, 180) })
const onTheGrid = fc.record({ lat: between(-80, 84), lon: between(-180, 180) })

it.each([
    ['DD', '47.600000°N 122.300000°W'],
    ['DMS', `47°36'00.0"N 122°18'00.0"W`],
    ['DDM', `47°36.0000'N 122°18.0000'W`],
    ['UTM', '10T 552619E 5272080N'],
    ['MGRS', '10TET5261972080'],
])('writes Seattle in %s', (format, text) => {
    expect(formatPosition({ lat: 47.6, lon: -122.3 }, format)).toBe(text)
})

it.each([
    [45.99999, 7, 'DMS', `46°00'00.0"N 7°00'00.0"E`],
    [-45.9999999, 7.1, 'DDM', `46°00.0000'S 7°06.0000'E`],
    [-1e-8, -1e-8, 'DD', '0.000000°N 0.000000°E'],
    [10, 190, 'DD', '10.000000°N 170.000000°W'],
    [0, 0, 'MGRS', '31NAA6602100000'],
    [-1e-20, 0, 'MGRS', '31NAA6602100000'],
    [84, 10, 'MGRS', '33XVP4172130624'],
])('writes the edge %d, %d in %s', (lat, lon, format, text) => {
    expect(formatPosition({ lat, lon }, format)).toBe(text)
})

it("agrees with GeographicLib's GeoConvert on the edges of zones and bands", () => {
    const rows = readFileSync(`${__dirname}/coordinates.edges.csv`, 'utf8')
        .trim()
        .split('\n')
        .slice(1)
    expect(rows).toHaveLength(287)
    for (const row of rows) {
        const [lat, lon, zone, band, east, north, mgrs] = row.split(',')
        const position = { lat: Number(lat), lon: Number(lon) }
        expect(formatPosition(position, 'MGRS').padStart(15, '0')).toBe(mgrs)
        // The file's metres are rounded to the millimetre; its MGRS digits are cut, like ours.
        const metres = (rounded, digits) =>
            Math.floor(rounded / 1e5) * 1e5 + Number(digits)
        expect(formatPosition(position, 'UTM')).toBe(
            `${zone}${band} ${metres(east, mgrs.slice(5, 10))}E ${metres(north, mgrs.slice(10))}N`,
        )
    }
})

it.each([84.000001, 90, -80.000001])('has no grid at latitude %d', (lat) => {
    const written = COORD_FORMATS.filter((format) =>
        formatPosition({ lat, lon: 10 }, format),
    )
    expect(written).toEqual(['DD', 'DMS', 'DDM'])
})

it.each([
    [NaN, 0],
    [0, Infinity],
    [91, 0],
])('writes nothing for %d, %d', (lat, lon) => {
    for (const format of COORD_FORMATS)
        expect(formatPosition({ lat, lon }, format)).toBeNull()
})

it.each([
    ['DD', 1e-6],
    ['DMS', 0.1 / 3600],
    ['DDM', 0.0001 / 60],
])('reads back from %s within half its last digit', (format, step) => {
    fc.assert(
        fc.property(anywhere, (position) => {
            const [lat, lon] = formatPosition(position, format)
                .split(' ')
                .map((angle) => {
                    const [degrees, minutes = 0, seconds = 0] = angle
                        .match(/[\d.]+/g)
                        .map(Number)
                    expect(Math.max(minutes, seconds)).toBeLessThan(60)
                    const sign = /[SW]/.test(angle) ? -1 : 1
                    return sign * (degrees + minutes / 60 + seconds / 3600)
                })
            expect(Math.abs(lat - position.lat)).toBeLessThan(step * 0.501)
            expect(Math.abs(lon - position.lon)).toBeLessThan(step * 0.501)
        }),
    )
})

it('names the same metre in UTM and MGRS, and it holds the point', () => {
    fc.assert(
        fc.property(onTheGrid, (position) => {
            const mgrs = formatPosition(position, 'MGRS')
            const [zone, east, north] = formatPosition(position, 'UTM').split(
                ' ',
            )
            const lastFive = (text) => text.slice(-6, -1).padStart(5, '0')
            expect(mgrs).toMatch(
                new RegExp(
                    `^${zone}[A-Z]{2}${lastFive(east)}${lastFive(north)}$`,
                ),
            )
            const [lon, lat] = toPoint(mgrs)
            expect(distanceM(position, { lat, lon })).toBeLessThan(1)
        }),
    )
})
