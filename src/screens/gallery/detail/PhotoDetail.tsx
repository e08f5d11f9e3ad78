import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconAction } from '../../../components/IconAction'
import { Screen } from '../../../components/Screen'
import { WarningStrip } from '../../../components/WarningStrip'
import { sharePhoto } from '../../../services/export/sharePhoto'
import { useFileUri } from '../../../services/files/useFileUri'
import { deletePhotos } from '../../../services/photos/deleting'
import { useFormats } from '../../../stores/formats'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { DeletePhotosDialog } from '../DeletePhotosDialog'
import { CaptionRow } from './CaptionRow'
import { PhotoFacts } from './PhotoFacts'
import { PhotoViewer } from './PhotoViewer'
import { Stepper } from './Stepper'
import type { Step } from './useViewerGestures'

interface PhotoDetailProps {
    /** Those that a swipe leads through. */
    readonly photos: readonly StampedPhoto[]
    readonly index: number
}

export function PhotoDetail({ photos, index }: PhotoDetailProps) {
    const { t } = useTranslation()
    const formats = useFormats()
    const { bottom } = useSafeAreaInsets()
    const [confirming, setConfirming] = useState(false)
    const photo = photos[index]
    const previous = index > 0 ? photos[index - 1] : undefined
    const next = photos.at(index + 1)
    const uri = useFileUri(photo.fileUri)

    const show = (other: StampedPhoto | undefined) => {
        if (other) router.setParams({ id: other.id })
        else if (router.canGoBack()) router.back()
        else router.replace('/gallery')
    }
    const step = (by: Step) => {
        show(by === 1 ? next : previous)
    }
    const deleteAndMoveOn = () => {
        show(next ?? previous)
        void deletePhotos([photo])
    }

    return (
        <Screen
            scroll
            title={formats.date(photo.createdAt, photo.utcOffsetMin)}
            backTo="/gallery"
            actions={
                <>
                    <IconAction
                        icon="share-variant-outline"
                        label={t('common.share')}
                        disabled={uri === null}
                        onPress={() => void sharePhoto(photo)}
                    />
                    <IconAction
                        icon="delete-outline"
                        label={t('common.delete')}
                        onPress={() => {
                            setConfirming(true)
                        }}
                    />
                </>
            }
        >
            {uri === null && (
                <WarningStrip
                    icon="image-off-outline"
                    text={t('gallery.detail.fileGone')}
                />
            )}
            {photo.mocked && (
                <WarningStrip
                    icon="map-marker-alert-outline"
                    text={t('gallery.detail.mocked')}
                />
            )}
            <PhotoViewer
                key={photo.id}
                photo={photo}
                uri={uri}
                previous={previous}
                next={next}
                onStep={step}
            />
            {photos.length > 1 && (
                <Stepper index={index} total={photos.length} onStep={step} />
            )}
            <Divider />
            <CaptionRow photo={photo} />
            <Divider />
            <PhotoFacts photo={photo} />
            <View style={{ height: bottom }} />
            {confirming && (
                <DeletePhotosDialog
                    count={1}
                    onDelete={deleteAndMoveOn}
                    onClose={() => {
                        setConfirming(false)
                    }}
                />
            )}
        </Screen>
    )
}
