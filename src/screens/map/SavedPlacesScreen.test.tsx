import { openMap } from '../../test/openMap'
import { disk, rowValue, putRow } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { mapLibre } from '../../test/phone/map'
import { savedPlaceRows } from '../../test/savedPlaceRows'

const HUT = { lat: 45.9822, lon: 7.677 }
const drawnPlaces = () =>
    mapLibre.sources
        .get('outdoor-saved')
        .features.map(({ geometry }) => geometry.coordinates)

async function beginSaving() {
    const app = await openMap()
    await app.touch((map) => map.longPress(HUT))
    await app.press('Save place')
    return app
}

function storePlaces(count) {
    for (const [key, places] of Object.entries(savedPlaceRows(count)))
        putRow(key, places)
}

it('check 8: Saved places', async () => {
    const saving = await beginSaving()
    expect(saving.screen.getByTestId('marker pin').props.lngLat).toEqual([
        HUT.lon,
        HUT.lat,
    ])
    await saving.type('Name', '  Trailhead ')
    await saving.press('Save')
    expect(rowValue('places:1')).toMatchObject([
        { name: 'Trailhead', note: '', ...HUT },
    ])
    expect(saving.screen.queryByTestId('marker pin')).toBeNull()

    const app = await openMap()
    expect(drawnPlaces()).toEqual([[HUT.lon, HUT.lat]])
    await app.press('Saved places')
    await app.press('Actions for Trailhead')
    await app.press('Delete')
    await app.press('Delete')
    expect(app.screen.getByText('No saved places yet')).toBeVisible()
    expect(drawnPlaces()).toEqual([])
})

it('refuses a blank name, a name over 60 and a note over 500 characters', async () => {
    const app = await beginSaving()
    const save = async (name, note) => {
        await app.type('Name', name)
        await app.type('Note', note)
        await app.press('Save')
    }
    await save('   ', '')
    expect(app.screen.getByText('This cannot be blank.')).toBeOnTheScreen()
    await save('n'.repeat(61), '')
    expect(app.screen.getByText('Use at most 60 characters.')).toBeOnTheScreen()
    await save('Hut', 'n'.repeat(501))
    expect(
        app.screen.getByText('Use at most 500 characters.'),
    ).toBeOnTheScreen()
    expect(disk.rows.has('places:1')).toBe(false)

    await save('n'.repeat(60), 'n'.repeat(500))
    expect(rowValue('places:1')).toHaveLength(1)
})

it('keeps the pin and the text when the save fails', async () => {
    const app = await beginSaving()
    await app.type('Name', 'Hut')
    faults.when = (step) => step.startsWith('setItem places')
    await app.press('Save')
    expect(app.screen.getByText(/Could not save/)).toBeOnTheScreen()

    faults.when = null
    await app.press('Save')
    expect(rowValue('places:1')).toMatchObject([{ name: 'Hut', ...HUT }])
})

it('edits a place and centres the map on it', async () => {
    storePlaces(1)
    const [before] = rowValue('places:1')
    const app = await openMap()
    await app.press('Saved places')
    await app.press('Actions for Place 1')
    await app.press('Edit')
    await app.type('Name', 'Spring')
    await app.press('Save')
    const [after] = rowValue('places:1')
    expect(after).toEqual({
        ...before,
        name: 'Spring',
        updatedAt: after.updatedAt,
    })
    expect(after.updatedAt).not.toBe(before.updatedAt)

    await app.press(/^Spring/)
    await app.wait(2000)
    expect(mapLibre.map.camera.center).toEqual([before.lon, before.lat])
    expect(app.panel()).toBeVisible()
})

it('draws 1,000 places as one layer, and lists only those in sight', async () => {
    storePlaces(1000)
    const app = await openMap()
    expect(drawnPlaces()).toHaveLength(1000)
    const sentAtStart = mapLibre.sentLength
    await app.wait(3000)
    await app.touch((map) => map.drag(HUT))
    expect(mapLibre.sentLength - sentAtStart).toBeLessThan(10_000)

    await app.press('Saved places')
    expect(app.screen.getByText('Place 1000')).toBeVisible()
    expect(app.screen.getAllByText(/^Place \d+$/).length).toBeLessThan(50)
})
