import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { AppDialog } from '../../components/dialogs/AppDialog'
import { DeleteDialog } from '../../components/dialogs/DeleteDialog'
import { ListRow } from '../../components/ListRow'
import { WarningStrip } from '../../components/WarningStrip'
import {
    discardFailedShots,
    retryFailedShots,
} from '../../services/capture/stampQueue'
import { shareFile } from '../../services/files/share'
import { shotPaths } from '../../services/photos/paths'
import { showNotice } from '../../stores/notices'
import { useStamping } from '../../stores/stamping'

/** Shots that could not be stamped are kept, and here is the way to each of them. */
export function UnstampedShots() {
    const { t } = useTranslation()
    const failed = useStamping((state) => state.failed)
    const [dialog, setDialog] = useState<'options' | 'delete' | null>(null)
    if (failed.length === 0) return null

    const count = failed.length
    const close = () => {
        setDialog(null)
    }
    const retry = () => {
        close()
        retryFailedShots()
    }
    const shareAll = async () => {
        for (const id of failed)
            await shareFile(shotPaths(id).raw, 'image/jpeg')
    }
    const discard = () =>
        void discardFailedShots().catch(() => {
            showNotice(t('common.storage.notSaved'))
        })

    return (
        <>
            <WarningStrip
                icon="image-broken-variant"
                text={t('camera.unstamped.count', { count })}
                action={{
                    label: t('camera.unstamped.options'),
                    onPress: () => {
                        setDialog('options')
                    },
                }}
            />
            {dialog === 'options' && (
                <AppDialog
                    title={t('camera.unstamped.count', { count })}
                    flush
                    onDismiss={close}
                >
                    <Text variant="bodyMedium" style={styles.hint}>
                        {t('camera.unstamped.hint')}
                    </Text>
                    <ListRow
                        icon="refresh"
                        title={t('common.retry')}
                        onPress={retry}
                    />
                    <ListRow
                        icon="share-variant"
                        title={t('camera.unstamped.share')}
                        onPress={() => void shareAll()}
                    />
                    <ListRow
                        icon="delete"
                        title={t('common.delete')}
                        onPress={() => {
                            setDialog('delete')
                        }}
                    />
                </AppDialog>
            )}
            {dialog === 'delete' && (
                <DeleteDialog
                    title={t('camera.unstamped.deleteTitle', { count })}
                    message={t('camera.unstamped.deleteMessage')}
                    onDelete={discard}
                    onClose={close}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: 16, paddingBottom: 8 },
})
