import { distanceM } from '../../src/utils/geo/position'
import { radiusOf } from '../../src/utils/places/place'
import { CITY_POPULATION, type Town } from './gazetteer'

const SECTION_KIND = 'PPLX'
/** Only larger towns can own a section. */
const OWNER_POPULATION = 10_000

/**
 * GeoNames lists a city's sections as places, without saying whose they are.
 * This finds the city of each, where that is beyond doubt; the rest keep their own names.
 */
export function findCities(towns: Town[]): Map<Town, Town> {
    const owners = Map.groupBy(
        towns.filter(
            (town) =>
                !mayBeSection(town) && town.population >= OWNER_POPULATION,
        ),
        regionCode,
    )
    const cities = new Map<Town, Town>()
    for (const section of towns.filter(mayBeSection)) {
        const nearby = (owners.get(regionCode(section)) ?? [])
            .filter((city) => inSameDistrict(city, section))
            .toSorted((a, b) => distanceM(section, a) - distanceM(section, b))
        const city = namesake(section, nearby) ?? surrounding(section, nearby)
        if (city) cities.set(section, city)
    }
    return cities
}

export function regionCode(town: Town): string {
    return `${town.country}.${town.admin1}`
}

/** Most places that the older list lacks are sections too, where they lie in a city. */
function mayBeSection({ kind }: Town) {
    return kind === SECTION_KIND || kind === null
}

function inSameDistrict(a: Town, b: Town) {
    return a.admin2 === b.admin2 || a.admin2 === '' || b.admin2 === ''
}

/** "Paris 16 Passy" and "Hamburg-Nord" say whose they are. */
function namesake(section: Town, nearby: Town[]) {
    return nearby.find(
        (city) =>
            city.population >= CITY_POPULATION &&
            reaches(city, section, 3) &&
            [' ', '-'].some((gap) => section.name.startsWith(city.name + gap)),
    )
}

/** The nearest town that reaches the section, unless a larger one does too. */
function surrounding(section: Town, nearby: Town[]) {
    const radii = section.kind === SECTION_KIND ? 1.5 : 1
    const reaching = nearby.filter((city) => reaches(city, section, radii))
    const largest = Math.max(...reaching.map((city) => city.population))
    return reaching.at(0)?.population === largest ? reaching[0] : undefined
}

function reaches(city: Town, section: Town, radii: number) {
    return distanceM(city, section) <= radii * radiusOf(city.population)
}
