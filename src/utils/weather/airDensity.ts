/** Specific gas constants, in J/(kg·K). */
const DRY_AIR = 287.05
const WATER_VAPOUR = 461.495
const ZERO_CELSIUS_K = 273.15

/**
 * The density of air in kg/m³, as dry air and water vapour that each obey ρ = p / (R × T).
 * The pressure is the one where the air is, never the one reduced to sea level.
 */
export function airDensityKgM3(
    pressureHpa: number,
    tempC: number,
    humidityPct: number,
): number {
    const vapourPa = (humidityPct / 100) * saturationPressurePa(tempC)
    const dryPa = pressureHpa * 100 - vapourPa
    return (
        (dryPa / DRY_AIR + vapourPa / WATER_VAPOUR) / (tempC + ZERO_CELSIUS_K)
    )
}

/** Tetens' formula, over water. */
function saturationPressurePa(tempC: number): number {
    return 610.78 * Math.exp((17.27 * tempC) / (tempC + 237.3))
}
