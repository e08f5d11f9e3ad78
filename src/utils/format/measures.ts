export const UNIT_SYSTEMS = ['METRIC', 'IMPERIAL'] as const
export type Units = (typeof UNIT_SYSTEMS)[number]

const METRES_PER_FOOT = 0.3048
const METRES_PER_MILE = 1609.344
const HPA_PER_INHG = 33.8639

/** Writes measurements, given in metric units, in the user's units. */
export function measureFormats(units: Units, decimalMark = '.') {
    const metric = units === 'METRIC'
    const lengthUnit = metric ? 'm' : 'ft'
    const toLengthUnit = (metres: number) =>
        metric ? metres : metres / METRES_PER_FOOT

    // Through Number, so that -0.2 reads "0" and not "-0".
    const number = (value: number, decimals = 0) =>
        Number(value.toFixed(decimals))
            .toFixed(decimals)
            .replace('.', decimalMark)

    return {
        number,
        lengthUnit,
        toLengthUnit,
        /** Heights and short lengths: "1608 m", "5276 ft". */
        length: (metres: number) =>
            `${number(toLengthUnit(metres))} ${lengthUnit}`,
        /** Rounded up, so that it never claims more than the receiver did: "±5 m". */
        accuracy: (metres: number) =>
            `±${Math.ceil(toLengthUnit(metres))} ${lengthUnit}`,
        distance: (metres: number, decimals = 0) =>
            metric
                ? `${number(metres / 1000, decimals)} km`
                : `${number(metres / METRES_PER_MILE, decimals)} mi`,
        speed: (metresPerSecond: number) =>
            metric
                ? `${number(metresPerSecond, 1)} m/s`
                : `${number((metresPerSecond * 3600) / METRES_PER_MILE)} mph`,
        temperature: (celsius: number) =>
            metric
                ? `${number(celsius, 1)} °C`
                : `${number(celsius * 1.8 + 32)} °F`,
        pressure: (hpa: number) =>
            metric
                ? `${number(hpa, 1)} hPa`
                : `${number(hpa / HPA_PER_INHG, 2)} inHg`,
        fileSize: (bytes: number) =>
            bytes < 1e9
                ? `${number(bytes / 1e6, 1)} MB`
                : `${number(bytes / 1e9, 2)} GB`,
    }
}
