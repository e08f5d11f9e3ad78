import { photoRecord } from '../../test/photos'
import { groupByDay } from './days'
import { gridRows } from './gridRows'

const shot = (n, createdAt, utcOffsetMin) =>
    photoRecord(n, { createdAt, utcOffsetMin })
const dates = (days) =>
    days.map(({ date, photos }) => [
        new Date(date).toISOString().slice(0, 10),
        photos,
    ])

it('goes by the clock at the shutter, not by UTC', () => {
    const afterMidnight = shot(1, '2027-01-06T18:15:00.000Z', 345)
    const beforeMidnight = shot(2, '2027-01-06T18:14:59.999Z', 345)
    expect(dates(groupByDay([afterMidnight, beforeMidnight]))).toEqual([
        ['2027-01-07', [afterMidnight]],
        ['2027-01-06', [beforeMidnight]],
    ])
})

it('keeps a day together across the date line', () => {
    const honolulu = shot(1, '2027-01-07T05:00:00.000Z', -600)
    const auckland = shot(2, '2027-01-06T20:00:00.000Z', 780)
    const dayBefore = shot(3, '2027-01-06T01:00:00.000Z', 780)
    expect(dates(groupByDay([honolulu, auckland, dayBefore]))).toEqual([
        ['2027-01-07', [auckland]],
        ['2027-01-06', [honolulu, dayBefore]],
    ])
})

it('lays out a heading and full rows for each day, end to end', () => {
    const photos = [200, 4, 3, 2, 1].map((n) => photoRecord(n))
    const layout = (width) =>
        gridRows(groupByDay(photos), width).map((row) => [
            row.offset,
            row.photos?.length ?? 'heading',
        ])
    expect(layout(300)).toEqual([
        [0, 'heading'],
        [48, 1],
        [148, 'heading'],
        [196, 3],
        [296, 1],
    ])
    expect(layout(720).at(-1)).toEqual([216, 4])
})
