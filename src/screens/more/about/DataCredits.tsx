import { useTranslation } from 'react-i18next'
import { LinkRow } from '../../../components/LinkRow'
import { SectionTitle } from '../../../components/SectionTitle'

/** Links that the user may open; the app itself calls none of them. */
const CREDITS = [
    { key: 'places', name: 'GeoNames', url: 'https://www.geonames.org/' },
    {
        key: 'basemap',
        name: 'Natural Earth',
        url: 'https://www.naturalearthdata.com/',
    },
    {
        key: 'borders',
        name: 'country-coder',
        url: 'https://github.com/rapideditor/country-coder',
    },
    {
        key: 'countries',
        name: 'Unicode CLDR',
        url: 'https://cldr.unicode.org/',
    },
    { key: 'weather', name: 'Open-Meteo', url: 'https://open-meteo.com/' },
    {
        key: 'declination',
        name: 'World Magnetic Model',
        url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
    },
    { key: 'geoid', name: 'EGM96', url: 'https://earth-info.nga.mil/' },
    { key: 'font', name: 'IBM Plex Sans', url: 'https://github.com/IBM/plex' },
    {
        key: 'icons',
        name: 'Material Design Icons',
        url: 'https://pictogrammers.com/',
    },
] as const

export function DataCredits() {
    const { t } = useTranslation()
    return (
        <>
            <SectionTitle>{t('about.licences.data')}</SectionTitle>
            {CREDITS.map(({ key, name, url }) => (
                <LinkRow
                    key={key}
                    title={name}
                    description={t(`about.licences.credits.${key}`)}
                    url={url}
                />
            ))}
            <SectionTitle>{t('about.licences.software')}</SectionTitle>
        </>
    )
}
