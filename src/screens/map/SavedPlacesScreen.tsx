import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DeleteDialog } from '../../components/dialogs/DeleteDialog'
import { EmptyState } from '../../components/EmptyState'
import { Loading } from '../../components/Loading'
import { RecordRow } from '../../components/RecordRow'
import { Screen } from '../../components/Screen'
import { WarningStrip } from '../../components/WarningStrip'
import { useFormats } from '../../stores/formats'
import {
    deletePlace,
    editPlace,
    loadSavedPlaces,
    useSavedPlaces,
    type SavedPlace,
} from '../../stores/savedPlaces'
import { centreMapOn } from './focus'
import { PlaceDialog } from './PlaceDialog'

function showMap() {
    router.dismissTo('/map')
}

export function SavedPlacesScreen() {
    const { t } = useTranslation()
    const formats = useFormats()
    const { bottom } = useSafeAreaInsets()
    const { records, status } = useSavedPlaces()
    const [editing, setEditing] = useState<SavedPlace | null>(null)
    const [deleting, setDeleting] = useState<SavedPlace | null>(null)

    const renderPlace = ({ item: place }: { item: SavedPlace }) => (
        <RecordRow
            title={place.name}
            description={`${formats.position(place)}\n${place.note}`.trim()}
            editLabel={t('common.edit')}
            onPress={() => {
                centreMapOn(place)
                showMap()
            }}
            onEdit={() => {
                setEditing(place)
            }}
            onDelete={() => {
                setDeleting(place)
            }}
        />
    )

    return (
        <Screen title={t('map.places.title')} backTo="/map">
            {status === 'failed' && (
                <WarningStrip
                    icon="alert-outline"
                    text={t('common.storage.notRead')}
                    action={{
                        label: t('common.retry'),
                        onPress: () => void loadSavedPlaces(),
                    }}
                />
            )}
            {status === 'loading' && <Loading />}
            {status === 'complete' && records.length === 0 && (
                <EmptyState
                    icon="bookmark-multiple-outline"
                    title={t('map.places.empty')}
                    hint={t('map.places.emptyHint')}
                    action={{ label: t('map.places.toMap'), onPress: showMap }}
                />
            )}
            {records.length > 0 && (
                <FlatList
                    testID="saved-places"
                    data={records}
                    renderItem={renderPlace}
                    windowSize={5}
                    contentContainerStyle={{ paddingBottom: bottom }}
                />
            )}
            {editing && (
                <PlaceDialog
                    title={t('map.places.edit')}
                    place={editing}
                    onSave={(texts) => editPlace(editing.id, texts)}
                    onClose={() => {
                        setEditing(null)
                    }}
                />
            )}
            {deleting && (
                <DeleteDialog
                    title={t('map.places.deleteTitle')}
                    message={t('map.places.deleteMessage', {
                        name: deleting.name,
                    })}
                    onDelete={() => void deletePlace(deleting.id)}
                    onClose={() => {
                        setDeleting(null)
                    }}
                />
            )}
        </Screen>
    )
}
