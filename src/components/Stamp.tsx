import { StyleSheet, Text, View } from 'react-native'
import { FONTS } from '../context/fonts'
import { PHOTO_COLORS } from '../context/palettes'
import type { StampCorner } from '../utils/stamp/fields'
import type { Size } from '../utils/size'

/** Of the picture's short side. The longest line of digits then fills four fifths of it, and never wraps. */
const TEXT_SIZE = 0.035

interface StampProps {
    readonly lines: readonly string[]
    readonly corner: StampCorner
    /** Of the picture beneath it, in dp. */
    readonly picture: Size
}

/** Draws both the preview and the saved file. Every measure follows the picture's short side, so the two agree. */
export function Stamp({ lines, corner, picture }: StampProps) {
    if (lines.length === 0) return null
    const shortSide = Math.min(picture.width, picture.height)
    const em = shortSide * TEXT_SIZE
    const side = corner === 'BOTTOM_LEFT' ? 'left' : 'right'
    const margin = 0.7 * em
    const plate = {
        [side]: margin,
        bottom: margin,
        maxWidth: shortSide - 2 * margin,
        paddingHorizontal: 0.7 * em,
        paddingVertical: 0.45 * em,
        borderRadius: 0.4 * em,
    }
    const text = {
        fontSize: em,
        lineHeight: 1.35 * em,
        textAlign: side,
    } as const
    return (
        <View testID="stamp" style={[styles.plate, plate]}>
            {lines.map((line, row) => (
                <Text
                    key={row}
                    allowFontScaling={false}
                    style={[styles.line, text, row === 0 && styles.lead]}
                >
                    {line}
                </Text>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    plate: {
        position: 'absolute',
        backgroundColor: PHOTO_COLORS.plate,
        pointerEvents: 'none',
    },
    line: { color: PHOTO_COLORS.ink, fontFamily: FONTS.regular },
    lead: { fontFamily: FONTS.strong },
})
