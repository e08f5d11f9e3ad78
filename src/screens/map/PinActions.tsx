import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { IconAction } from '../../components/IconAction'
import { useAppTheme } from '../../context/themes'
import { showNotice } from '../../stores/notices'
import { savePlace, type PlaceTexts } from '../../stores/savedPlaces'
import type { Position } from '../../utils/geo/position'
import { PlaceDialog } from './PlaceDialog'

interface PinActionsProps {
    readonly pin: Position
    /** The pin was saved or dismissed. */
    readonly onDone: () => void
}

export function PinActions({ pin, onDone }: PinActionsProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const [naming, setNaming] = useState(false)

    const save = async (texts: PlaceTexts) => {
        const saved = await savePlace(pin, texts)
        if (saved) {
            showNotice(t('map.pin.saved', { name: texts.name }))
            onDone()
        }
        return saved
    }

    return (
        <View style={styles.actions}>
            <ActionButton
                mode="contained"
                style={styles.save}
                onPress={() => {
                    setNaming(true)
                }}
            >
                {t('map.pin.save')}
            </ActionButton>
            <IconAction
                icon="close"
                mode="outlined"
                containerColor={colors.background}
                label={t('map.pin.remove')}
                onPress={onDone}
            />
            {naming && (
                <PlaceDialog
                    title={t('map.pin.save')}
                    place={pin}
                    onSave={save}
                    onClose={() => {
                        setNaming(false)
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        flexShrink: 1,
    },
    save: { borderRadius: 24, flexShrink: 1 },
})
