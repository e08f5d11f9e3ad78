import { ALL_FIELDS, photoRecord } from '../../test/photos'
import { archiveName, entryDate, numberedNames, photoName } from './names'

const NO_TIME = { fields: { ...ALL_FIELDS, datetime: false } }

it('numbers names so that they sort by time, also when the clock goes back', () => {
    const names = numberedNames([
        photoRecord(3, NO_TIME),
        photoRecord(0, { utcOffsetMin: 120 }),
        photoRecord(1, { utcOffsetMin: -240 }),
    ]).map(({ name }) => name)
    expect(names).toEqual([
        '001_2026-09-01_10-00-00.jpg',
        '002_2026-09-01_04-10-00.jpg',
        '003_photo-00000003.jpg',
    ])
})

it('pads the number to the size of the export', () => {
    const many = numberedNames(Array(1000).fill(photoRecord(0)))
    expect(many[0].name).toMatch(/^0001_/)
    expect(new Set(many.map(({ name }) => name)).size).toBe(1000)
})

it('names the ZIP after the days that the stamps show', () => {
    const [first, sameDay, later] = [0, 1, 300].map((n) => photoRecord(n))
    expect(archiveName([first, sameDay])).toBe('photos_2026-09-01.zip')
    expect(archiveName([later, first, photoRecord(900, NO_TIME)])).toBe(
        'photos_2026-09-01_2026-09-03.zip',
    )
})

it('gives no time away that was switched off', () => {
    const photo = photoRecord(7, NO_TIME)
    expect(photoName(photo)).toBe('photo-00000007.jpg')
    expect(archiveName([photo])).toBe('photos.zip')
    expect(entryDate(photo)).toEqual(new Date(1980, 0, 1, 12))
})

it('dates an entry by the clock at the shutter, if a ZIP can hold that', () => {
    expect(entryDate(photoRecord(0))).toEqual(new Date(2026, 8, 1, 9))
    const unsetClock = photoRecord(0, { createdAt: '1970-01-02T00:00:00.000Z' })
    expect(entryDate(unsetClock).getFullYear()).toBe(1980)
})
