import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../../components/ActionButton'
import { AppDialog } from '../../../components/dialogs/AppDialog'
import { IconAction } from '../../../components/IconAction'
import {
    MAX_ZIP_BYTES,
    type ReadyZip,
    type Refusal,
} from '../../../services/export/exportZip'
import { dismissHandover, shareZip } from '../../../services/export/handover'
import { useFormats } from '../../../stores/formats'
import { BottomBar } from '../grid/BottomBar'
import { FlawsDialog } from './FlawsDialog'

interface ExportOutcomeProps {
    readonly outcome: ReadyZip | Refusal
}

export function ExportOutcome({ outcome }: ExportOutcomeProps) {
    const { t } = useTranslation()
    const { fileSize } = useFormats()

    function reasonFor(refusal: Refusal) {
        switch (refusal.kind) {
            case 'tooLarge':
                return t('gallery.export.tooLarge', {
                    size: fileSize(refusal.bytes),
                    limit: fileSize(MAX_ZIP_BYTES),
                })
            case 'noRoom':
                return t('gallery.export.noRoom', {
                    size: fileSize(refusal.bytes),
                    free: fileSize(refusal.free),
                })
            case 'failed':
                return t('gallery.export.failed')
        }
    }

    if (outcome.kind !== 'ready') {
        return (
            <AppDialog
                title={t('gallery.export.refused')}
                dismissLabel={t('common.close')}
                onDismiss={dismissHandover}
            >
                <Text variant="bodyLarge">{reasonFor(outcome)}</Text>
            </AppDialog>
        )
    }
    if (outcome.flaws.length > 0) return <FlawsDialog zip={outcome} />

    // It stays, since the sheet may have been closed by mistake, or the ZIP has a second receiver.
    return (
        <BottomBar>
            <Text aria-live="polite" variant="bodyMedium" style={styles.text}>
                {t('gallery.export.ready', { size: fileSize(outcome.bytes) })}
            </Text>
            <ActionButton onPress={() => void shareZip(outcome)}>
                {t('common.share')}
            </ActionButton>
            <IconAction
                icon="close"
                label={t('common.close')}
                onPress={dismissHandover}
            />
        </BottomBar>
    )
}

const styles = StyleSheet.create({
    text: { flex: 1 },
})
