import { router } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { IconAction } from '../../components/IconAction'
import { Screen } from '../../components/Screen'
import { SearchField } from '../../components/SearchField'
import { useHandover } from '../../services/export/handover'
import { usePhotos } from '../../services/photos/usePhotos'
import { searchPhotos } from '../../utils/gallery/search'
import type { StampedPhoto } from '../../utils/stamp/photo'
import { ExportOutcome } from './export/ExportOutcome'
import { ExportProgress } from './export/ExportProgress'
import { GalleryStatus } from './grid/GalleryStatus'
import { NoPhotos } from './grid/NoPhotos'
import { PhotoGrid } from './grid/PhotoGrid'
import { SelectionBar } from './grid/SelectionBar'
import { useSelection } from './grid/useSelection'

export function GalleryScreen() {
    const { t } = useTranslation()
    const { records, loading, partial, failed } = usePhotos()
    const handover = useHandover(({ current }) => current)
    const selection = useSelection()
    const [typed, setTyped] = useState('')
    const query = useDeferredValue(typed)
    const shown = searchPhotos(records, query)
    const picked = records.filter(selection.has)
    const allPicked = shown.length > 0 && shown.every(selection.has)

    const open = ({ id }: StampedPhoto) => {
        router.navigate({
            pathname: '/photo/[id]',
            params: query === '' ? { id } : { id, query },
        })
    }

    const selectingHeader = {
        title: t('gallery.select.count', { count: picked.length }),
        leading: (
            <IconAction
                icon="close"
                label={t('gallery.select.end')}
                onPress={selection.end}
            />
        ),
        actions: (
            <IconAction
                icon={allPicked ? 'select-off' : 'select-all'}
                label={t(`gallery.select.${allPicked ? 'none' : 'all'}`)}
                disabled={partial}
                onPress={() => {
                    selection.toggle(shown)
                }}
            />
        ),
    }
    const browsingHeader = {
        title: t('common.more.gallery'),
        actions: records.length > 0 && (
            <ActionButton onPress={selection.start}>
                {t('gallery.select.start')}
            </ActionButton>
        ),
    }

    return (
        <Screen
            backTo="/more"
            {...(selection.active ? selectingHeader : browsingHeader)}
        >
            {(records.length > 0 || typed !== '') && (
                <SearchField
                    label={t('gallery.search.label')}
                    clearLabel={t('gallery.search.clear')}
                    value={typed}
                    onChange={setTyped}
                />
            )}
            <GalleryStatus readFailed={failed} />
            {shown.length > 0 ? (
                <PhotoGrid
                    // A new search starts at the top.
                    key={query}
                    photos={shown}
                    partial={partial}
                    selection={selection}
                    onOpen={open}
                />
            ) : (
                <NoPhotos loading={loading} hidden={records.length > 0} />
            )}
            {handover?.kind === 'running' ? (
                <ExportProgress job={handover} />
            ) : (
                <>
                    {handover && <ExportOutcome outcome={handover} />}
                    {selection.active && (
                        <SelectionBar picked={picked} onDone={selection.end} />
                    )}
                </>
            )}
        </Screen>
    )
}
