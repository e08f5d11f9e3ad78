import type { CameraView } from 'expo-camera'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { StatusBar } from 'expo-status-bar'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconAction } from '../../components/IconAction'
import { PHOTO_COLORS } from '../../context/palettes'
import type { CameraTraits } from '../../services/capture/cameraTraits'
import type { Lens } from '../../utils/heading/lensDirection'
import { FixIndicator } from './FixIndicator'
import { LastPhoto } from './LastPhoto'
import { LightButton, type Light } from './LightButton'
import { NoteButton } from './NoteButton'
import { Shutter } from './Shutter'
import { UnstampedShots } from './UnstampedShots'
import { Viewfinder } from './Viewfinder'

const BLINK_MS = 220

interface CameraBodyProps {
    readonly lens: Lens
    readonly busy: boolean
    readonly onShoot: (camera: CameraView) => void
    readonly onFlip: () => void
    readonly onError: () => void
}

/** The open camera with its controls. It is mounted anew for each lens, since iOS reports readiness only once. */
export function CameraBody({
    lens,
    busy,
    onShoot,
    onFlip,
    onError,
}: CameraBodyProps) {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const camera = useRef<CameraView>(null)
    const [blink] = useState(() => new Animated.Value(0))
    const [traits, setTraits] = useState<CameraTraits | null>(null)
    const [light, setLight] = useState<Light>('off')

    const shoot = () => {
        if (!camera.current) return
        onShoot(camera.current)
        impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined)
        blink.setValue(0.8)
        Animated.timing(blink, {
            toValue: 0,
            duration: BLINK_MS,
            useNativeDriver: Platform.OS !== 'web',
        }).start()
    }

    return (
        <View style={[styles.body, { paddingTop: insets.top }]}>
            <StatusBar style="light" />
            <View style={styles.status}>
                <FixIndicator />
                <NoteButton />
                {traits && (
                    <LightButton
                        light={light}
                        traits={traits}
                        onChange={setLight}
                    />
                )}
            </View>
            <UnstampedShots />
            <Viewfinder
                cameraRef={camera}
                lens={lens}
                light={light}
                aspect={traits?.aspect ?? 3 / 4}
                blink={blink}
                onReady={setTraits}
                onError={onError}
            />
            <View style={styles.controls}>
                <LastPhoto />
                <Shutter ready={traits !== null} busy={busy} onPress={shoot} />
                <IconAction
                    icon="camera-flip-outline"
                    iconColor={PHOTO_COLORS.ink}
                    label={t('camera.flip')}
                    style={styles.flip}
                    onPress={onFlip}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    body: { flex: 1, backgroundColor: PHOTO_COLORS.ground },
    status: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 16,
        paddingRight: 4,
    },
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: 28,
        paddingVertical: 14,
    },
    flip: {
        width: 56,
        height: 56,
        borderRadius: 28,
        backgroundColor: PHOTO_COLORS.control,
    },
})
