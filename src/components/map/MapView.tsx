import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import { MAP_STYLE_URL } from '../../services/mapStyle'
import { useOffline } from '../../services/network'
import type { Position } from '../../utils/geo/position'
import { Loading } from '../Loading'
import { MapSurface, type MapContent } from './MapSurface'
import { useMapKit } from './useMapKit'

interface MapViewProps extends MapContent {
    /** Drawn over the map, if there is one. */
    readonly children?: ReactNode
}

/** A map that fills its parent: the configured style where it can be had, or else the bundled basemap. */
export function MapView({ children, ...content }: MapViewProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const offline = useOffline()
    const kit = useMapKit(offline)
    const [size, setSize] = useState<{ width: number; height: number } | null>(
        null,
    )
    const [leftAt, setLeftAt] = useState<Position | null>(null)
    const [failed, setFailed] = useState<'style' | 'map' | null>(null)
    // The style gets another try when the network is back.
    if (offline && failed === 'style') setFailed(null)
    const styleUrl = offline || failed ? null : MAP_STYLE_URL

    if (kit === 'failed' || failed === 'map') {
        return (
            <View
                style={[
                    styles.fill,
                    styles.missing,
                    { backgroundColor: colors.surfaceVariant },
                ]}
            >
                <Text variant="bodyLarge" style={styles.missingText}>
                    {t('map.cannotShow')}
                </Text>
            </View>
        )
    }
    return (
        <View
            testID="map"
            style={[styles.fill, { backgroundColor: colors.water }]}
            onLayout={({ nativeEvent: { layout } }) => {
                // A browser gives a hidden tab no size.
                if (layout.height > 0)
                    setSize({ width: layout.width, height: layout.height })
            }}
        >
            {kit === 'loading' || !size ? (
                <Loading />
            ) : (
                <>
                    <MapSurface
                        key={styleUrl ?? colors.water}
                        {...content}
                        kit={kit}
                        styleUrl={styleUrl}
                        size={size}
                        leftAt={leftAt}
                        onSettle={setLeftAt}
                        onFail={() => {
                            setFailed(styleUrl ? 'style' : 'map')
                        }}
                    />
                    {!styleUrl && (
                        <Text
                            variant="bodySmall"
                            maxFontSizeMultiplier={1}
                            style={[
                                styles.credit,
                                {
                                    color: colors.onSurfaceVariant,
                                    backgroundColor: colors.background,
                                },
                            ]}
                        >
                            {t('map.credit')}
                        </Text>
                    )}
                    {children}
                </>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    missing: { justifyContent: 'center', paddingHorizontal: 64 },
    missingText: { textAlign: 'center' },
    credit: {
        position: 'absolute',
        left: 0,
        bottom: 0,
        paddingHorizontal: 6,
        fontSize: 10,
        borderTopRightRadius: 6,
        pointerEvents: 'none',
    },
})
