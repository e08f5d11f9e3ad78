import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../context/themes'

export interface Figure {
    readonly label: string
    readonly value: string
    /** Small print under the value, such as its accuracy or source. */
    readonly note?: string
}

interface FigureCardProps {
    readonly figures: readonly Figure[]
    /** Shown above the figures. */
    readonly children?: ReactNode
}

/** Labelled figures in two columns, or in one when the text is large. */
export function FigureCard({ figures, children }: FigureCardProps) {
    const { colors } = useAppTheme()
    const { width, fontScale } = useWindowDimensions()
    const column = { width: width / fontScale < 280 ? '100%' : '50%' } as const
    const narrow = width < 360
    const muted = { color: colors.onSurfaceVariant }
    return (
        <View
            style={[
                styles.card,
                narrow && styles.narrowCard,
                { backgroundColor: colors.surfaceVariant },
            ]}
        >
            {children}
            <View style={styles.grid}>
                {figures.map(({ label, value, note }) => (
                    <View
                        key={label}
                        accessible
                        style={[styles.figure, column]}
                    >
                        <Text variant="bodyMedium" style={muted}>
                            {label}
                        </Text>
                        <Text
                            variant="titleLarge"
                            style={narrow && styles.narrowValue}
                        >
                            {value}
                        </Text>
                        {note !== undefined && (
                            <Text variant="bodySmall" style={muted}>
                                {note}
                            </Text>
                        )}
                    </View>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: 16, padding: 16, gap: 16, borderRadius: 12 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
    figure: { paddingRight: 4 },
    narrowCard: { paddingLeft: 12, paddingRight: 4 },
    narrowValue: { fontSize: 20 },
})
