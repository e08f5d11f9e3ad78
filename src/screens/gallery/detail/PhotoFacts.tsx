import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MiniMap } from '../../../components/MiniMap'
import { SectionTitle } from '../../../components/SectionTitle'
import { useFormats } from '../../../stores/formats'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { Fact } from './Fact'

interface PhotoFactsProps {
    readonly photo: StampedPhoto
}

/** Everything that the record holds, in today's formats. The stamp itself never changes. */
export function PhotoFacts({ photo }: PhotoFactsProps) {
    const { t } = useTranslation()
    const formats = useFormats()
    const { fields, lat, lon, accuracyM, altitudeM, direction } = photo
    const position = lat === null || lon === null ? null : { lat, lon }

    return (
        <>
            <SectionTitle>{t('gallery.facts.title')}</SectionTitle>
            <Fact
                label={t('gallery.facts.time')}
                value={formats.exactTime(photo.createdAt, photo.utcOffsetMin)}
                disclosed={fields.datetime}
            />
            <Fact
                label={t('gallery.facts.position')}
                value={
                    position ? formats.position(position) : t('common.noFix')
                }
                disclosed={fields.coords}
            />
            {accuracyM !== null && (
                <Fact
                    label={t('gallery.facts.accuracy')}
                    value={formats.accuracy(accuracyM)}
                    disclosed={fields.coords}
                />
            )}
            <Fact
                label={t('gallery.facts.altitude')}
                value={
                    altitudeM === null
                        ? t('gallery.facts.noAltitude')
                        : formats.length(altitudeM)
                }
                disclosed={fields.altitude}
            />
            <Fact
                label={t('gallery.facts.address')}
                value={photo.address ?? t('gallery.facts.noAddress')}
                disclosed={fields.address}
            />
            {direction && (
                <Fact
                    label={t('gallery.facts.direction')}
                    value={t(`gallery.facts.${direction.reference}`, {
                        direction: formats.direction(direction.degrees),
                    })}
                    disclosed={fields.direction}
                />
            )}
            {photo.note !== '' && (
                <Fact
                    label={t('gallery.facts.note')}
                    value={photo.note}
                    disclosed={fields.note}
                />
            )}
            {position && (
                <View style={styles.map}>
                    <MiniMap position={position} />
                </View>
            )}

            <SectionTitle>{t('gallery.facts.file')}</SectionTitle>
            {photo.stampText.length > 0 && (
                <Fact
                    label={t('gallery.facts.stamp')}
                    value={photo.stampText.join('\n')}
                />
            )}
            <Fact
                label={t('gallery.facts.size')}
                value={`${photo.width} × ${photo.height}, ${formats.fileSize(photo.sizeBytes)}`}
            />
            <Fact
                label={t('gallery.facts.library')}
                value={t(
                    `gallery.facts.${photo.libraryAssetId ? 'copied' : 'notCopied'}`,
                )}
            />
            <Fact label={t('gallery.facts.sha256')} value={photo.sha256} />
        </>
    )
}

const styles = StyleSheet.create({
    map: { paddingHorizontal: 16, paddingTop: 10 },
})
