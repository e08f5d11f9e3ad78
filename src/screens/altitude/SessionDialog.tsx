import { useTranslation } from 'react-i18next'

import { DeleteDialog } from '../../components/dialogs/DeleteDialog'
import { FormDialog } from '../../components/dialogs/FormDialog'
import {
    deleteSession,
    renameSession,
} from '../../services/tracking/pastSessions'
import {
    type AltitudeSession,
    SESSION_NAME_RULE,
} from '../../utils/altitude/session'

export interface SessionQuestion {
    readonly kind: 'rename' | 'delete'
    readonly session: AltitudeSession
}

interface SessionDialogProps extends SessionQuestion {
    readonly onClose: () => void
    readonly onDeleted?: () => void
}

export function SessionDialog({
    kind,
    session: { id, name },
    onClose,
    onDeleted,
}: SessionDialogProps) {
    const { t } = useTranslation()
    const remove = async () => {
        if (await deleteSession(id)) onDeleted?.()
    }
    return kind === 'rename' ? (
        <FormDialog
            title={t('altitude.past.renameTitle')}
            fields={[
                {
                    label: t('altitude.past.name'),
                    rule: SESSION_NAME_RULE,
                    initial: name,
                },
            ]}
            onSave={([typed]) => renameSession(id, typed)}
            onClose={onClose}
        />
    ) : (
        <DeleteDialog
            title={t('altitude.past.deleteTitle')}
            message={t('altitude.past.deleteMessage', { name })}
            onDelete={() => void remove()}
            onClose={onClose}
        />
    )
}
