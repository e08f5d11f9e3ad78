import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { SectionTitle } from '../../components/SectionTitle'
import { SwitchRow } from '../../components/SwitchRow'
import { useAppTheme } from '../../context/themes'
import { storedSettings, useSettings } from '../../stores/settings'
import {
    STAMP_CORNERS,
    STAMP_FIELDS,
    type StampFields,
} from '../../utils/stamp/fields'
import { ChoiceRow } from './ChoiceRow'

const ICONS: Record<keyof StampFields, string> = {
    coords: 'crosshairs-gps',
    altitude: 'image-filter-hdr',
    address: 'map-marker-outline',
    datetime: 'calendar-clock-outline',
    direction: 'compass-outline',
    note: 'note-text-outline',
}

function switchField(field: keyof StampFields, on: boolean) {
    void storedSettings.update((settings) => ({
        ...settings,
        stampFields: { ...settings.stampFields, [field]: on },
    }))
}

export function StampSettings() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { stampFields } = useSettings()
    return (
        <>
            <SectionTitle>{t('settings.stamp')}</SectionTitle>
            <Text
                variant="bodyMedium"
                style={[styles.hint, { color: colors.onSurfaceVariant }]}
            >
                {t('settings.stampHint')}
            </Text>
            {STAMP_FIELDS.map((field) => (
                <SwitchRow
                    key={field}
                    icon={ICONS[field]}
                    title={t(`settings.fields.${field}`)}
                    value={stampFields[field]}
                    onChange={(on) => {
                        switchField(field, on)
                    }}
                />
            ))}
            <ChoiceRow
                setting="stampPosition"
                icon="picture-in-picture-bottom-right-outline"
                title={t('settings.stampPosition')}
                options={STAMP_CORNERS}
                labelOf={(corner) => t(`settings.corners.${corner}`)}
            />
        </>
    )
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: 16, paddingBottom: 4 },
})
