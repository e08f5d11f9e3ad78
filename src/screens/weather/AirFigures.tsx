import { useTranslation } from 'react-i18next'
import { type Figure, FigureCard } from '../../components/FigureCard'
import { useBarometer } from '../../services/sensors/barometer'
import { useFormats } from '../../stores/formats'
import { airDensityKgM3 } from '../../utils/weather/airDensity'
import type { WeatherSnapshot } from '../../utils/weather/snapshot'

interface AirFiguresProps {
    readonly snapshot: WeatherSnapshot | null
    readonly focused: boolean
}

/** The pressure where the user stands, which a barometer tells even without any weather. */
export function AirFigures({ snapshot, focused }: AirFiguresProps) {
    const { t } = useTranslation()
    const formats = useFormats()
    const sensorHpa = useBarometer(focused).hPa
    const hPa = sensorHpa ?? snapshot?.surfacePressureHpa ?? null
    if (hPa === null) return null

    const figures: Figure[] = [
        {
            label: t('weather.pressure'),
            value: formats.pressure(hPa),
            note: t(
                sensorHpa === null
                    ? 'weather.fromWeather'
                    : 'weather.fromSensor',
            ),
        },
    ]
    if (snapshot) {
        const density = airDensityKgM3(
            hPa,
            snapshot.tempC,
            snapshot.humidityPct,
        )
        figures.push({
            label: t('weather.airDensity'),
            value: `${formats.number(density, 3)} kg/m³`,
        })
    }
    return <FigureCard figures={figures} />
}
