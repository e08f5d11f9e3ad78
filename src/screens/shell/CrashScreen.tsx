import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { logError } from '../../services/crashes/crashLog'

/** Stands in for a screen that threw. The tabs and the navigation around it keep working. */
export function CrashScreen({ error, retry }: Readonly<ErrorBoundaryProps>) {
    const { t } = useTranslation()
    useEffect(() => void logError(error), [error])
    return (
        <Screen title={t('common.appName')} backTo="/more">
            <EmptyState
                icon="alert-circle-outline"
                title={t('about.crash.title')}
                hint={t('about.crash.hint')}
                action={{
                    label: t('common.retry'),
                    onPress: () => void retry(),
                }}
            />
        </Screen>
    )
}
