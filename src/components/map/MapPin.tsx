import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useAppTheme } from '../../context/themes'

/** Drawn, because an icon's tip does not touch the edge of its box, and so would miss the spot. */
export function MapPin() {
    const { colors } = useAppTheme()
    return (
        <View testID="map-pin" style={styles.pin}>
            <Svg width={26} height={36}>
                <Path
                    d="M13 35C9 28 1 21 1 13a12 12 0 0 1 24 0c0 8-8 15-12 22Z"
                    fill={colors.tertiary}
                    stroke={colors.background}
                    strokeWidth={1.5}
                />
                <Circle cx={13} cy={13} r={4.5} fill={colors.background} />
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    pin: { width: 26, height: 36, pointerEvents: 'none' },
})
