import { measureFormats } from './measures'

const metric = measureFormats('METRIC')
const imperial = measureFormats('IMPERIAL')

it.each([
    ['length', 1608, '1608 m', '5276 ft'],
    ['length', -0.1, '0 m', '0 ft'],
    ['length', -430, '-430 m', '-1411 ft'],
    ['accuracy', 50.2, '±51 m', '±165 ft'],
    ['distance', 7000, '7 km', '4 mi'],
    ['speed', 3.2, '3.2 m/s', '7 mph'],
    ['temperature', -0.04, '0.0 °C', '32 °F'],
    ['pressure', 1013.25, '1013.3 hPa', '29.92 inHg'],
    ['fileSize', 2_150_000_000, '2.15 GB', '2.15 GB'],
])('writes the %s %d', (kind, value, inMetric, inImperial) => {
    expect([metric[kind](value), imperial[kind](value)]).toEqual([
        inMetric,
        inImperial,
    ])
})

it('uses the decimal mark of the language', () => {
    expect(measureFormats('METRIC', ',').temperature(8.4)).toBe('8,4 °C')
})
