import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { SectionTitle } from '../../../components/SectionTitle'

interface PassageProps {
    readonly title?: string
    readonly text: string
    readonly small?: boolean
}

export function Passage({ title, text, small }: PassageProps) {
    return (
        <>
            {title !== undefined && <SectionTitle>{title}</SectionTitle>}
            <Text
                selectable
                variant={small ? 'bodySmall' : 'bodyLarge'}
                style={styles.text}
            >
                {text}
            </Text>
        </>
    )
}

const styles = StyleSheet.create({
    text: { paddingHorizontal: 16 },
})
