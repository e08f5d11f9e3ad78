import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Animated, Platform } from 'react-native'
import { watchHeading } from '../../services/sensors/heading'
import { shortestTurnDeg } from '../../utils/heading/attitude'

/** As long as the slowest sensor's interval, so that the dial never stands between readings. */
const GLIDE_MS = 200
/** Less than this is noise, and not worth a frame. */
const LEAST_TURN_DEG = 0.2

/** The dial's rotation. It follows the sensors outside React, so nothing renders for it. */
export function useDialRotation(offsetDeg: number, enabled: boolean) {
    // It is never wrapped at 360, so the dial goes through north and not back around.
    const [turnedDeg] = useState(() => new Animated.Value(0))
    const targetRef = useRef(0)

    const turnTo = useEffectEvent((magneticDeg: number) => {
        const turn = shortestTurnDeg(targetRef.current, magneticDeg + offsetDeg)
        if (Math.abs(turn) < LEAST_TURN_DEG) return
        targetRef.current += turn
        Animated.timing(turnedDeg, {
            toValue: targetRef.current,
            duration: GLIDE_MS,
            easing: (progress) => progress,
            useNativeDriver: Platform.OS !== 'web',
            isInteraction: false,
        }).start()
    })

    useEffect(() => {
        if (!enabled) return
        return watchHeading((degrees) => {
            turnTo(degrees)
        })
    }, [enabled])

    return turnedDeg.interpolate({
        inputRange: [0, 360],
        outputRange: ['0deg', '-360deg'],
    })
}
