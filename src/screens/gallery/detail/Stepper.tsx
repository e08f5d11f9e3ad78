import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { IconAction } from '../../../components/IconAction'
import type { Step } from './useViewerGestures'

interface StepperProps {
    readonly index: number
    readonly total: number
    readonly onStep: (step: Step) => void
}

/** What a swipe does, for gloves and screen readers. */
export function Stepper({ index, total, onStep }: StepperProps) {
    const { t } = useTranslation()
    return (
        <View style={styles.row}>
            <IconAction
                icon="chevron-left"
                label={t('gallery.detail.previous')}
                disabled={index === 0}
                onPress={() => {
                    onStep(-1)
                }}
            />
            <Text aria-live="polite" variant="labelLarge">
                {t('gallery.detail.place', { number: index + 1, total })}
            </Text>
            <IconAction
                icon="chevron-right"
                label={t('gallery.detail.next')}
                disabled={index === total - 1}
                onPress={() => {
                    onStep(1)
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: 4,
    },
})
