import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../context/themes'

interface SectionTitleProps {
    readonly children: string
}

export function SectionTitle({ children }: SectionTitleProps) {
    const { colors } = useAppTheme()
    return (
        <Text
            role="heading"
            variant="titleSmall"
            style={[styles.title, { color: colors.primary }]}
        >
            {children}
        </Text>
    )
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 4 },
})
