import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'
import { ActionButton } from '../../../components/ActionButton'
import type { RunningExport } from '../../../services/export/handover'
import { BottomBar } from '../grid/BottomBar'

interface ExportProgressProps {
    readonly job: RunningExport
}

export function ExportProgress({
    job: { done, total, cancel },
}: ExportProgressProps) {
    const { t } = useTranslation()
    const text = t('gallery.export.progress', { done, total })
    return (
        <BottomBar>
            <View style={styles.progress}>
                <Text variant="bodyMedium">{text}</Text>
                <View style={styles.track}>
                    <ProgressBar aria-label={text} progress={done / total} />
                </View>
            </View>
            <ActionButton onPress={cancel}>{t('common.cancel')}</ActionButton>
        </BottomBar>
    )
}

const styles = StyleSheet.create({
    progress: { flex: 1, gap: 6 },
    // In a browser, Paper's bar is as high as its parent.
    track: { height: 4 },
})
