import { router, Stack, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Loading } from '../../components/Loading'
import { Screen } from '../../components/Screen'
import { usePhotos } from '../../services/photos/usePhotos'
import { groupByDay } from '../../utils/gallery/days'
import { searchPhotos } from '../../utils/gallery/search'
import { PhotoDetail } from './detail/PhotoDetail'

/** On iOS a swipe anywhere would go back; here only one from the edge does. */
const SWIPES_TURN_PAGES = { fullScreenGestureEnabled: false }

/** Shows the photo `id`. Swipes lead through the results of `query`, in the grid's order. */
export function PhotoScreen() {
    const { t } = useTranslation()
    const { id, query = '' } = useLocalSearchParams<{
        id: string
        query?: string | string[]
    }>()
    const { records, loading } = usePhotos()
    const matches = new Set(searchPhotos(records, String(query)))
    // The open photo stays, even if a new caption has taken it out of the search.
    const photos = groupByDay(
        records.filter((photo) => photo.id === id || matches.has(photo)),
    ).flatMap((day) => day.photos)
    const index = photos.findIndex((photo) => photo.id === id)

    if (index >= 0) {
        return (
            <>
                <Stack.Screen options={SWIPES_TURN_PAGES} />
                <PhotoDetail photos={photos} index={index} />
            </>
        )
    }
    return (
        <Screen title={t('gallery.photo')} backTo="/gallery">
            {loading ? (
                <Loading />
            ) : (
                <EmptyState
                    icon="image-off-outline"
                    title={t('gallery.detail.unknown')}
                    action={{
                        label: t('gallery.detail.toGallery'),
                        onPress: () => {
                            router.dismissTo('/gallery')
                        },
                    }}
                />
            )}
        </Screen>
    )
}
