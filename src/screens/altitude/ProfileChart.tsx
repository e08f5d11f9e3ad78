import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg'

import { FONTS } from '../../context/fonts'
import { useAppTheme } from '../../context/themes'
import { useFormats } from '../../stores/formats'
import type { Sample } from '../../utils/altitude/ascentTracker'
import {
    drawableStretches,
    heightTicks,
    timeTicks,
} from '../../utils/altitude/profile'
import { hoursAndMinutes } from '../../utils/altitude/session'

/** On this scale a barometer's noise is a flat line, and a flight of stairs still shows. */
const SMALLEST_SPAN_M = 20
const SHORTEST_SPAN_S = 60
/** Room for the axes' labels. */
const MARGIN = { left: 44, right: 16, top: 8, bottom: 22 }
const LABEL_SIZE = 12

interface ProfileChartProps {
    /** At least one sample. */
    readonly profile: readonly Sample[]
    readonly fromS: number
    readonly toS: number
    readonly height: number
}

export function ProfileChart({
    profile,
    fromS,
    toS,
    height,
}: ProfileChartProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { toLengthUnit, lengthUnit, length } = useFormats()
    const [width, setWidth] = useState(0)

    const stretches = drawableStretches(profile)
    const heightsM = stretches.flat().map(({ heightM }) => heightM)
    const [lowM, highM] = [Math.min(...heightsM), Math.max(...heightsM)]
    const ticks = heightTicks(
        toLengthUnit(lowM),
        toLengthUnit(highM),
        toLengthUnit(SMALLEST_SPAN_M),
    )
    const spanS = Math.max(toS - fromS, SHORTEST_SPAN_S)
    const [right, floor] = [width - MARGIN.right, height - MARGIN.bottom]
    const x = (timeS: number) =>
        MARGIN.left + ((timeS - fromS) / spanS) * (right - MARGIN.left)
    const y = (tick: number) =>
        floor -
        ((tick - ticks[0]) / (ticks[ticks.length - 1] - ticks[0])) *
            (floor - MARGIN.top)

    const vertices = (stretch: Sample[]) =>
        stretch
            .map(
                ({ timeS, heightM }) =>
                    `${x(timeS).toFixed(1)} ${y(toLengthUnit(heightM)).toFixed(1)}`,
            )
            .join('L')
    // The tiny last step makes a lone point show as a dot.
    const line = stretches
        .map((stretch) => `M${vertices(stretch)}h0.1`)
        .join('')
    const ground = stretches
        .map(
            (stretch) =>
                `M${vertices(stretch)}V${floor}H${x(stretch[0].timeS)}Z`,
        )
        .join('')
    const label = {
        fill: colors.onSurfaceVariant,
        fontFamily: FONTS.regular,
        fontSize: LABEL_SIZE,
    }
    const muted = { color: colors.onSurfaceVariant }

    return (
        <View
            accessible
            role="img"
            aria-label={t('altitude.chart.summary', {
                low: length(lowM),
                high: length(highM),
            })}
            style={styles.chart}
            onLayout={({ nativeEvent }) => {
                setWidth(nativeEvent.layout.width)
            }}
        >
            <Text variant="bodySmall" style={muted}>
                {t('altitude.chart.height', { unit: lengthUnit })}
            </Text>
            <Svg width={width} height={height}>
                <Path d={ground} fill={colors.primary} fillOpacity={0.14} />
                {ticks.map((tick) => (
                    <G key={tick}>
                        <Line
                            x1={MARGIN.left}
                            x2={right}
                            y1={y(tick)}
                            y2={y(tick)}
                            stroke={colors.outlineVariant}
                        />
                        <SvgText
                            {...label}
                            transform={`translate(${MARGIN.left - 6} ${y(tick) + LABEL_SIZE / 3})`}
                            textAnchor="end"
                        >
                            {String(tick)}
                        </SvgText>
                    </G>
                ))}
                {timeTicks(fromS, fromS + spanS).map((timeS) => (
                    <G key={timeS}>
                        <Line
                            x1={x(timeS)}
                            x2={x(timeS)}
                            y1={floor}
                            y2={floor + 4}
                            stroke={colors.outline}
                        />
                        <SvgText
                            {...label}
                            transform={`translate(${x(timeS)} ${height - 4})`}
                            textAnchor="middle"
                        >
                            {hoursAndMinutes(timeS)}
                        </SvgText>
                    </G>
                ))}
                <Path
                    d={line}
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                    strokeLinecap="round"
                />
            </Svg>
            <Text variant="bodySmall" style={[styles.timeAxis, muted]}>
                {t('altitude.chart.time')}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    chart: { marginHorizontal: 16, gap: 2 },
    timeAxis: { textAlign: 'right' },
})
