import type { ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityProps } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../context/themes'

interface ListRowProps extends Readonly<
    Pick<AccessibilityProps, 'role' | 'aria-checked'>
> {
    readonly title: string
    readonly description?: string
    readonly icon?: string
    /** Only to be looked at: the whole row is the control. */
    readonly trailing?: ReactNode
    readonly onPress: () => void
}

/** A row to tap. Unlike Paper's List.Item, it has a role and never cuts its text. */
export function ListRow({
    title,
    description,
    icon,
    trailing,
    role = 'button',
    ...rest
}: ListRowProps) {
    const { colors } = useAppTheme()
    return (
        <TouchableRipple
            role={role}
            aria-label={
                description === undefined ? title : `${title}, ${description}`
            }
            {...rest}
        >
            <View style={styles.row}>
                {icon !== undefined && (
                    <Icon
                        source={icon}
                        size={24}
                        color={colors.onSurfaceVariant}
                    />
                )}
                <View style={styles.texts}>
                    <Text variant="bodyLarge">{title}</Text>
                    {description !== undefined && (
                        <Text
                            variant="bodyMedium"
                            style={{ color: colors.onSurfaceVariant }}
                        >
                            {description}
                        </Text>
                    )}
                </View>
                {trailing}
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        paddingHorizontal: 16,
        paddingVertical: 10,
    },
    texts: { flex: 1 },
})
