import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '../context/themes'
import type { Position } from '../utils/geo/position'
import { MapView } from './map/MapView'

interface MiniMapProps {
    readonly position: Position
}

/** A small map with a pin, only to be looked at. It is as wide as its parent. */
export function MiniMap({ position: { lat, lon } }: MiniMapProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const centre = { lat, lon }
    return (
        <View
            role="group"
            aria-label={t('map.miniMap')}
            style={[styles.frame, { borderColor: colors.outlineVariant }]}
        >
            <MapView
                key={`${lat},${lon}`}
                target={{ centre, visit: 0 }}
                pin={centre}
                interactive={false}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: {
        height: 200,
        borderWidth: 1,
        borderRadius: 12,
        overflow: 'hidden',
    },
})
