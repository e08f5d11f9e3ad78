import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { useAppTheme } from '../../context/themes'

interface HintProps {
    readonly children: string
}

/** A quiet line where a chart or a list has nothing to show. */
export function Hint({ children }: HintProps) {
    const { colors } = useAppTheme()
    return (
        <Text
            variant="bodyLarge"
            style={[styles.hint, { color: colors.onSurfaceVariant }]}
        >
            {children}
        </Text>
    )
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: 16, paddingVertical: 8 },
})
