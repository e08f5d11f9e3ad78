import { Image, type ImageProps } from 'expo-image'
import { StyleSheet } from 'react-native'
import { useFileUri } from '../services/files/useFileUri'
import { thumbnailPath } from '../services/photos/paths'
import type { StampedPhoto } from '../utils/stamp/photo'

interface ThumbnailProps {
    readonly photo: StampedPhoto
    readonly fit: ImageProps['contentFit']
}

/** Fills its parent, which carries the name. */
export function Thumbnail({ photo, fit }: ThumbnailProps) {
    const uri = useFileUri(thumbnailPath(photo.fileUri))
    if (!uri) return null
    return (
        <Image
            source={{ uri }}
            accessibilityLabel=""
            contentFit={fit}
            // A copy in the disk cache would outlive a delete.
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
        />
    )
}
