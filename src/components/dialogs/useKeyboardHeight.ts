import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

/** An edge-to-edge window is not resized by the keyboard, so a dialog has to make room itself. */
export function useKeyboardHeight(): number {
    const [height, setHeight] = useState(0)
    useEffect(() => {
        const shown = Keyboard.addListener('keyboardDidShow', (event) => {
            setHeight(event.endCoordinates.height)
        })
        const hidden = Keyboard.addListener('keyboardDidHide', () => {
            setHeight(0)
        })
        return () => {
            shown.remove()
            hidden.remove()
        }
    }, [])
    return height
}
