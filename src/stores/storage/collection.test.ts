import * as v from 'valibot'
import { startProcess } from '../../test/app'
import { disk } from '../../test/phone/disk'
import { storage } from '../../test/standIns/@react-native-async-storage+async-storage'

const schema = v.object({ id: v.string(), at: v.string(), text: v.string() })
const record = (n) => ({
    id: `id${n}`,
    at: String(n).padStart(6, '0'),
    text: '',
})
const range = (count) => Array.from({ length: count }, (_, n) => record(n))

function open() {
    startProcess()
    disk.reads = []
    return require('./collection').createCollection(
        'things',
        schema,
        ({ at }) => at,
    )
}
const ids = (things) => things.store.getState().records.map(({ id }) => id)

it('loads the newest records first and the rest when asked', async () => {
    await open().add(...range(300))
    const things = open()
    await things.loadMore(30)
    expect(disk.reads).toEqual(['things:12', 'things:11'])
    expect(ids(things)[0]).toBe('id299')
    expect(things.store.getState().status).toBe('partial')
    await things.loadAll()
    expect(ids(things)).toEqual(
        range(300)
            .map(({ id }) => id)
            .reverse(),
    )
    expect(things.store.getState().status).toBe('complete')
})

it('finds, changes and removes records that are not loaded yet', async () => {
    await open().add(...range(100))
    await open().update('id3', (old) => ({ ...old, text: 'changed' }))
    await open().remove(['id4', 'id99'])
    const things = open()
    expect(await things.find('id3')).toMatchObject({ text: 'changed' })
    expect(await things.find('id4')).toBeNull()
    expect(ids(things)).toHaveLength(98)
})

it('writes no more for one record among 10,000 than among 100', async () => {
    const written = []
    for (const count of [100, 10_000]) {
        disk.rows.clear()
        await open().add(...range(count))
        disk.bytesWritten = 0
        await open().add(record(999_999))
        written.push(disk.bytesWritten)
    }
    expect(written[1]).toBe(written[0])
})

it('works around a shard that cannot be read, and takes it back later without doubles', async () => {
    await open().add(...range(30))
    storage.unreadable = (key) => key === 'things:2'
    const things = open()
    await things.loadAll()
    expect(things.store.getState().status).toBe('failed')
    expect(await things.add(record(29), record(30))).toBe(true)
    expect(ids(things)).toHaveLength(27)

    storage.unreadable = () => false
    await things.loadAll()
    expect(ids(things)).toHaveLength(31)
    await things.remove(['id29'])
    expect(await open().find('id29')).toBeNull()
})
