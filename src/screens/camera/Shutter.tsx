import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { PHOTO_COLORS } from '../../context/palettes'

interface ShutterProps {
    readonly ready: boolean
    /** A picture is being taken. A press then waits its turn. */
    readonly busy: boolean
    readonly onPress: () => void
}

export function Shutter({ ready, busy, onPress }: ShutterProps) {
    const { t } = useTranslation()
    return (
        <Pressable
            role="button"
            aria-label={t('camera.takePhoto')}
            aria-busy={busy}
            disabled={!ready}
            style={[styles.ring, !ready && styles.dimmed]}
            onPress={onPress}
        >
            {({ pressed }) => (
                <View
                    style={[styles.disc, (pressed || busy) && styles.pressed]}
                />
            )}
        </Pressable>
    )
}

const styles = StyleSheet.create({
    ring: {
        width: 72,
        height: 72,
        padding: 4,
        borderRadius: 36,
        borderWidth: 4,
        borderColor: PHOTO_COLORS.ink,
    },
    disc: { flex: 1, borderRadius: 28, backgroundColor: PHOTO_COLORS.ink },
    pressed: { transform: [{ scale: 0.82 }] },
    dimmed: { opacity: 0.4 },
})
