import { router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useStore } from 'zustand'
import { Thumbnail } from '../../components/Thumbnail'
import { PHOTO_COLORS } from '../../context/palettes'
import { photos } from '../../stores/photos'
import { useStamping } from '../../stores/stamping'

/** The newest photo, and how many more are still being stamped. */
export function LastPhoto() {
    const { t } = useTranslation()
    const last = useStore(photos.store, ({ records }) => records.at(0))
    const count = useStamping(({ waiting }) => waiting.length)

    useEffect(() => {
        if (!last) void photos.loadMore(1)
    }, [last])

    return (
        <View>
            <Pressable
                role="button"
                aria-label={t(last ? 'camera.lastPhoto' : 'camera.openGallery')}
                style={({ pressed }) => [
                    styles.button,
                    pressed && styles.pressed,
                ]}
                onPress={() => {
                    router.navigate(last ? `/photo/${last.id}` : '/gallery', {
                        withAnchor: true,
                    })
                }}
            >
                {last ? (
                    <Thumbnail photo={last} fit="cover" />
                ) : (
                    <Icon
                        source="image-outline"
                        size={24}
                        color={PHOTO_COLORS.ink}
                    />
                )}
            </Pressable>
            {count > 0 && (
                <View
                    accessible
                    role="status"
                    aria-label={t('camera.stamping', { count })}
                    style={styles.badge}
                >
                    <Text
                        variant="labelMedium"
                        maxFontSizeMultiplier={1.2}
                        style={styles.count}
                    >
                        {count}
                    </Text>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    button: {
        width: 56,
        height: 56,
        borderRadius: 12,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: PHOTO_COLORS.control,
    },
    pressed: { opacity: 0.6 },
    badge: {
        position: 'absolute',
        top: -8,
        right: -8,
        minWidth: 24,
        height: 24,
        paddingHorizontal: 6,
        borderRadius: 12,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: PHOTO_COLORS.ink,
        pointerEvents: 'none',
    },
    count: { color: PHOTO_COLORS.ground },
})
