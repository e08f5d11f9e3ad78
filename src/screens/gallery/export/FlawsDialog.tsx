import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppDialog } from '../../../components/dialogs/AppDialog'
import type { ReadyZip } from '../../../services/export/exportZip'
import { dismissHandover, shareZip } from '../../../services/export/handover'

const MAX_LISTED = 10

interface FlawsDialogProps {
    readonly zip: ReadyZip
}

/** Names the files that are changed or missing, before the ZIP leaves the phone. */
export function FlawsDialog({ zip }: FlawsDialogProps) {
    const { t } = useTranslation()
    const count = zip.flaws.length
    const share = () => {
        dismissHandover()
        void shareZip(zip)
    }
    return (
        <AppDialog
            title={t('gallery.export.flawed', { count })}
            action={{ label: t('gallery.export.shareAnyway'), onPress: share }}
            onDismiss={dismissHandover}
        >
            <Text variant="bodyLarge">{t('gallery.export.flawsHint')}</Text>
            {zip.flaws.slice(0, MAX_LISTED).map(({ name, check }) => (
                <View key={name}>
                    <Text variant="titleSmall">{name}</Text>
                    <Text variant="bodyMedium">
                        {t(`gallery.export.${check}`)}
                    </Text>
                </View>
            ))}
            {count > MAX_LISTED && (
                <Text variant="bodyMedium">
                    {t('gallery.export.more', { count: count - MAX_LISTED })}
                </Text>
            )}
        </AppDialog>
    )
}
