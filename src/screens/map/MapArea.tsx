import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { MapView } from '../../components/map/MapView'
import { WarningStrip } from '../../components/WarningStrip'
import { useAppTheme } from '../../context/themes'
import { useLocation } from '../../services/location/location'
import { useOffline } from '../../services/network'
import { showNotice } from '../../stores/notices'
import { useSavedPlaces } from '../../stores/savedPlaces'
import type { Position } from '../../utils/geo/position'
import { CoordinatePanel } from './CoordinatePanel'
import { Crosshair } from './Crosshair'
import { centreMapOn, noteMapMove, useMapFocus } from './focus'
import { PinActions } from './PinActions'

/** The map, its buttons, and the coordinates beneath it. */
export function MapArea() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { fix, lastFix } = useLocation()
    const offline = useOffline()
    const { records: savedPlaces } = useSavedPlaces()
    const { centre, byHand, visit } = useMapFocus()
    const [pin, setPin] = useState<Position | null>(null)

    const crosshair = centre ?? lastFix
    const target = crosshair && !byHand ? { centre: crosshair, visit } : null
    const button = {
        mode: 'outlined',
        containerColor: colors.background,
        iconColor: colors.primary,
    } as const
    const centreOnUser = () => {
        if (!fix) showNotice(t('common.noFix'))
        if (lastFix) centreMapOn(null)
    }

    return (
        <>
            {offline && (
                <WarningStrip
                    icon="cloud-off-outline"
                    text={t('map.offline')}
                />
            )}
            <View style={styles.map}>
                <MapView
                    interactive
                    target={target}
                    pin={pin}
                    user={fix}
                    savedPlaces={savedPlaces}
                    onMove={noteMapMove}
                    onLongPress={setPin}
                >
                    <Crosshair />
                </MapView>
                <View style={styles.buttons}>
                    {pin ? (
                        <PinActions
                            pin={pin}
                            onDone={() => {
                                setPin(null)
                            }}
                        />
                    ) : (
                        // For those who cannot long-press, and for a spot too exact for a finger.
                        crosshair && (
                            <IconAction
                                {...button}
                                icon="map-marker-plus-outline"
                                label={t('map.pin.drop')}
                                onPress={() => {
                                    setPin(crosshair)
                                }}
                            />
                        )
                    )}
                    <IconAction
                        {...button}
                        icon={centre || !fix ? 'crosshairs' : 'crosshairs-gps'}
                        label={t('map.centreOnMe')}
                        onPress={centreOnUser}
                    />
                </View>
            </View>
            {offline && fix ? (
                <CoordinatePanel title={t('map.panel.gps')} position={fix} />
            ) : (
                <CoordinatePanel
                    title={t('map.panel.crosshair')}
                    position={crosshair}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    map: { flex: 1 },
    buttons: {
        position: 'absolute',
        left: 12,
        right: 12,
        bottom: 24,
        flexDirection: 'row',
        justifyContent: 'flex-end',
        gap: 8,
        pointerEvents: 'box-none',
    },
})
