// The fixture is what version 1 of the app left on a phone. It never changes: later versions must open it.
import { launchApp } from '../test/app'
import { disk, putFile, rowValue } from '../test/phone/disk'
import { setOnline } from '../test/phone/system'
import { savedPhotos, settle } from '../test/savedPhotos'
import stored from '../test/storedVersion1.json'

const storedValue = (key) => stored.rows[key].state.value

it('opens everything that version 1 could store', async () => {
    for (const [key, row] of Object.entries(stored.rows))
        disk.rows.set(key, JSON.stringify(row))
    for (const [path, { text, base64 }] of Object.entries(stored.files))
        putFile(`documents/${path}`, text ?? Buffer.from(base64, 'base64'))
    setOnline(false)
    jest.setSystemTime(new Date('2027-01-06T15:00:00Z'))
    const app = await launchApp('/more', { firstLaunch: true })
    await settle(app)

    const [photo] = storedValue('photos:1')
    const [, session] = storedValue('altitudeSessions:1')
    const shown = {
        '/settings': [
            'Forest',
            'MGRS',
            'DD/MM/YYYY',
            '12h',
            'Imperial',
            'True',
            'Bottom-right',
        ],
        [`/photo/${photo.id}`]: ['Riss am Träger 🗻', 'Mast 7', photo.sha256],
        '/places': ['Trailhead', /Water behind the hut/],
        '/weather': ['47 °F', 'Partly cloudy'],
        [`/altitude-session/${session.id}`]: ['Tower', '66 ft', '0:02:00'],
        '/crash-log': ['Error: Out of rope', /4a9623d2-12ce/],
    }
    for (const [href, texts] of Object.entries(shown)) {
        await app.go(href)
        await settle(app, 300)
        expect(
            texts.filter(
                (text) => app.screen.queryAllByText(text).length === 0,
            ),
        ).toEqual([])
    }

    const addresses = require('./addressCache')
    await addresses.loadAddressCache()
    expect(addresses.cachedPlace(photo)).toEqual(
        storedValue('addresses')[0].place,
    )
    expect(require('./settings').storedSettings.get()).toMatchObject(
        storedValue('settings'),
    )
    expect(
        await require('../services/photos/sidecar').readSidecar(photo.fileUri),
    ).toMatchObject(photo)
    expect(
        await require('../services/tracking/pointFile').readPoints(session.id),
    ).toHaveLength(25)

    const [kept, finished] = savedPhotos()
    expect(kept.record).toMatchObject(photo)
    expect(finished.picture.lines.at(-2)).toBe(
        '06/01/2027 2:02:24 PM UTC+00:00',
    )
    expect(rowValue('altitudeSessions:1')).toMatchObject([
        { state: 'STOPPED', endedAt: '2027-01-06T14:02:23.050Z' },
        session,
    ])
    expect(
        [...disk.rows.keys()].filter((key) => key.startsWith('setAside')),
    ).toEqual([])
})
