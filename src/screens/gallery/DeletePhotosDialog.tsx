import { useTranslation } from 'react-i18next'
import { DeleteDialog } from '../../components/dialogs/DeleteDialog'

interface DeletePhotosDialogProps {
    readonly count: number
    readonly onDelete: () => void
    readonly onClose: () => void
}

export function DeletePhotosDialog({
    count,
    ...rest
}: DeletePhotosDialogProps) {
    const { t } = useTranslation()
    return (
        <DeleteDialog
            title={t('gallery.delete.title', { count })}
            message={t('gallery.delete.message', { count })}
            {...rest}
        />
    )
}
