import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's back button while `enabled` and the screen is in front. */
export function useBackButton(enabled: boolean, onPress: () => void): void {
    const listening = useIsFocused() && enabled
    const press = useEffectEvent(onPress)
    useEffect(() => {
        if (!listening) return
        const listener = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                press()
                return true
            },
        )
        return () => {
            listener.remove()
        }
    }, [listening])
}
