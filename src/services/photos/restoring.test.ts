import { startProcess } from '../../test/app'
import {
    loseRecords,
    plainPhotos,
    storedPhotos,
    storePhotos,
} from '../../test/gallery'
import { disk, putFile, rowValue } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { storage } from '../../test/standIns/@react-native-async-storage+async-storage'
import { sidecarPath } from './paths'

/** Restores in a new process, and returns its records oldest first. */
async function restore() {
    startProcess()
    const { photos } = require('../../stores/photos')
    void require('./restoring').restorePhotos()
    await jest.advanceTimersByTimeAsync(1000)
    return [...photos.store.getState().records].reverse()
}

it('brings back lost records with their captions, the newest in the shard that is read first', async () => {
    const photos = storePhotos(plainPhotos(300))
    startProcess()
    await require('./sidecar').amendPhoto(photos[7].id, { caption: 'Riss 🥾' })
    photos[7].caption = 'Riss 🥾'
    loseRecords()
    expect(await restore()).toEqual(photos)
    expect(rowValue('photos:12')[0]).toEqual(photos[299])
})

it('fills the gap that a damaged or unreadable row leaves, and doubles nothing', async () => {
    const photos = storePhotos(plainPhotos(60))
    disk.rows.set('photos:1', '{"version":1,"sta')
    storage.unreadable = (key) => key === 'photos:2'
    expect(await restore()).toEqual(photos)
    storage.unreadable = () => false
    expect(await restore()).toEqual(photos)
})

it('reads no sidecar and writes nothing when every photo has its record', async () => {
    storePhotos(plainPhotos(30))
    await restore()
    expect(disk.reads.filter((read) => read.endsWith('.json'))).toEqual([])
    expect(faults.steps).toEqual([])
})

it('passes over a torn sidecar, a missing picture, an unfinished shot and stray files', async () => {
    const [torn, noPicture, unfinished, good] = storePhotos(plainPhotos(4))
    putFile(`documents/${sidecarPath(torn.fileUri)}`, '{"version":1,')
    disk.files.delete(`documents/${noPicture.fileUri}`)
    putFile(`documents/shots/${unfinished.id}.json`, '{}')
    putFile('documents/photos/.DS_Store', '')
    loseRecords()
    expect(await restore()).toEqual([good])
})

it('goes on after a kill', async () => {
    const photos = storePhotos(plainPhotos(60))
    loseRecords()
    Object.assign(faults, { kind: 'kill', when: (_, index) => index === 1 })
    await restore()
    expect(storedPhotos()).toHaveLength(25)
    expect(await restore()).toEqual(photos)
    expect(storedPhotos()).toHaveLength(60)
})
