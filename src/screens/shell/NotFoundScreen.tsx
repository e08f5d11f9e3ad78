import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'

export function NotFoundScreen() {
    const { t } = useTranslation()
    return (
        <EmptyState
            icon="sign-direction-remove"
            title={t('common.notFound.title')}
            action={{
                label: t('common.notFound.action'),
                onPress: () => {
                    router.replace('/')
                },
            }}
        />
    )
}
