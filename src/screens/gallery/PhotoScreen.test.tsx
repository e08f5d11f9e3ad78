import { launchApp, storeSettings } from '../../test/app'
import {
    pathsWith,
    plainPhotos,
    storedPhotos,
    storePhotos,
} from '../../test/gallery'
import { bytesAt, disk } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { system } from '../../test/phone/system'
import { ALL_FIELDS } from '../../test/photos'

async function openPhoto({ id }) {
    const app = await launchApp(`/photo/${id}`)
    await app.wait(1000)
    return app
}

const pictureOn = (screen) =>
    String(bytesAt(screen.getByLabelText(/^Stamped picture/).props.source.uri))

it('shows all that the record holds, in the user’s formats', async () => {
    storeSettings({ coordFormat: 'MGRS', units: 'IMPERIAL' })
    const [photo] = storePhotos([
        {
            direction: { degrees: 247, reference: 'TRUE' },
            note: 'Mast 7',
            mocked: true,
            fields: { ...ALL_FIELDS, address: false },
        },
    ])
    const { screen } = await openPhoto(photo)
    for (const text of [
        '2026-09-01 09:00:00 UTC+01:00',
        /^32TMR\d{10}$/,
        '±17 ft',
        '5276 ft',
        'Zermatt, Valais, Switzerland',
        'Not on the stamp, and left out of exports',
        '247° SW (true)',
        'Mast 7',
        /^Mocked position/,
        /^46\.020700°N 7\.749100°E/,
        /^3024 × 4032/,
        photo.sha256,
    ])
        expect(screen.getByText(text)).toBeVisible()
    expect(
        screen.getByLabelText(require('i18next').t('map.miniMap')),
    ).toBeVisible()
})

it('has no map for a photo without a fix', async () => {
    const [photo] = storePhotos([
        { lat: null, lon: null, accuracyM: null, altitudeM: null },
    ])
    const { screen } = await openPhoto(photo)
    expect(screen.getByText('No location fix')).toBeVisible()
    expect(
        screen.queryByLabelText(require('i18next').t('map.miniMap')),
    ).toBeNull()
})

it('opens and shares a photo after the app’s folder has moved', async () => {
    const [oldest] = storePhotos(plainPhotos(60))
    expect(pictureOn((await openPhoto(oldest)).screen)).toBe('photo 0')
    disk.appFolder = 'file:///data/install-2/'
    const { screen, press } = await openPhoto(oldest)
    expect(pictureOn(screen)).toBe('photo 0')
    await press('Share')
    expect(String(system.shared[0].bytes)).toBe('photo 0')
})

it('steps through the search results, and keeps a photo that a new caption takes out of them', async () => {
    storePhotos([{ caption: 'Riss A' }, {}, { caption: 'Riss B' }])
    const { screen, type, press } = await launchApp('/gallery')
    await type('Search caption, note, address', 'riss')
    await press(/^Photo.*Riss B/)
    await press('Next photo')
    expect(screen.getByText('2 of 2')).toBeVisible()
    expect(pictureOn(screen)).toBe('photo 0')

    await press(/Edit caption/)
    await type('Caption', ' Repariert ')
    faults.when = (name) => name.startsWith('setItem photos')
    await press('Save')
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen()
    faults.when = null
    await press('Save')
    expect(screen.getByText('Repariert')).toBeVisible()
    expect(storedPhotos().at(-1).caption).toBe('Repariert')

    await press('Back')
    expect(screen.getAllByLabelText(/^Photo/)).toHaveLength(1)
})

it('moves on after a delete, and returns to the Gallery after the last', async () => {
    const [older, newer] = storePhotos(plainPhotos(2))
    disk.files.delete(`documents/${older.fileUri}`)
    const { screen, press, wait } = await openPhoto(newer)
    await press('Delete')
    expect(screen.getByText(/copy in the device library stays/)).toBeVisible()
    await press('Delete')
    expect(screen.getByText(/^The file of this photo is gone/)).toBeVisible()
    expect(screen.getByLabelText('Share')).toBeDisabled()

    await press('Delete')
    await press('Delete')
    await wait(100)
    expect(screen.getByText('No stamped photos yet')).toBeVisible()
    expect([...storedPhotos(), ...pathsWith('documents/')]).toEqual([])
})

it('leads from an unknown link to the Gallery', async () => {
    const { screen, press } = await openPhoto({ id: 'nothing' })
    await press('Go to the Gallery')
    expect(screen.getByText('No stamped photos yet')).toBeVisible()
})
