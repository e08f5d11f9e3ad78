import { startProcess } from '../../test/app'
import { localLookup, localPlace } from '../../test/localLookup'
import { rowValue } from '../../test/phone/disk'
import { system } from '../../test/phone/system'

jest.mock('./lookup', () => require('../../test/localLookup'))

const DAY_MS = 24 * 3600 * 1000
const FIRST_DAY = Date.parse('2027-01-06T14:00:00Z')
const ZERMATT = { lat: 46.0207, lon: 7.7491 }
const north = (metres) => ({ ...ZERMATT, lat: ZERMATT.lat + metres / 111_195 })
const IN_ZERMATT = 'Zermatt, Valais, Switzerland'
const IN_TASCH = 'Täsch, Valais, Switzerland'

beforeEach(() => {
    localLookup.places = [
        localPlace('Zermatt', 'Valais, Switzerland', ZERMATT),
        localPlace('Täsch', 'Valais, Switzerland', north(5000)),
    ]
})

/** Starts the app with a screen that shows the address of a position. */
async function watchFrom(position, daysLater = 0) {
    startProcess()
    const { act, renderHook } = require('@testing-library/react-native')
    jest.setSystemTime(FIRST_DAY + daysLater * DAY_MS)
    const { knownAddress, useAddress } = require('./addresses')
    const hook = await renderHook((props) => useAddress(props.position), {
        initialProps: { position },
    })
    const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))
    await wait()
    return {
        act,
        wait,
        knownAddress,
        shown: () => hook.result.current,
        moveTo: async (next) => {
            await hook.rerender({ position: next })
            await wait()
        },
    }
}

it('gives the same address to the screen and to the shutter', async () => {
    const app = await watchFrom(ZERMATT)
    expect(app.shown()).toBe(IN_ZERMATT)
    expect(app.knownAddress(ZERMATT)).toBe(IN_ZERMATT)
})

it('never gives the old address when the user moved 5 km since', async () => {
    const app = await watchFrom(ZERMATT)
    expect(app.knownAddress(north(5000))).toBeNull()
    await app.moveTo(north(5000))
    expect(app.shown()).toBeNull()

    await app.wait(10_000)
    expect(app.shown()).toBe(IN_TASCH)
    expect(app.knownAddress(north(5000))).toBe(IN_TASCH)
})

it('lets the last answer serve for 500 m, worded from where the user is now', async () => {
    const app = await watchFrom(north(-2400))
    expect(app.shown()).toBe(`2 km S of ${IN_ZERMATT}`)
    expect(app.knownAddress(north(-2890))).toBe(`3 km S of ${IN_ZERMATT}`)
    expect(app.knownAddress(north(-2910))).toBeNull()
})

it('has no address while it loads, nor one for a place that the user has left since', async () => {
    localLookup.delayMs = 3000
    const app = await watchFrom(ZERMATT)
    expect(app.knownAddress(ZERMATT)).toBeNull()
    await app.moveTo(north(5000))
    await app.wait(3000)
    expect(app.shown()).toBeNull()
})

it('asks once in 10 s, for the newest position, and stops without one', async () => {
    const app = await watchFrom(north(0))
    for (let second = 1; second <= 25; second++) {
        await app.moveTo(north(20 * second))
        await app.wait(1000)
    }
    await app.moveTo(null)
    await app.wait(60_000)
    expect(localLookup.asked).toEqual([north(0), north(200), north(400)])
    expect(app.shown()).toBeNull()
})

it('has no address where the lookup has none, and does not ask again', async () => {
    const app = await watchFrom({ lat: 0, lon: 0 })
    await app.wait(60_000)
    expect(app.shown()).toBeNull()
    expect(localLookup.asked).toHaveLength(1)
})

it('tries again after a failed look-up', async () => {
    localLookup.fails = true
    const app = await watchFrom(ZERMATT)
    expect(app.shown()).toBeNull()
    localLookup.fails = false
    await app.wait(10_000)
    expect(app.shown()).toBe(IN_ZERMATT)
})

it.each([
    [6.9, IN_ZERMATT],
    [7, null],
    [-1, null],
])('after a restart %d days on, the cache gives %s', async (days, address) => {
    await watchFrom(ZERMATT)
    localLookup.places = []
    const app = await watchFrom({ lat: 46.02072, lon: 7.74908 }, days)
    expect(app.shown()).toBe(address)
    expect(localLookup.asked).toHaveLength(address ? 1 : 2)
})

it('keeps the newest hundred addresses', async () => {
    const app = await watchFrom(ZERMATT)
    for (let step = 1; step <= 110; step++) {
        await app.moveTo(north(20 * step))
        await app.wait(10_000)
    }
    expect(rowValue('addresses')).toHaveLength(100)
    expect(rowValue('addresses')[0].key).toBe('46.0405,7.7491')
})

it('follows the units at once, and the language after a restart, also from the cache', async () => {
    const southEast = { lat: 45.976, lon: 7.813 }
    localLookup.places[0].area.de = 'Wallis, Schweiz'
    const app = await watchFrom(southEast)
    expect(app.shown()).toBe(`7 km SE of ${IN_ZERMATT}`)

    await app.act(() =>
        require('../../stores/settings').changeSettings({ units: 'IMPERIAL' }),
    )
    expect(app.shown()).toBe(`4 mi SE of ${IN_ZERMATT}`)
    expect(app.knownAddress(southEast)).toBe(`4 mi SE of ${IN_ZERMATT}`)

    system.languages = ['de']
    const german = await watchFrom(southEast)
    expect(german.shown()).toMatch(/^\d \w+ SO von Zermatt, Wallis, Schweiz$/)
    expect(localLookup.asked).toHaveLength(1)
})
