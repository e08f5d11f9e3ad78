import { Image } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View, type ViewInstance } from 'react-native'
import { Stamp } from '../../components/Stamp'
import { PHOTO_COLORS } from '../../context/palettes'
import { useStage, type Scene } from '../../services/capture/stage'

/** If the image never says that it shows, it is captured anyway: a blank result is caught afterwards. */
const LONGEST_WAIT_MS = 2000

interface SceneViewProps {
    readonly scene: Scene
}

function SceneView({ scene }: SceneViewProps) {
    const view = useRef<ViewInstance>(null)
    const [shown, setShown] = useState(false)

    useEffect(() => {
        const report = () => {
            if (view.current) scene.onDrawn(view.current)
        }
        const timer = setTimeout(report, LONGEST_WAIT_MS)
        if (shown) requestAnimationFrame(() => requestAnimationFrame(report))
        return () => {
            clearTimeout(timer)
        }
    }, [scene, shown])

    return (
        <View
            ref={view}
            aria-hidden
            collapsable={false}
            style={[styles.scene, scene.size]}
        >
            <Image
                source={scene.source}
                style={StyleSheet.absoluteFill}
                contentFit="fill"
                allowDownscaling={false}
                cachePolicy="none"
                loading="eager"
                onDisplay={() => {
                    setShown(true)
                }}
            />
            <Stamp
                lines={scene.lines}
                corner={scene.corner}
                picture={scene.size}
            />
        </View>
    )
}

/** Holds a photo at its full size beside the screen, where view-shot can capture it with its stamp. */
export function StampStage() {
    const { scene } = useStage()
    return scene && <SceneView key={scene.id} scene={scene} />
}

const styles = StyleSheet.create({
    scene: {
        position: 'absolute',
        top: 0,
        left: -8192,
        backgroundColor: PHOTO_COLORS.ground,
    },
})
