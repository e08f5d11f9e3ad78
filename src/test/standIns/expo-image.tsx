import { useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'

const SHOWS_IN_MS = 30

/** The sources that are on the screen by now. */
export const shownSources = new WeakSet()

export function Image({ onDisplay, ...props }) {
    const { source } = props
    const show = useEffectEvent(() => {
        if (typeof source === 'object' && source) shownSources.add(source)
        onDisplay?.()
    })
    useEffect(() => {
        const timer = setTimeout(show, SHOWS_IN_MS)
        return () => clearTimeout(timer)
    }, [source])
    return <View testID="expo-image" {...props} />
}
