// An address lookup with fixed answers. Put it in place of the bundled one with
// jest.mock('…/services/addresses/lookup', () => require('…/test/localLookup'))
import { distanceM } from '../utils/geo/position'
import { phonePart } from './phone/world'

export const localLookup = phonePart('localLookup', () => ({
    /** Each answers within 50 km of itself. With none, there is never an address. */
    places: [],
    delayMs: 0,
    fails: false,
    /** The positions that `reverse` was asked for. */
    asked: [],
}))

export function localPlace(name, area, { lat, lon }) {
    const same = (text) => ({ en: text, de: text })
    return { name: same(name), area: same(area), lat, lon, radiusM: 1000 }
}

async function answer(result) {
    const { delayMs, fails } = localLookup
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs))
    if (fails) throw new Error('The lookup failed')
    return result
}

export const addressLookup = {
    reverse(lat, lon) {
        localLookup.asked.push({ lat, lon })
        const away = (place) => distanceM(place, { lat, lon })
        const [nearest = null] = localLookup.places
            .filter((place) => away(place) <= 50_000)
            .sort((a, b) => away(a) - away(b))
        return answer(nearest)
    },
    search: (query) =>
        answer(
            localLookup.places.filter(({ name }) => name.en.startsWith(query)),
        ),
}
