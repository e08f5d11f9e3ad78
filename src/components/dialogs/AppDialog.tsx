import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal, Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import { ActionButton } from '../ActionButton'
import { useKeyboardHeight } from './useKeyboardHeight'

interface AppDialogProps {
    readonly title: string
    readonly onDismiss: () => void
    /** "Cancel" unless given. */
    readonly dismissLabel?: string
    readonly action?: {
        readonly label: string
        readonly onPress: () => void
        readonly destructive?: boolean
    }
    /** For rows, which bring their own padding. */
    readonly flush?: boolean
    readonly children?: ReactNode
}

/** Shown for as long as it is mounted. It scrolls, and stays above the keyboard. */
export function AppDialog({
    title,
    onDismiss,
    dismissLabel,
    action,
    flush,
    children,
}: AppDialogProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const keyboardHeight = useKeyboardHeight()
    return (
        <Portal>
            <Modal
                visible
                onDismiss={onDismiss}
                overlayAccessibilityLabel={t('common.close')}
                style={[styles.stage, { paddingBottom: keyboardHeight + 16 }]}
                contentContainerStyle={[
                    styles.surface,
                    { backgroundColor: colors.surfaceVariant },
                ]}
            >
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    style={styles.dialog}
                >
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                    >
                        <Text
                            role="heading"
                            variant="titleLarge"
                            style={styles.title}
                        >
                            {title}
                        </Text>
                        <View style={flush ? styles.flush : styles.content}>
                            {children}
                        </View>
                    </ScrollView>
                    <View style={styles.actions}>
                        <ActionButton onPress={onDismiss}>
                            {dismissLabel ?? t('common.cancel')}
                        </ActionButton>
                        {action && (
                            <ActionButton
                                textColor={
                                    action.destructive
                                        ? colors.error
                                        : undefined
                                }
                                onPress={action.onPress}
                            >
                                {action.label}
                            </ActionButton>
                        )}
                    </View>
                </View>
            </Modal>
        </Portal>
    )
}

const styles = StyleSheet.create({
    stage: { padding: 16 },
    surface: {
        width: '100%',
        maxWidth: 420,
        maxHeight: '100%',
        alignSelf: 'center',
        borderRadius: 20,
    },
    dialog: { flexShrink: 1 },
    title: { padding: 24, paddingBottom: 12 },
    content: { paddingHorizontal: 24, gap: 8 },
    flush: { paddingHorizontal: 8 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: 8,
        padding: 12,
    },
})
