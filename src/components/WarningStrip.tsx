import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../context/themes'
import { ActionButton } from './ActionButton'

interface WarningStripProps {
    readonly icon: string
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
    readonly style?: StyleProp<ViewStyle>
}

/** An amber line that stays for as long as its cause does. */
export function WarningStrip({ icon, text, action, style }: WarningStripProps) {
    const { colors } = useAppTheme()
    return (
        <View
            aria-live="polite"
            style={[
                styles.strip,
                { backgroundColor: colors.warningContainer },
                style,
            ]}
        >
            <Icon source={icon} size={20} color={colors.warning} />
            <Text
                variant="bodyMedium"
                maxFontSizeMultiplier={1.5}
                style={styles.text}
            >
                {text}
            </Text>
            {action && (
                <ActionButton
                    compact
                    textColor={colors.warning}
                    onPress={action.onPress}
                >
                    {action.label}
                </ActionButton>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: 16,
        paddingRight: 8,
    },
    text: { flex: 1, paddingVertical: 8 },
})
