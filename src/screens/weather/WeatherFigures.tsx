import { useTranslation } from 'react-i18next'
import { FigureCard } from '../../components/FigureCard'
import { useFormats } from '../../stores/formats'
import type { WeatherSnapshot } from '../../utils/weather/snapshot'

/** Below this, as in fog, tenths of a kilometre are too coarse. */
const SHORT_VISIBILITY_M = 1000

interface WeatherFiguresProps {
    readonly snapshot: WeatherSnapshot
}

export function WeatherFigures({ snapshot }: WeatherFiguresProps) {
    const { t } = useTranslation()
    const formats = useFormats()
    const { windDirDeg } = snapshot

    const percent = (value: number) =>
        t('weather.percent', { value: formats.number(value) })
    const visibility = (metres: number) =>
        metres < SHORT_VISIBILITY_M
            ? formats.length(metres)
            : formats.distance(metres, 1)
    const figure = (
        label: string,
        value: number | null,
        write: (value: number) => string,
    ) =>
        value === null
            ? { label, value: '–', note: t('weather.notReported') }
            : { label, value: write(value) }

    return (
        <FigureCard
            figures={[
                {
                    ...figure(
                        t('weather.wind'),
                        snapshot.windMs,
                        formats.speed,
                    ),
                    note:
                        windDirDeg === null
                            ? undefined
                            : t('weather.windFrom', {
                                  direction: formats.direction(windDirDeg),
                              }),
                },
                figure(t('weather.gusts'), snapshot.gustMs, formats.speed),
                figure(t('weather.humidity'), snapshot.humidityPct, percent),
                figure(t('weather.cloudCover'), snapshot.cloudPct, percent),
                figure(
                    t('weather.visibility'),
                    snapshot.visibilityM,
                    visibility,
                ),
                figure(
                    t('weather.seaLevelPressure'),
                    snapshot.pressureHpa,
                    formats.pressure,
                ),
            ]}
        />
    )
}
