import { CameraView } from 'expo-camera'
import { useRef, useState, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import {
    Animated,
    Platform,
    StyleSheet,
    useWindowDimensions,
    View,
    type ViewInstance,
} from 'react-native'
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler'
import { IconAction } from '../../components/IconAction'
import { PHOTO_COLORS } from '../../context/palettes'
import {
    readCameraTraits,
    type CameraTraits,
} from '../../services/capture/cameraTraits'
import type { Lens } from '../../utils/heading/lensDirection'
import type { Size } from '../../utils/size'
import type { Light } from './LightButton'
import { LiveStamp } from './LiveStamp'

/** Spreading the fingers to twice their distance goes a sixth of the way to the longest zoom. */
const ZOOM_PER_PINCH = 0.25
/** Android multiplies the value by the lens's longest zoom, usually about 10, so its first tenth does nothing. */
const LEAST_ZOOM = Platform.OS === 'android' ? 0.1 : 0

interface ViewfinderProps {
    readonly cameraRef: Ref<CameraView>
    readonly lens: Lens
    readonly light: Light
    readonly aspect: number
    /** The opacity of the curtain that falls at each shot. */
    readonly blink: Animated.Value
    readonly onReady: (traits: CameraTraits) => void
    readonly onError: () => void
}

/** The live picture in the very shape that is saved: iOS crops the photo to it. */
export function Viewfinder({
    cameraRef,
    lens,
    light,
    aspect,
    blink,
    onReady,
    onError,
}: ViewfinderProps) {
    const { t } = useTranslation()
    const frameRef = useRef<ViewInstance>(null)
    const [room, setRoom] = useState<Size>(useWindowDimensions())
    const [zoom, setZoom] = useState(0)
    const pinch = usePinchGesture({
        testID: 'zoom',
        runOnJS: true,
        onUpdate: ({ scaleChange }) => {
            setZoom((last) =>
                Math.min(
                    1,
                    Math.max(0, last + Math.log(scaleChange) * ZOOM_PER_PINCH),
                ),
            )
        },
    })
    const lensZoom = zoom > 0 ? LEAST_ZOOM + (1 - LEAST_ZOOM) * zoom : 0
    const width = Math.min(room.width, room.height * aspect)
    const frame = { width, height: width / aspect }

    return (
        <GestureDetector gesture={pinch}>
            <View
                style={styles.room}
                onLayout={({ nativeEvent }) => {
                    setRoom(nativeEvent.layout)
                }}
            >
                <View ref={frameRef} style={[styles.frame, frame]}>
                    <CameraView
                        ref={cameraRef}
                        style={StyleSheet.absoluteFill}
                        facing={lens}
                        ratio="4:3"
                        zoom={lensZoom}
                        flash={light === 'flash' ? 'on' : 'off'}
                        enableTorch={light === 'torch'}
                        animateShutter={false}
                        responsiveOrientationWhenOrientationLocked
                        onCameraReady={() =>
                            void readCameraTraits(lens, frameRef.current).then(
                                onReady,
                                onError,
                            )
                        }
                        onMountError={onError}
                    />
                    <Animated.View
                        style={[styles.curtain, { opacity: blink }]}
                    />
                    <LiveStamp lens={lens} frame={frame} />
                    {zoom > 0 && (
                        <IconAction
                            icon="magnify-minus-outline"
                            iconColor={PHOTO_COLORS.ink}
                            containerColor={PHOTO_COLORS.plate}
                            label={t('camera.resetZoom')}
                            style={styles.reset}
                            onPress={() => {
                                setZoom(0)
                            }}
                        />
                    )}
                </View>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    room: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    frame: {
        position: 'absolute',
        overflow: 'hidden',
        backgroundColor: PHOTO_COLORS.control,
    },
    curtain: {
        ...StyleSheet.absoluteFill,
        backgroundColor: PHOTO_COLORS.ground,
        pointerEvents: 'none',
    },
    reset: { position: 'absolute', top: 8, right: 8 },
})
