import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useAppTheme } from '../../context/themes'

/** Open in the middle, so that it never hides the spot it marks. */
const ARMS = 'M24 3v11M24 34v11M3 24h11M34 24h11'

export function Crosshair() {
    const { colors } = useAppTheme()
    return (
        <View testID="crosshair" style={styles.centred}>
            <Svg width={48} height={48}>
                <Path
                    d={ARMS}
                    stroke={colors.background}
                    strokeWidth={4.5}
                    strokeLinecap="round"
                />
                <Path
                    d={ARMS}
                    stroke={colors.onBackground}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    centred: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
})
