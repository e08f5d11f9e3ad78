import Svg, { Circle, Path, Text } from 'react-native-svg'
import { FONTS } from '../../context/fonts'
import { useAppTheme } from '../../context/themes'
import { useFormats } from '../../stores/formats'
import {
    DIAL_VIEW_BOX,
    everyDegrees,
    flanksPath,
    RADIUS,
    ticksPath,
} from './dialGeometry'

const FINE_TICKS = ticksPath(2, 7)
const TEN_DEGREE_TICKS = ticksPath(10, 12)
const THIRTY_DEGREE_TICKS = ticksPath(30, 17)
const NUMBERED = everyDegrees(30).filter((degrees) => degrees % 90 !== 0)
const BETWEEN = [45, 135, 225, 315]
const BETWEEN_RADIUS = RADIUS.hub + 13

/** The card that turns: a scale of degrees around a compass rose, with north in the signal colour. */
export function DialFace() {
    const { colors } = useAppTheme()
    const { point } = useFormats()
    return (
        <Svg viewBox={DIAL_VIEW_BOX} width="100%" height="100%">
            <Circle
                r={RADIUS.rim}
                fill={colors.surfaceVariant}
                stroke={colors.outlineVariant}
            />
            <Path d={FINE_TICKS} stroke={colors.outline} strokeWidth={1} />
            <Path
                d={TEN_DEGREE_TICKS}
                stroke={colors.onSurface}
                strokeWidth={1.5}
            />
            <Path
                d={THIRTY_DEGREE_TICKS}
                stroke={colors.onSurface}
                strokeWidth={3}
            />
            <Path
                d={ticksPath(360, 17)}
                stroke={colors.tertiary}
                strokeWidth={5}
            />

            {NUMBERED.map((degrees) => (
                <Text
                    key={degrees}
                    transform={`rotate(${degrees}) translate(0 ${-RADIUS.numbers + 3})`}
                    textAnchor="middle"
                    fontFamily={FONTS.regular}
                    fontSize={15}
                    fill={colors.onSurfaceVariant}
                >
                    {String(degrees)}
                </Text>
            ))}
            {everyDegrees(90).map((degrees) => (
                <Text
                    key={degrees}
                    transform={`rotate(${degrees}) translate(0 ${-RADIUS.letters + 5})`}
                    textAnchor="middle"
                    fontFamily={FONTS.strong}
                    fontSize={28}
                    fill={degrees === 0 ? colors.tertiary : colors.onSurface}
                >
                    {point(degrees)}
                </Text>
            ))}

            <Path
                d={flanksPath(BETWEEN, BETWEEN_RADIUS, -1)}
                fill={colors.outline}
            />
            <Path
                d={flanksPath(BETWEEN, BETWEEN_RADIUS, 1)}
                fill={colors.outlineVariant}
            />
            <Path
                d={flanksPath([90, 180, 270], RADIUS.star, -1)}
                fill={colors.onSurface}
            />
            <Path
                d={flanksPath([90, 180, 270], RADIUS.star, 1)}
                fill={colors.outline}
            />
            <Path
                d={flanksPath([0], RADIUS.star + 4, -1)}
                fill={colors.tertiary}
            />
            <Path
                d={flanksPath([0], RADIUS.star + 4, 1)}
                fill={colors.tertiary}
                fillOpacity={0.6}
            />
            <Circle
                r={RADIUS.hub}
                fill={colors.background}
                stroke={colors.outline}
            />
        </Svg>
    )
}
