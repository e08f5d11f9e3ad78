import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SegmentedButtons, Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import { useFormats } from '../../stores/formats'
import { NORTH_REFERENCES, type Settings } from '../../stores/settings'
import type { EarthField } from '../../utils/heading/earthField'

type North = Settings['northRef']

interface NorthChoiceProps {
    readonly north: North
    /** Null until there is a position: only magnetic north can then be chosen. */
    readonly field: EarthField | null
    readonly onChoose: (north: North) => void
}

export function NorthChoice({ north, field, onChoose }: NorthChoiceProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { number, point } = useFormats()

    return (
        <View style={styles.choice}>
            <SegmentedButtons
                value={north}
                onValueChange={onChoose}
                buttons={NORTH_REFERENCES.map((value) => ({
                    value,
                    label: t(`compass.north.${value}`),
                    icon: value === north ? 'check' : undefined,
                    disabled: value === 'TRUE' && !field,
                    labelStyle: styles.label,
                }))}
            />
            <Text variant="bodyLarge" style={styles.text}>
                {field
                    ? t('compass.declination', {
                          degrees: number(Math.abs(field.declinationDeg), 1),
                          side: point(field.declinationDeg < 0 ? 270 : 90),
                      })
                    : t('compass.locationNeeded')}
            </Text>
            {field?.outOfDate && (
                <Text
                    variant="bodyMedium"
                    style={[styles.text, { color: colors.warning }]}
                >
                    {t('compass.modelOutOfDate')}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    choice: { gap: 8, paddingHorizontal: 16 },
    // Brings Paper's 38 dp up to a target of 48.
    label: { paddingVertical: 5 },
    text: { textAlign: 'center' },
})
