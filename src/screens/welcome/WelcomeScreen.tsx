import { useTranslation } from 'react-i18next'
import { Image, ScrollView, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import mark from '../../../assets/mark.png'
import { ActionButton } from '../../components/ActionButton'
import { useAppTheme } from '../../context/themes'
import { askForLocation } from '../../services/location/access'
import { changeSettings } from '../../stores/settings'

const REASONS = [
    { key: 'stamp', icon: 'camera-marker-outline' },
    { key: 'altitude', icon: 'image-filter-hdr' },
    { key: 'orient', icon: 'compass-outline' },
] as const

interface WelcomeScreenProps {
    /** Lets the user in even if the settings cannot be saved. */
    readonly onDone: () => void
}

export function WelcomeScreen({ onDone }: WelcomeScreenProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const muted = { color: colors.onSurfaceVariant }

    const proceed = () => {
        void askForLocation()
        void changeSettings({ welcomed: true }).then(onDone)
    }

    return (
        <SafeAreaView
            style={[styles.screen, { backgroundColor: colors.background }]}
        >
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                <Image
                    accessibilityLabel={t('common.appName')}
                    source={mark}
                    style={styles.mark}
                />
                <Text
                    role="heading"
                    variant="headlineLarge"
                    maxFontSizeMultiplier={1.4}
                >
                    {t('common.welcome.title')}
                </Text>
                <Text variant="bodyLarge" style={muted}>
                    {t('common.welcome.why')}
                </Text>
                {REASONS.map(({ key, icon }) => (
                    <View key={key} style={styles.reason}>
                        <Icon source={icon} size={28} color={colors.primary} />
                        <Text variant="bodyLarge" style={styles.reasonText}>
                            {t(`common.welcome.${key}`)}
                        </Text>
                    </View>
                ))}
                <Text variant="bodyMedium" style={muted}>
                    {t('common.welcome.privacy')}
                </Text>
            </ScrollView>
            <ActionButton
                mode="contained"
                style={styles.action}
                onPress={proceed}
            >
                {t('common.welcome.continue')}
            </ActionButton>
        </SafeAreaView>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: 24 },
    mark: { width: 72, height: 72, borderRadius: 16 },
    reason: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    reasonText: { flex: 1 },
    action: { margin: 24, marginTop: 8 },
})
