import fc from 'fast-check'
import { dateFormats, formatOffset, wallClock } from './dates'

it.each([
    ['YYYY-MM-DD', 'H24', -240, '2027-01-06 10:00:05 UTC-04:00'],
    ['DD/MM/YYYY', 'H12', 345, '06/01/2027 7:45:05 PM UTC+05:45'],
    ['MM/DD/YYYY', 'H12', 600, '01/07/2027 12:00:05 AM UTC+10:00'],
    ['YYYY-MM-DD', 'H12', -120, '2027-01-06 12:00:05 PM UTC-02:00'],
    ['YYYY-MM-DD', 'H24', 0, '2027-01-06 14:00:05 UTC+00:00'],
])('writes %s in %s at an offset of %d min', (date, time, offsetMin, text) => {
    expect(
        dateFormats(date, time).exactTime('2027-01-06T14:00:05Z', offsetMin),
    ).toBe(text)
})

it('writes a clock time and offset that name the same instant again', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 0, max: 4e9 }),
            fc.integer({ min: -720, max: 840 }),
            (seconds, offsetMin) => {
                const clock = wallClock(
                    seconds * 1000,
                    "yyyy-MM-dd'T'HH:mm:ss",
                    offsetMin,
                )
                expect(Date.parse(clock + formatOffset(offsetMin))).toBe(
                    seconds * 1000,
                )
            },
        ),
    )
})
