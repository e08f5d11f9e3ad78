import sharp from 'sharp'
import { ALL_FIELDS } from '../src/test/photos'
import { readExif } from '../src/test/readExif'
import { takePhoto } from './support/camera'
import { writtenRows } from './support/pixels'
import { expect, test } from './support/test'

test.use({ cameraSize: { width: 4032, height: 3024 } })

test('wraps a long note in a landscape photo, and never a line of digits', async ({
    page,
    phone,
}) => {
    const stampNote = 'ЖШЩЮ'.repeat(15)
    await phone.moveTo({ lat: -33.85, lon: 151.2, accuracyM: 4000 })
    await phone.open('/camera', {
        stampNote,
        stampFields: { ...ALL_FIELDS, altitude: false, address: false },
        stampPosition: 'BOTTOM_RIGHT',
        coordFormat: 'DDM',
        units: 'IMPERIAL',
    })
    await expect(page.getByText('Weak GPS ±13124 ft')).toBeVisible()
    const { record, jpeg } = await takePhoto(page)

    expect(await sharp(jpeg).metadata()).toMatchObject({
        width: 4032,
        height: 3024,
    })
    expect(record.stampText[0]).toBe("33°51.0000'S 151°12.0000'E ±13124 ft")
    expect(readExif(jpeg)).toMatchObject({
        lat: -33.85,
        lon: 151.2,
        text: expect.stringContaining(stampNote),
    })
    const rows = await writtenRows(jpeg)
    expect(rows).toHaveLength(record.stampText.length + 2)
    for (const { left, right } of rows) {
        expect(left).toBeGreaterThan(0.25)
        expect(right).toBeCloseTo(0.96, 1)
    }
})
