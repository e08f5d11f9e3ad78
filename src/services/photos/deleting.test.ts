import { startProcess } from '../../test/app'
import {
    pathsWith,
    plainPhotos,
    storedPhotos,
    storePhotos,
} from '../../test/gallery'
import { disk, putFile } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { resetPhone } from '../../test/phone/world'
import { storage } from '../../test/standIns/@react-native-async-storage+async-storage'

async function deletePhotos(photos) {
    startProcess()
    const deleting = require('./deleting').deletePhotos(photos)
    await jest.advanceTimersByTimeAsync(1000)
    return { deleting }
}

async function relaunch() {
    faults.when = null
    startProcess()
    await require('./tidyUp').tidyUpPhotos()
    const restoring = require('./restoring').restorePhotos()
    await jest.advanceTimersByTimeAsync(1000)
    await restoring
}

/** Four photos, of which the first still has the files of its shot. */
function storeWithLeftovers() {
    const photos = storePhotos(plainPhotos(4))
    for (const extension of ['jpg', 'tries', 'json'])
        putFile(`documents/shots/${photos[0].id}.${extension}`, 'left over')
    return photos
}

function stateOf({ id }) {
    const recorded = storedPhotos().some((photo) => photo.id === id)
    const paths = pathsWith(id)
    if (!recorded && paths.length === 0) return 'gone'
    const own = paths.filter((path) => path.startsWith('documents/photos/'))
    return recorded && own.length === 3 ? 'whole' : 'ghost'
}

it('removes the record and every file, and nothing else', async () => {
    const photos = storeWithLeftovers()
    putFile(`documents/${photos[2].fileUri.replace('.jpg', '.json.new')}`, '{')
    const { deleting } = await deletePhotos([photos[0], photos[2]])
    expect(await deleting).toBe(true)
    expect(photos.map(stateOf)).toEqual(['gone', 'whole', 'gone', 'whole'])
})

it('deletes across shards', async () => {
    const photos = storePhotos(plainPhotos(60))
    await deletePhotos(photos.slice(1))
    expect(storedPhotos()).toEqual([photos[0]])
    expect(disk.files.size).toBe(3)
})

it('works on a disk too full for a marker', async () => {
    const [big, other] = storePhotos(plainPhotos(2))
    putFile(`documents/${big.fileUri}`, Buffer.alloc(50_000))
    disk.capacity = 50_000
    faults.when = (name) => name.startsWith('write')
    const { deleting } = await deletePhotos([big])
    expect(await deleting).toBe(true)
    expect([big, other].map(stateOf)).toEqual(['gone', 'whole'])
})

it.each(['kill', 'fail'])(
    'leaves no ghost after a %s at any step',
    async (kind) => {
        await deletePhotos(storeWithLeftovers().slice(0, 2))
        const steps = [...faults.steps]
        expect(steps).toHaveLength(14)

        for (const [broken, name] of steps.entries()) {
            resetPhone()
            const photos = storeWithLeftovers()
            Object.assign(faults, {
                kind,
                when: (_, index) => index === broken,
            })
            await deletePhotos(photos.slice(0, 2))
            await relaunch()
            // A kill at the first marker comes before anything is known of the second photo.
            const second = kind === 'kill' && broken === 0 ? 'whole' : 'gone'
            expect([name, ...photos.map(stateOf)]).toEqual([
                name,
                ...['gone', second, 'whole', 'whole'],
            ])
        }
    },
)

it('says so when a file cannot be removed, and deletes the others', async () => {
    const photos = storePhotos(plainPhotos(2))
    faults.when = (name) => name === `delete documents/${photos[0].fileUri}`
    const { deleting } = await deletePhotos(photos)
    expect(await deleting).toBe(false)
    expect(storedPhotos()).toEqual([photos[0]])
    expect(require('../../stores/notices').useNotice.getState().notice).toEqual(
        {
            text: 'Not everything could be deleted. Try again.',
        },
    )
})

it('removes a record from a row that could not be read at the time', async () => {
    const [photo] = storePhotos(plainPhotos(1))
    storage.unreadable = (key) => key === 'photos:1'
    await deletePhotos([photo])
    storage.unreadable = () => false
    await relaunch()
    expect(stateOf(photo)).toBe('gone')
})
