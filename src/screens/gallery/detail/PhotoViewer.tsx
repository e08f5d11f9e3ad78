import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import {
    StyleSheet,
    useWindowDimensions,
    View,
    type ViewStyle,
} from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { IconAction } from '../../../components/IconAction'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { PHOTO_COLORS } from '../../../context/palettes'
import { Thumbnail } from '../../../components/Thumbnail'
import { useViewerGestures, type Step } from './useViewerGestures'

/** Leaves the caption in sight, which shows that the page scrolls. */
const MAX_SHARE_OF_HEIGHT = 0.62

/** What a browser may do with a touch. A zoomed picture keeps every drag for itself. */
const browserTouch = (zoomed: boolean) =>
    ({ touchAction: zoomed ? 'none' : 'pan-y' }) as ViewStyle

interface PhotoViewerProps {
    readonly photo: StampedPhoto
    readonly uri: string | null | undefined
    readonly previous: StampedPhoto | undefined
    readonly next: StampedPhoto | undefined
    readonly onStep: (step: Step) => void
}

/** The full picture, with its neighbours waiting on either side. Give it a new key for each photo. */
export function PhotoViewer({
    photo,
    uri,
    previous,
    next,
    onStep,
}: PhotoViewerProps) {
    const { t } = useTranslation()
    const { width, height } = useWindowDimensions()
    const frame = {
        width,
        height: Math.min((width * 4) / 3, height * MAX_SHARE_OF_HEIGHT),
    }
    const { gesture, zoomed, toggleZoom, stripStyle, pictureStyle } =
        useViewerGestures({
            picture: { width: photo.width, height: photo.height },
            frame,
            hasPrevious: previous !== undefined,
            hasNext: next !== undefined,
            onStep,
        })
    const beside = (neighbour: StampedPhoto | undefined, left: number) =>
        neighbour &&
        !zoomed && (
            <View style={[styles.neighbour, frame, { left }]}>
                <Thumbnail photo={neighbour} fit="contain" />
            </View>
        )

    return (
        <View style={browserTouch(zoomed)}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View collapsable={false} style={[styles.frame, frame]}>
                    <Animated.View style={[frame, stripStyle]}>
                        {beside(previous, -width)}
                        {beside(next, width)}
                        <Animated.View style={[frame, pictureStyle]}>
                            <Thumbnail photo={photo} fit="contain" />
                            {uri && (
                                <Image
                                    source={{ uri }}
                                    accessible
                                    accessibilityLabel={t(
                                        'gallery.detail.picture',
                                        { stamp: photo.stampText.join(', ') },
                                    )}
                                    contentFit="contain"
                                    // Every pixel is needed once it is zoomed.
                                    allowDownscaling={false}
                                    cachePolicy="none"
                                    style={StyleSheet.absoluteFill}
                                />
                            )}
                        </Animated.View>
                    </Animated.View>
                </View>
            </GestureDetector>
            <IconAction
                icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                label={t(`gallery.detail.${zoomed ? 'zoomOut' : 'zoomIn'}`)}
                iconColor={PHOTO_COLORS.ink}
                containerColor={PHOTO_COLORS.control}
                style={styles.zoom}
                onPress={() => {
                    toggleZoom({ x: width / 2, y: frame.height / 2 })
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: {
        overflow: 'hidden',
        backgroundColor: PHOTO_COLORS.ground,
        // Or a mouse would drag the browser's image and not the picture.
        pointerEvents: 'box-only',
    },
    neighbour: { position: 'absolute' },
    zoom: { position: 'absolute', top: 8, right: 8 },
})
