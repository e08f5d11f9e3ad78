import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { groupByDay } from '../../../utils/gallery/days'
import { gridRows, type GridRow } from '../../../utils/gallery/gridRows'
import type { StampedPhoto } from '../../../utils/stamp/photo'
import { DayHeading } from './DayHeading'
import { PhotoTile } from './PhotoTile'
import type { Selection } from './useSelection'

interface PhotoGridProps {
    readonly photos: readonly StampedPhoto[]
    readonly partial: boolean
    readonly selection: Selection
    readonly onOpen: (photo: StampedPhoto) => void
}

export function PhotoGrid({
    photos,
    partial,
    selection,
    onOpen,
}: PhotoGridProps) {
    const { width } = useWindowDimensions()
    const rows = gridRows(groupByDay(photos), width)

    const renderRow = ({ item: row }: { item: GridRow }) =>
        'day' in row ? (
            <DayHeading day={row.day} whole={!partial} selection={selection} />
        ) : (
            <View style={styles.row}>
                {row.photos.map((photo) => (
                    <PhotoTile
                        key={photo.id}
                        photo={photo}
                        size={row.length}
                        picked={
                            selection.active ? selection.has(photo) : undefined
                        }
                        onOpen={onOpen}
                        onToggle={selection.toggle}
                    />
                ))}
            </View>
        )

    return (
        <FlatList
            data={rows}
            renderItem={renderRow}
            getItemLayout={(_, index) => {
                const { offset, length } = rows[index]
                return { index, offset, length }
            }}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        />
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
})
