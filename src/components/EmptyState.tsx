import { ScrollView, StyleSheet } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../context/themes'
import { ActionButton } from './ActionButton'

interface EmptyStateProps {
    readonly icon: string
    readonly title: string
    readonly hint?: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
    const { colors } = useAppTheme()
    return (
        <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
        >
            <Icon source={icon} size={56} color={colors.onSurfaceVariant} />
            <Text variant="titleLarge" style={styles.text}>
                {title}
            </Text>
            {hint !== undefined && (
                <Text
                    variant="bodyLarge"
                    style={[styles.text, { color: colors.onSurfaceVariant }]}
                >
                    {hint}
                </Text>
            )}
            {action && (
                <ActionButton
                    mode="contained"
                    style={styles.action}
                    onPress={action.onPress}
                >
                    {action.label}
                </ActionButton>
            )}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 24,
    },
    text: { textAlign: 'center', maxWidth: 360 },
    action: { marginTop: 8 },
})
