import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { useAppTheme } from '../../../context/themes'
import { handOver } from '../../../services/export/handover'
import { deletePhotos } from '../../../services/photos/deleting'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { DeletePhotosDialog } from '../DeletePhotosDialog'
import { BottomBar } from './BottomBar'

interface SelectionBarProps {
    readonly picked: readonly StampedPhoto[]
    /** Not called after a refusal or a cancel, so that the user can adjust the selection. */
    readonly onDone: () => void
}

export function SelectionBar({ picked, onDone }: SelectionBarProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const [confirming, setConfirming] = useState(false)
    const [deleting, setDeleting] = useState(false)
    const disabled = picked.length === 0 || deleting

    const exportPicked = async () => {
        if (await handOver(picked)) onDone()
    }
    const deletePicked = async () => {
        setDeleting(true)
        if (await deletePhotos(picked)) onDone()
        setDeleting(false)
    }

    return (
        <BottomBar>
            <ActionButton
                icon="delete-outline"
                accessibilityLabel={t('common.delete')}
                textColor={colors.error}
                disabled={disabled}
                loading={deleting}
                onPress={() => {
                    setConfirming(true)
                }}
            >
                {t('common.delete')}
            </ActionButton>
            <ActionButton
                mode="contained"
                icon="folder-zip-outline"
                accessibilityLabel={t('gallery.export.action')}
                disabled={disabled}
                style={styles.main}
                onPress={() => void exportPicked()}
            >
                {t('gallery.export.action')}
            </ActionButton>
            {confirming && (
                <DeletePhotosDialog
                    count={picked.length}
                    onDelete={() => void deletePicked()}
                    onClose={() => {
                        setConfirming(false)
                    }}
                />
            )}
        </BottomBar>
    )
}

const styles = StyleSheet.create({
    main: { flexGrow: 1 },
})
