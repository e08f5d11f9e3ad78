import { addressLookup } from './lookup'

it('answers from the bundled index in both directions', async () => {
    const [found] = await addressLookup.search('zermatt')
    expect(found.area.en).toBe('Valais, Switzerland')
    expect(await addressLookup.reverse(45.98, 7.68)).toEqual(found)
    expect(await addressLookup.reverse(0, 0)).toBeNull()
})
