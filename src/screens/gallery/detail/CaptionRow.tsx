import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../../components/dialogs/FormDialog'
import { ListRow } from '../../../components/ListRow'
import { amendPhoto } from '../../../services/photos/sidecar'
import { CAPTION_RULE, type StampedPhoto } from '../../../utils/stamp/photo'

interface CaptionRowProps {
    readonly photo: StampedPhoto
}

export function CaptionRow({ photo: { id, caption } }: CaptionRowProps) {
    const { t } = useTranslation()
    const [editing, setEditing] = useState(false)
    const action = t(`gallery.detail.${caption ? 'editCaption' : 'addCaption'}`)
    const field = {
        label: t('gallery.detail.caption'),
        rule: CAPTION_RULE,
        initial: caption,
    }
    return (
        <>
            <ListRow
                icon="pencil-outline"
                title={caption || action}
                description={caption ? action : undefined}
                onPress={() => {
                    setEditing(true)
                }}
            />
            {editing && (
                <FormDialog
                    title={action}
                    fields={[field]}
                    onSave={([text]) => amendPhoto(id, { caption: text })}
                    onClose={() => {
                        setEditing(false)
                    }}
                />
            )}
        </>
    )
}
