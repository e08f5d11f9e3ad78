import fc from 'fast-check'
import sharp from 'sharp'
import { ALL_FIELDS, ZERMATT_FACTS } from '../../test/photos'
import { readExif } from '../../test/readExif'
import { exifSegment } from './exif'
import { disclosedFacts } from './facts'
import { jpegSize, withExif } from './jpeg'

let plain
beforeAll(async () => {
    plain = await sharp({
        create: { width: 24, height: 16, channels: 3, background: '#396' },
    })
        .withExif({ IFD0: { Make: 'The encoder' } })
        .withIccProfile('p3')
        .jpeg()
        .toBuffer()
})

const tagged = (changes, lines = []) =>
    withExif(
        plain,
        exifSegment(
            disclosedFacts({ ...ZERMATT_FACTS, ...changes }),
            lines,
            jpegSize(plain),
        ),
    )

it('writes south and east, depths, and the local time beside GPS time', () => {
    const direction = { degrees: 247, reference: 'TRUE' }
    expect(
        readExif(
            tagged({
                lat: -33.85,
                lon: 151.2,
                altitudeM: -12.5,
                utcOffsetMin: -240,
                direction,
            }),
        ),
    ).toMatchObject({
        orientation: 1,
        lat: expect.closeTo(-33.85, 7),
        lon: expect.closeTo(151.2, 7),
        altitudeM: -12.5,
        accuracyM: 5,
        direction: '247T',
        time: '2027:01:06 10:00:00-04:00',
        gpsTime: '2027:01:06 14:00:00',
    })
})

it.each([
    ['coords', ['lat', 'lon', 'accuracyM', 'gpsTime']],
    ['altitude', ['altitudeM']],
    ['datetime', ['time', 'gpsTime']],
    ['direction', ['direction']],
])('leaves %s out when it is switched off', (field, absent) => {
    const exif = readExif(
        tagged(
            {
                direction: { degrees: 0, reference: 'MAGNETIC' },
                fields: { ...ALL_FIELDS, [field]: false },
            },
            ['text'],
        ),
    )
    expect(
        Object.keys(exif)
            .filter((name) => exif[name] === undefined)
            .sort(),
    ).toEqual(absent.sort())
})

it('keeps any position to a centimetre, and never writes 60 seconds', () => {
    const angle = (limit) =>
        fc.oneof(
            fc.double({ min: -limit, max: limit, noNaN: true }),
            fc.constant(45.999999999),
        )
    fc.assert(
        fc.property(angle(90), angle(180), (lat, lon) => {
            const exif = readExif(tagged({ lat, lon }))
            expect(exif.lat).toBeCloseTo(lat, 7)
            expect(exif.lon).toBeCloseTo(lon, 7)
            expect(Math.max(...exif.seconds)).toBeLessThan(60)
        }),
    )
})

it('keeps any text as text', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (note) => {
            const lines = ['Zürich 東京 🗻', `${note}.`]
            expect(readExif(tagged({}, lines)).text).toBe(lines.join('\n'))
        }),
    )
})

it('changes no pixel, keeps the colour profile and drops the encoder’s tags', async () => {
    const jpeg = Buffer.from(tagged({}))
    expect(await sharp(jpeg).raw().toBuffer()).toEqual(
        await sharp(plain).raw().toBuffer(),
    )
    expect(await sharp(jpeg).metadata()).toMatchObject({ hasProfile: true })
    expect(jpegSize(jpeg)).toEqual({ width: 24, height: 16 })
    expect([plain, jpeg].map((bytes) => bytes.includes('The encoder'))).toEqual(
        [true, false],
    )
})

it('refuses a JPEG that is cut at any byte', () => {
    for (let length = 0; length < plain.length; length++) {
        expect(() => jpegSize(plain.subarray(0, length))).toThrow()
    }
})
