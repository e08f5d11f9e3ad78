import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { FormDialog } from '../../components/dialogs/FormDialog'
import { useFormats } from '../../stores/formats'
import {
    PLACE_NAME_RULE,
    PLACE_NOTE_RULE,
    type PlaceTexts,
} from '../../stores/savedPlaces'
import type { Position } from '../../utils/geo/position'

interface PlaceDialogProps {
    readonly title: string
    readonly place: Position & Partial<PlaceTexts>
    readonly onSave: (texts: PlaceTexts) => Promise<boolean>
    readonly onClose: () => void
}

/** Asks for the name and the note of a new or a saved place. */
export function PlaceDialog({
    title,
    place,
    onSave,
    onClose,
}: PlaceDialogProps) {
    const { t } = useTranslation()
    const formats = useFormats()
    return (
        <FormDialog
            title={title}
            fields={[
                {
                    label: t('map.places.name'),
                    rule: PLACE_NAME_RULE,
                    initial: place.name ?? '',
                },
                {
                    label: t('map.places.note'),
                    rule: PLACE_NOTE_RULE,
                    initial: place.note ?? '',
                },
            ]}
            onSave={([name, note]) => onSave({ name, note })}
            onClose={onClose}
        >
            <Text variant="bodyMedium">{formats.position(place)}</Text>
        </FormDialog>
    )
}
