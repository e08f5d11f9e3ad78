import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../../../context/themes'
import { useFormats } from '../../../stores/formats'
import type { Day } from '../../../utils/gallery/days'
import { HEADING_HEIGHT } from '../../../utils/gallery/gridRows'
import { CheckMark } from './CheckMark'
import type { Selection } from './useSelection'

interface DayHeadingProps {
    readonly day: Day
    /** Until all its photos are loaded, a day can be neither counted nor picked. */
    readonly whole: boolean
    readonly selection: Selection
}

export function DayHeading({ day, whole, selection }: DayHeadingProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const date = useFormats().date(day.date, 0)
    const count = t('gallery.count', { count: day.photos.length })
    const texts = (
        <View style={styles.texts}>
            <Text
                role="heading"
                variant="titleMedium"
                maxFontSizeMultiplier={1.3}
            >
                {date}
            </Text>
            {whole && (
                <Text
                    variant="bodyMedium"
                    maxFontSizeMultiplier={1.3}
                    style={{ color: colors.onSurfaceVariant }}
                >
                    {count}
                </Text>
            )}
        </View>
    )
    if (!selection.active || !whole)
        return <View style={styles.row}>{texts}</View>

    const checked =
        day.photos.every(selection.has) ||
        (day.photos.some(selection.has) && 'mixed')
    return (
        <TouchableRipple
            role="checkbox"
            aria-checked={checked}
            aria-label={`${date}, ${count}`}
            onPress={() => {
                selection.toggle(day.photos)
            }}
        >
            <View style={styles.row}>
                {texts}
                <CheckMark checked={checked} />
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        height: HEADING_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 16,
        paddingRight: 7,
    },
    texts: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 12 },
})
