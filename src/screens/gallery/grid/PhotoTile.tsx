import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../../../context/themes'
import { useFileUri } from '../../../services/files/useFileUri'
import { useFormats } from '../../../stores/formats'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { PHOTO_COLORS } from '../../../context/palettes'
import { Thumbnail } from '../../../components/Thumbnail'
import { CheckMark } from './CheckMark'

interface PhotoTileProps {
    readonly photo: StampedPhoto
    readonly size: number
    /** Undefined unless the user is selecting. */
    readonly picked: boolean | undefined
    readonly onOpen: (photo: StampedPhoto) => void
    readonly onToggle: (photos: StampedPhoto[]) => void
}

export function PhotoTile({
    photo,
    size,
    picked,
    onOpen,
    onToggle,
}: PhotoTileProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formats = useFormats()
    const fileIsGone = useFileUri(photo.fileUri) === null
    const { createdAt, utcOffsetMin } = photo
    const selecting = picked !== undefined
    const name = [
        t('gallery.photo'),
        formats.dateTime(createdAt, utcOffsetMin),
        photo.caption || photo.note || photo.address,
        fileIsGone && t('gallery.export.missing'),
    ]
    const toggle = () => {
        onToggle([photo])
    }
    const open = () => {
        onOpen(photo)
    }

    return (
        <Pressable
            role={selecting ? 'checkbox' : 'button'}
            aria-checked={picked}
            aria-label={name.filter(Boolean).join(', ')}
            style={({ pressed }) => [
                styles.tile,
                { width: size, height: size, borderColor: colors.background },
                picked && [styles.picked, { backgroundColor: colors.primary }],
                pressed && styles.pressed,
            ]}
            onPress={selecting ? toggle : open}
            onLongPress={toggle}
        >
            <View style={styles.picture}>
                {fileIsGone ? (
                    <Icon
                        source="image-off-outline"
                        size={32}
                        color={PHOTO_COLORS.ink}
                    />
                ) : (
                    <Thumbnail photo={photo} fit="cover" />
                )}
                <Text
                    variant="labelMedium"
                    maxFontSizeMultiplier={1.2}
                    style={styles.time}
                >
                    {formats.time(createdAt, utcOffsetMin)}
                </Text>
            </View>
            {selecting && (
                <View style={styles.mark}>
                    <CheckMark checked={picked} />
                </View>
            )}
        </Pressable>
    )
}

const styles = StyleSheet.create({
    tile: { borderWidth: 1 },
    picked: { padding: 4 },
    pressed: { opacity: 0.7 },
    picture: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: PHOTO_COLORS.ground,
    },
    time: {
        position: 'absolute',
        top: 0,
        left: 0,
        paddingHorizontal: 6,
        paddingVertical: 2,
        color: PHOTO_COLORS.ink,
        backgroundColor: PHOTO_COLORS.plate,
    },
    mark: { position: 'absolute', top: 6, right: 6 },
})
