import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'

interface TownLabelProps {
    readonly name: string
    /** How far below the town its name must begin, at the least. */
    readonly nameBelowDp: number
}

const DOT = 6
const NAME_GAP = 4
const NAME_WIDTH = 100

/**
 * A view, because MapLibre draws text only with glyphs from a host.
 * The name hangs outside the dot: Android ignores a long press within a marker's bounds.
 */
export function TownLabel({ name, nameBelowDp }: TownLabelProps) {
    const { colors } = useAppTheme()
    return (
        <View
            style={[styles.dot, { backgroundColor: colors.onSurfaceVariant }]}
        >
            <View
                style={[
                    styles.nameBox,
                    { top: Math.max(NAME_GAP, nameBelowDp) + DOT / 2 },
                ]}
            >
                <Text
                    variant="labelMedium"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
                    style={styles.name}
                >
                    {name}
                </Text>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    dot: {
        width: DOT,
        height: DOT,
        borderRadius: DOT / 2,
        pointerEvents: 'none',
    },
    nameBox: {
        position: 'absolute',
        left: (DOT - NAME_WIDTH) / 2,
        width: NAME_WIDTH,
    },
    name: { textAlign: 'center' },
})
