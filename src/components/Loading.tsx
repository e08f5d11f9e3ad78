import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useAppTheme } from '../context/themes'

export function Loading() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.primary}
            style={styles.spinner}
        />
    )
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: 24 },
})
