import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { WarningStrip } from '../../../components/WarningStrip'
import { useAppTheme } from '../../../context/themes'
import { retryFailedShots } from '../../../services/capture/stampQueue'
import { restorePhotos } from '../../../services/photos/restoring'
import { useStamping } from '../../../stores/stamping'

interface GalleryStatusProps {
    readonly readFailed: boolean
}

/** Says why a photo may not be in the grid, and so not in an export either. */
export function GalleryStatus({ readFailed }: GalleryStatusProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { waiting, failed } = useStamping()
    return (
        <>
            {readFailed && (
                <WarningStrip
                    icon="database-alert-outline"
                    text={t('gallery.notRead')}
                    action={{
                        label: t('common.retry'),
                        onPress: () => void restorePhotos(),
                    }}
                />
            )}
            {failed.length > 0 && (
                <WarningStrip
                    icon="alert-outline"
                    text={t('gallery.notStamped', { count: failed.length })}
                    action={{
                        label: t('common.retry'),
                        onPress: retryFailedShots,
                    }}
                />
            )}
            {waiting.length > 0 && (
                <View aria-live="polite" style={styles.line}>
                    <ActivityIndicator aria-hidden color={colors.primary} />
                    <Text variant="bodyMedium" style={styles.text}>
                        {t('gallery.stamping', { count: waiting.length })}
                    </Text>
                </View>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 8,
    },
    text: { flex: 1 },
})
