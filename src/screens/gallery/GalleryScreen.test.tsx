import { launchApp } from '../../test/app'
import {
    loseRecords,
    pathsWith,
    plainPhotos,
    sharedZip,
    storedPhotos,
    storePhotos,
} from '../../test/gallery'
import { disk, putFile } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { system } from '../../test/phone/system'
import { storage } from '../../test/standIns/@react-native-async-storage+async-storage'

const SEARCH = 'Search caption, note, address'
const TWO_DAYS = [
    { caption: 'Riss in der Stützmauer' },
    { note: 'Mast 7' },
    { createdAt: '2026-09-01T23:30:00.000Z', address: 'Tromsø, Norway' },
]

async function openGallery() {
    const app = await launchApp('/gallery')
    await app.wait(1000)
    const tiles = () => app.screen.queryAllByLabelText(/^Photo/)
    const names = () => tiles().map(({ props }) => props.accessibilityLabel)
    return { ...app, tiles, names }
}

it('says that there are no photos yet, and then that one is on its way', async () => {
    const { screen, act } = await openGallery()
    expect(screen.getByText('No stamped photos yet')).toBeVisible()
    expect(screen.getByText('Open the Camera')).toBeVisible()
    const { useStamping } = require('../../stores/stamping')
    await act(() => useStamping.setState({ waiting: ['a', 'b'] }))
    expect(screen.getByText('2 photos are still being stamped.')).toBeVisible()
    expect(screen.queryByText('No stamped photos yet')).toBeNull()
})

it('shows thumbnails by local day, newest first, and searches them', async () => {
    storePhotos(TWO_DAYS)
    const { screen, names, type, press } = await openGallery()
    expect(names()).toEqual([
        'Photo, 2026-09-02 00:30, Tromsø, Norway',
        'Photo, 2026-09-01 09:10, Mast 7',
        'Photo, 2026-09-01 09:00, Riss in der Stützmauer',
    ])
    expect(screen.getByText('2 photos')).toBeVisible()
    expect(
        screen
            .getAllByTestId('expo-image')
            .map(({ props }) => props.source.uri),
    ).toEqual(Array(3).fill(expect.stringMatching(/\.thumb\.jpg$/)))

    await type(SEARCH, 'TROMSO')
    expect(names()).toEqual(['Photo, 2026-09-02 00:30, Tromsø, Norway'])
    await type(SEARCH, 'Matterhorn')
    expect(screen.getByText('No photo matches')).toBeVisible()
    await press('Clear the search')
    expect(names()).toHaveLength(3)
})

it('picks a whole day and deletes it once the user confirms', async () => {
    const photos = storePhotos(TWO_DAYS)
    const { screen, fireEvent, tiles, press } = await openGallery()
    await fireEvent(tiles()[1], 'longPress')
    expect(screen.getByLabelText('2026-09-01, 2 photos')).toBePartiallyChecked()
    await press('2026-09-01, 2 photos')
    await press('Delete')
    expect(screen.getByText('Delete 2 photos?')).toBeVisible()
    expect(screen.getByText(/Copies in the device library stay/)).toBeVisible()
    await press('Cancel')
    expect(storedPhotos()).toHaveLength(3)

    await press('Delete')
    await press('Delete')
    expect(storedPhotos()).toEqual([photos[2]])
    expect(pathsWith('documents/')).toHaveLength(3)
    expect(tiles()).toHaveLength(1)
    expect(screen.getByText('Select')).toBeVisible()
})

it('takes the back button only to end a selection', async () => {
    storePhotos(TWO_DAYS)
    const { screen, press, act } = await openGallery()
    const remove = jest.fn()
    const listen = jest
        .spyOn(require('react-native').BackHandler, 'addEventListener')
        .mockReturnValue({ remove })
    await press('Select')
    await act(() => expect(listen.mock.lastCall[1]()).toBe(true))
    expect(screen.getByText('Select')).toBeVisible()
    expect(remove).toHaveBeenCalledTimes(1)
})

it('exports what several searches found, and can share it again', async () => {
    storePhotos(TWO_DAYS)
    const { screen, type, press } = await openGallery()
    await press('Select')
    for (const query of ['riss', 'norway']) {
        await type(SEARCH, query)
        await press('Select all')
    }
    expect(screen.getByText('2 selected')).toBeVisible()
    await press('Export')
    expect(Object.values(sharedZip()).slice(0, 2)).toEqual([
        'photo 0',
        'photo 2',
    ])
    await press('Share')
    expect(system.shared).toHaveLength(2)
})

it('reports a changed and a missing file before the ZIP leaves', async () => {
    const [changed, missing] = storePhotos(plainPhotos(3))
    putFile(`documents/${changed.fileUri}`, 'photo X')
    disk.files.delete(`documents/${missing.fileUri}`)
    const { screen, names, press } = await openGallery()
    expect(names()[1]).toMatch(/File is missing$/)
    for (const name of ['Select', 'Select all', 'Export']) await press(name)
    expect(
        screen.getByText('2 photos are not as they were saved'),
    ).toBeVisible()
    expect(screen.getByText('001_2026-09-01_09-00-00.jpg')).toBeVisible()
    expect(system.shared).toEqual([])

    await press('Share anyway')
    const zip = sharedZip()
    expect(Object.values(zip).slice(0, 2)).toEqual(['photo X', 'photo 2'])
    expect(zip['photos.csv'].match(/"\w{64}","\w+"/g)).toEqual([
        `"${changed.sha256}","changed"`,
        `"${missing.sha256}","missing"`,
        expect.stringContaining('"unchanged"'),
    ])
})

it('gives the reason for a refusal, and keeps the selection', async () => {
    storePhotos([{ sizeBytes: 1.2e9 }, { sizeBytes: 1.2e9 }])
    const { screen, press } = await openGallery()
    for (const name of ['Select', 'Select all', 'Export']) await press(name)
    expect(screen.getByText(/2\.40 GB.*at most 2\.00 GB/)).toBeVisible()
    await press('Close')
    disk.capacity = 500e6
    for (const name of [/^Photo/, 'Export']) await press(name)
    expect(screen.getByText(/needs 1\.20 GB.*500\.0 MB is free/)).toBeVisible()
})

it('comes back from the files, and offers another try while a row is unreadable', async () => {
    storePhotos(TWO_DAYS)
    loseRecords()
    disk.rows.set(
        'photos:1',
        JSON.stringify({ version: 1, state: { value: [] } }),
    )
    storage.unreadable = (key) => key === 'photos:1'
    const { screen, names, press } = await openGallery()
    expect(names().at(-1)).toMatch(/Stützmauer$/)
    expect(screen.getByText(/^3 photos were restored/)).toBeOnTheScreen()
    storage.unreadable = () => false
    await press('Try again')
    expect(screen.queryByText('Some records could not be read.')).toBeNull()
})

it('never shows a photo whose delete was cut short', async () => {
    storePhotos(plainPhotos(1))
    const { press } = await openGallery()
    Object.assign(faults, {
        kind: 'kill',
        when: (name) => /\.thumb/.test(name),
    })
    for (const name of ['Select', 'Select all', 'Delete', 'Delete'])
        await press(name)
    expect(storedPhotos()).toHaveLength(1)
    faults.when = null
    const { screen } = await launchApp('/gallery')
    expect(screen.getByText('No stamped photos yet')).toBeVisible()
    expect(pathsWith('documents/')).toEqual([])
})

it('shows the newest of 5,000 photos from a row or two, and then finds the oldest', async () => {
    storePhotos([{ caption: 'The first' }, ...plainPhotos(4999)])
    const { screen, wait, type } = await launchApp('/gallery')
    expect(screen.getByLabelText(/^Photo, 2026-10-06 02:10/)).toBeVisible()
    expect(
        disk.reads.filter((key) => key.startsWith('photos:')).length,
    ).toBeLessThanOrEqual(2)

    await wait(1000)
    expect(screen.getAllByLabelText(/^Photo/).length).toBeLessThan(100)
    await type(SEARCH, 'first')
    expect(screen.getByLabelText(/^Photo, 2026-09-01 09:00/)).toBeVisible()
})
