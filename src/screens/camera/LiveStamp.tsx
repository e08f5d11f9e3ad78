import { useEffect, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Stamp } from '../../components/Stamp'
import { useAddress } from '../../services/addresses/addresses'
import { describeMoment } from '../../services/capture/facts'
import { recentSamples, watchHeading } from '../../services/sensors/heading'
import { useLensDirection } from '../../services/sensors/lensDirection'
import { useLocationState } from '../../stores/location'
import { useSettings } from '../../stores/settings'
import type { Lens } from '../../utils/heading/lensDirection'
import { holdingTurn, type Turn } from '../../utils/stamp/holding'
import type { Size } from '../../utils/size'

function useCurrentSecond() {
    const [now, setNow] = useState(Date.now)
    useEffect(() => {
        const timer = setTimeout(
            () => {
                setNow(Date.now())
            },
            1000 - (Date.now() % 1000),
        )
        return () => {
            clearTimeout(timer)
        }
    }, [now])
    return now
}

function useHoldingTurn() {
    const [turn, setTurn] = useState<Turn>(0)
    useEffect(
        () =>
            watchHeading(() => {
                const sample = recentSamples().at(-1)
                setTurn(
                    (last) =>
                        (sample && holdingTurn(sample.up, Platform.OS)) ?? last,
                )
            }),
        [],
    )
    return turn
}

interface LiveStampProps {
    readonly lens: Lens
    readonly frame: Size
}

/** The stamp that a press of the shutter would give now, where it would lie in the photo. */
export function LiveStamp({ lens, frame }: LiveStampProps) {
    const settings = useSettings()
    const fix = useLocationState((state) => state.fix)
    const address = useAddress(fix)
    const direction = useLensDirection(lens, fix, true)
    const now = useCurrentSecond()
    const turn = useHoldingTurn()
    const { stampText } = describeMoment(
        { now, fix, address, direction },
        settings,
    )
    const picture =
        turn % 180 === 0 ? frame : { width: frame.height, height: frame.width }
    return (
        <View style={styles.centre}>
            <View style={[picture, { transform: [{ rotate: `${turn}deg` }] }]}>
                <Stamp
                    lines={stampText}
                    corner={settings.stampPosition}
                    picture={picture}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    centre: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
})
