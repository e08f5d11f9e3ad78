import { startProcess } from '../test/app'
import { disk } from '../test/phone/disk'
import { photoRecord } from '../test/photos'

const TEN_HOURS_S = 36_000

it('has 5,000 photos and five 10 h sessions after a restart, in rows far below Android’s 2 MB', async () => {
    const records = Array.from({ length: 5000 }, (_, n) =>
        photoRecord(n, { caption: '🗻'.repeat(200) }),
    )
    const points = Array.from({ length: TEN_HOURS_S / 5 }, (_, n) => ({
        timeS: 5 * n,
        gpsAltM: 1000 + (n % 900),
        gpsAccuracyM: 4,
        speedMs: 1,
        pressureHpa: 850,
        baroAltM: 1457,
    }))
    startProcess()
    await require('./photos').photos.add(...records)
    for (let day = 1; day <= 5; day++) {
        const [id, startedAt] = [`day-${day}`, `2026-08-0${day}T06:00:00.000Z`]
        const totals = { ascentM: 7192, descentM: 6293, minM: 1000, maxM: 1899 }
        await require('./altitude').sessions.add({
            id,
            name: id,
            startedAt,
            endedAt: startedAt,
            state: 'STOPPED',
            stoppedBy: 'user',
            seaLevelHpa: null,
            ...totals,
        })
        await require('../services/tracking/pointFile').createPointWriter(id)(
            points,
        )
    }

    startProcess()
    const [{ photos }, { sessions }] = [
        require('./photos'),
        require('./altitude'),
    ]
    await Promise.all([photos.loadAll(), sessions.loadAll()])
    expect(photos.store.getState().records).toEqual(records.toReversed())
    const { readPoints } = require('../services/tracking/pointFile')
    const logs = await Promise.all(
        sessions.store.getState().records.map(({ id }) => readPoints(id)),
    )
    expect(logs).toEqual(Array(5).fill(points))
    expect(
        Math.max(
            ...[...disk.rows.values()].map((row) => Buffer.byteLength(row)),
        ),
    ).toBeLessThan(50_000)
})
