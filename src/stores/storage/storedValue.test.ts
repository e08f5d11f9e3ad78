import * as v from 'valibot'
import { startProcess } from '../../test/app'
import { disk, putRow, rowValue } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { storage } from '../../test/standIns/@react-native-async-storage+async-storage'
import { fieldsOf, listOf } from './shapes'

function open(shape = listOf(v.number())) {
    startProcess()
    return require('./storedValue').createStoredValue('row', shape)
}
const notice = () => require('../notices').useNotice.getState().notice?.text
const setAside = () =>
    [...disk.rows]
        .filter(([key]) => key.startsWith('setAside:row:'))
        .map(([, text]) => text)
const append = (number) => (numbers) => [...numbers, number]

it('applies changes made before the row was read on top of what it holds', async () => {
    putRow('row', [1])
    const row = open()
    await Promise.all([row.update(append(2)), row.update(append(3))])
    expect(rowValue('row')).toEqual([1, 2, 3])
})

it('writes nothing until a read has succeeded', async () => {
    putRow('row', [1])
    storage.unreadable = () => true
    const row = open()
    expect(await row.load()).toBe(false)
    expect(await row.update(append(2))).toBe(false)
    expect(rowValue('row')).toEqual([1])

    storage.unreadable = () => false
    expect(await row.update(append(2))).toBe(true)
    expect(rowValue('row')).toEqual([1, 2])
})

it.each([
    ['a bad record', '{"version":1,"state":{"value":[1,"two",3]}}', [1, 3]],
    ['cut text', '{"version":1,"state":{"val', []],
    ['an unknown version', '{"version":99,"state":{"value":[1]}}', []],
])('sets aside a row with %s and keeps what is good', async (_, text, kept) => {
    disk.rows.set('row', text)
    const row = open()
    await row.load()
    expect(row.get()).toEqual(kept)
    expect(setAside()).toEqual([text])
    expect(notice()).toMatch(/set aside/)
})

it('leaves a damaged row alone if no copy of it can be made', async () => {
    disk.rows.set('row', 'damaged')
    faults.when = (step) => step.includes('setAside')
    expect(await open().update(append(1))).toBe(false)
    expect(disk.rows.get('row')).toBe('damaged')
})

it('gives a bad or missing field its default and keeps the others', async () => {
    putRow('row', { kept: 5, bad: 'x' })
    const row = open(
        fieldsOf(
            { kept: v.number(), bad: v.number(), missing: v.number() },
            { kept: 1, bad: 2, missing: 3 },
        ),
    )
    await row.load()
    expect(row.get()).toEqual({ kept: 5, bad: 2, missing: 3 })
})

it('undoes a change that could not be written, and says so', async () => {
    putRow('row', [1])
    const row = open()
    faults.when = () => true
    expect(await row.update(append(2))).toBe(false)
    expect(row.get()).toEqual([1])
    expect(notice()).toMatch(/^Could not save/)
})
