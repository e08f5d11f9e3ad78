import { useTranslation } from 'react-i18next'
import { Screen } from '../../components/Screen'
import { SectionTitle } from '../../components/SectionTitle'
import { SwitchRow } from '../../components/SwitchRow'
import { useFormats } from '../../stores/formats'
import {
    changeSettings,
    NORTH_REFERENCES,
    THEME_NAMES,
    useSettings,
} from '../../stores/settings'
import { DATE_FORMATS, TIME_FORMATS } from '../../utils/format/dates'
import { UNIT_SYSTEMS } from '../../utils/format/measures'
import { COORD_FORMATS } from '../../utils/geo/coordinates'
import { ChoiceRow } from './ChoiceRow'
import { StampSettings } from './StampSettings'

const EXAMPLE_POSITION = { lat: 45.976389, lon: 7.658611 }

export function AppSettingsScreen() {
    const { t } = useTranslation()
    const formats = useFormats()
    const { saveToLibrary } = useSettings()
    return (
        <Screen title={t('common.more.settings')} backTo="/more" scroll>
            <SectionTitle>{t('settings.display')}</SectionTitle>
            <ChoiceRow
                setting="theme"
                icon="palette-outline"
                title={t('settings.theme')}
                options={THEME_NAMES}
                labelOf={(theme) => t(`settings.themes.${theme}`)}
            />
            <ChoiceRow
                setting="units"
                icon="ruler"
                title={t('settings.units')}
                options={UNIT_SYSTEMS}
                labelOf={(units) => t(`settings.unitSystems.${units}`)}
            />
            <ChoiceRow
                setting="northRef"
                icon="navigation-outline"
                title={t('settings.northRef')}
                options={NORTH_REFERENCES}
                labelOf={(north) => t(`settings.northRefs.${north}`)}
            />

            <SectionTitle>{t('settings.formats')}</SectionTitle>
            <ChoiceRow
                setting="coordFormat"
                icon="web"
                title={t('settings.coordFormat')}
                options={COORD_FORMATS}
                labelOf={String}
                exampleOf={(format) =>
                    formats.position(EXAMPLE_POSITION, format)
                }
            />
            <ChoiceRow
                setting="dateFormat"
                icon="calendar-outline"
                title={t('settings.dateFormat')}
                options={DATE_FORMATS}
                labelOf={String}
            />
            <ChoiceRow
                setting="timeFormat"
                icon="clock-outline"
                title={t('settings.timeFormat')}
                options={TIME_FORMATS}
                labelOf={(format) => t(`settings.timeFormats.${format}`)}
            />

            <StampSettings />

            <SectionTitle>{t('settings.photos')}</SectionTitle>
            <SwitchRow
                icon="image-multiple-outline"
                title={t('settings.saveToLibrary')}
                description={t('settings.saveToLibraryHint')}
                value={saveToLibrary}
                onChange={(on) => void changeSettings({ saveToLibrary: on })}
            />
        </Screen>
    )
}
