import { useState } from 'react'
import {
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler'
import {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { keepInFrame, WHOLE_PICTURE, zoomAt } from '../../../utils/gallery/zoom'
import type { Size } from '../../../utils/size'

const DOUBLE_TAP_SCALE = 3
/** How far a finger goes before it is taken for a swipe or for a scroll of the page. */
const SLOP = 12
/** A swipe counts as far as it would get in this time at its last speed. */
const FLING_S = 0.15
const TIMING = { duration: 160 }

/** For a browser. Each gesture needs it, because an update of its settings drops the detector's. */
const lettingThePageScroll = <T>(config: T): T => ({
    ...config,
    touchAction: 'pan-y',
})

export type Step = -1 | 1

interface Viewer {
    readonly picture: Size
    readonly frame: Size
    readonly hasPrevious: boolean
    readonly hasNext: boolean
    readonly onStep: (step: Step) => void
}

/** Pinch and double tap zoom. A drag moves a zoomed picture, and turns the page of a whole one. */
export function useViewerGestures({
    picture,
    frame,
    hasPrevious,
    hasNext,
    onStep,
}: Viewer) {
    const zoom = useSharedValue(WHOLE_PICTURE)
    const swiped = useSharedValue(0)
    const [zoomed, setZoomed] = useState(false)

    const toggleZoom = (point: { x: number; y: number }) => {
        'worklet'
        const closer = zoomAt(WHOLE_PICTURE, DOUBLE_TAP_SCALE, point, frame)
        const target = zoomed
            ? WHOLE_PICTURE
            : keepInFrame(closer, picture, frame)
        zoom.set(withTiming({ ...target }, TIMING))
        scheduleOnRN(setZoomed, !zoomed)
    }

    const doubleTap = useTapGesture(
        lettingThePageScroll({
            numberOfTaps: 2,
            maxDistance: 2 * SLOP,
            onActivate: toggleZoom,
        }),
    )
    const pinch = usePinchGesture(
        lettingThePageScroll({
            onUpdate: ({ scaleChange, focalX, focalY }) => {
                'worklet'
                const point = { x: focalX, y: focalY }
                const next = zoomAt(zoom.get(), scaleChange, point, frame)
                zoom.set(keepInFrame(next, picture, frame))
            },
            onDeactivate: () => {
                'worklet'
                scheduleOnRN(setZoomed, zoom.get().scale > 1)
            },
        }),
    )
    const drag = usePanGesture(
        lettingThePageScroll({
            enabled: zoomed,
            // Sooner than the page starts to scroll.
            minDistance: 2,
            averageTouches: true,
            onUpdate: ({ changeX, changeY }) => {
                'worklet'
                const { scale, x, y } = zoom.get()
                const next = { scale, x: x + changeX, y: y + changeY }
                zoom.set(keepInFrame(next, picture, frame))
            },
        }),
    )
    const swipe = usePanGesture(
        lettingThePageScroll({
            enabled: !zoomed,
            maxPointers: 1,
            activeOffsetX: [-SLOP, SLOP],
            failOffsetY: [-SLOP, SLOP],
            onUpdate: ({ translationX }) => {
                'worklet'
                const free = translationX < 0 ? hasNext : hasPrevious
                swiped.set(free ? translationX : translationX / 4)
            },
            onDeactivate: ({ translationX, velocityX, canceled }) => {
                'worklet'
                const reach = translationX + velocityX * FLING_S
                const step = reach < 0 ? 1 : -1
                const free = step === 1 ? hasNext : hasPrevious
                if (canceled || !free || Math.abs(reach) < frame.width / 4) {
                    swiped.set(withTiming(0, TIMING))
                    return
                }
                swiped.set(
                    withTiming(-step * frame.width, TIMING, () => {
                        'worklet'
                        scheduleOnRN(onStep, step)
                    }),
                )
            },
        }),
    )

    return {
        gesture: useSimultaneousGestures(doubleTap, pinch, drag, swipe),
        zoomed,
        toggleZoom,
        stripStyle: useAnimatedStyle(() => ({
            transform: [{ translateX: swiped.get() }],
        })),
        pictureStyle: useAnimatedStyle(() => {
            const { scale, x, y } = zoom.get()
            return {
                transform: [{ translateX: x }, { translateY: y }, { scale }],
            }
        }),
    }
}
