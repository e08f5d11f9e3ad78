import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../../components/EmptyState'
import { Loading } from '../../../components/Loading'
import { useStamping } from '../../../stores/stamping'

interface NoPhotosProps {
    readonly loading: boolean
    /** There are photos, but the search hides them all. */
    readonly hidden: boolean
}

export function NoPhotos({ loading, hidden }: NoPhotosProps) {
    const { t } = useTranslation()
    const stamping = useStamping(({ waiting }) => waiting.length > 0)
    if (loading) return <Loading />
    if (hidden) {
        return (
            <EmptyState
                icon="image-search-outline"
                title={t('gallery.search.nothing')}
                hint={t('gallery.search.hint')}
            />
        )
    }
    if (stamping) return null
    return (
        <EmptyState
            icon="image-multiple-outline"
            title={t('gallery.empty.title')}
            hint={t('gallery.empty.hint')}
            action={{
                label: t('gallery.empty.action'),
                onPress: () => {
                    router.navigate('/camera')
                },
            }}
        />
    )
}
