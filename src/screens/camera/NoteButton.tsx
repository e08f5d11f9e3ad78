import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { FormDialog } from '../../components/dialogs/FormDialog'
import { IconAction } from '../../components/IconAction'
import { PHOTO_COLORS } from '../../context/palettes'
import { changeSettings, useSettings } from '../../stores/settings'
import { NOTE_RULE } from '../../utils/stamp/photo'

export function NoteButton() {
    const { t } = useTranslation()
    const { stampNote, stampFields } = useSettings()
    const [open, setOpen] = useState(false)
    const stamped = stampFields.note && stampNote !== ''

    // Whoever types a note wants it stamped, and need not visit Settings for that.
    const save = ([note]: string[]) =>
        changeSettings({
            stampNote: note,
            stampFields: { ...stampFields, note: note !== '' },
        })

    return (
        <>
            <IconAction
                icon={stamped ? 'note-text' : 'note-plus-outline'}
                iconColor={PHOTO_COLORS.ink}
                label={t('camera.note.edit')}
                onPress={() => {
                    setOpen(true)
                }}
            />
            {open && (
                <FormDialog
                    title={t('camera.note.edit')}
                    fields={[
                        {
                            label: t('camera.note.label'),
                            rule: NOTE_RULE,
                            initial: stampNote,
                        },
                    ]}
                    onSave={save}
                    onClose={() => {
                        setOpen(false)
                    }}
                >
                    <Text variant="bodyMedium">{t('camera.note.hint')}</Text>
                </FormDialog>
            )}
        </>
    )
}
