import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from 'react-native-paper'
import Svg, { Path } from 'react-native-svg'
import { useAppTheme } from '../../context/themes'
import { DialFace } from './DialFace'
import { DIAL_UNITS, DIAL_VIEW_BOX } from './dialGeometry'
import { HeadingReadout } from './HeadingReadout'
import { useDialRotation } from './useDialRotation'

/** The fixed mark at the top, under which the heading is read. */
const INDEX_MARK = 'M0 -153L-11 -178H11Z'

/** What the header, the controls below and the tab bar need of the window's height. */
const OTHER_CONTENT_DP = 400
const SIZE_DP = { least: 250, most: 420 }

interface DialProps {
    /** Null counts from magnetic north. */
    readonly declinationDeg: number | null
    readonly enabled: boolean
    readonly sensorMissing: boolean
}

export function Dial({ declinationDeg, enabled, sensorMissing }: DialProps) {
    const { colors } = useAppTheme()
    const { width, height } = useWindowDimensions()
    const running = enabled && !sensorMissing
    const rotate = useDialRotation(declinationDeg ?? 0, running)
    const size = Math.min(
        width - 16,
        SIZE_DP.most,
        Math.max(SIZE_DP.least, height - OTHER_CONTENT_DP),
    )

    return (
        <View style={[styles.dial, { width: size, height: size }]}>
            <View
                aria-hidden
                style={[StyleSheet.absoluteFill, sensorMissing && styles.faded]}
            >
                <Animated.View
                    testID="dial"
                    style={[
                        StyleSheet.absoluteFill,
                        { transform: [{ rotate }] },
                    ]}
                >
                    <DialFace />
                </Animated.View>
                <View style={StyleSheet.absoluteFill}>
                    <Svg viewBox={DIAL_VIEW_BOX} width="100%" height="100%">
                        <Path
                            d={INDEX_MARK}
                            fill={colors.primary}
                            stroke={colors.background}
                            strokeWidth={2}
                            strokeLinejoin="round"
                        />
                    </Svg>
                </View>
            </View>
            <View>
                {sensorMissing ? (
                    <Icon
                        source="compass-off-outline"
                        size={56}
                        color={colors.onSurfaceVariant}
                    />
                ) : (
                    <HeadingReadout
                        declinationDeg={declinationDeg}
                        enabled={running}
                        scale={size / DIAL_UNITS}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    // The corners of the turning square must not widen the page.
    dial: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    faded: { opacity: 0.35 },
})
