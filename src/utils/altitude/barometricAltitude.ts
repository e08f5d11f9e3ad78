const STANDARD_PRESSURE_HPA = 1013.25

/** The height at which the standard atmosphere has this pressure. */
export function barometricAltitudeM(
    pressureHpa: number,
    seaLevelHpa: number = STANDARD_PRESSURE_HPA,
): number {
    return 44330 * (1 - (pressureHpa / seaLevelHpa) ** 0.1903)
}
