import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '../../../context/themes'

interface BottomBarProps {
    readonly children: ReactNode
}

/** A row under the grid, within reach of the thumb. */
export function BottomBar({ children }: BottomBarProps) {
    const { colors } = useAppTheme()
    return (
        <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderTopWidth: 1,
    },
})
