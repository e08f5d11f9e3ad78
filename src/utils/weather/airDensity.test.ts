import { airDensityKgM3 } from './airDensity'

it.each([
    ['the standard atmosphere', 1013.25, 15, 0, '1.225'],
    ['a dry day on a mountain', 807.6, 5, 0, '1.011'],
    ['a mild day', 1013.25, 20, 50, '1.199'],
    ['saturated tropical air, which is lighter', 1013.25, 30, 100, '1.146'],
    ['the same air when dry', 1013.25, 30, 0, '1.164'],
])('weighs %s', (_, pressureHpa, tempC, humidityPct, density) => {
    expect(airDensityKgM3(pressureHpa, tempC, humidityPct).toFixed(3)).toBe(
        density,
    )
})
