import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { AppDialog } from './AppDialog'

interface DeleteDialogProps {
    readonly title: string
    readonly message: string
    readonly onDelete: () => void
    /** Called after either answer. */
    readonly onClose: () => void
}

export function DeleteDialog({
    title,
    message,
    onDelete,
    onClose,
}: DeleteDialogProps) {
    const { t } = useTranslation()
    const onPress = () => {
        onClose()
        onDelete()
    }
    return (
        <AppDialog
            title={title}
            onDismiss={onClose}
            action={{ label: t('common.delete'), destructive: true, onPress }}
        >
            <Text variant="bodyLarge">{message}</Text>
        </AppDialog>
    )
}
