import { Camera } from 'expo-camera'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

export type CameraAccess = 'unknown' | 'granted' | 'refused'

async function readAccess(mayAsk: boolean): Promise<CameraAccess> {
    const now = await Camera.getCameraPermissionsAsync()
    const answer =
        !now.granted && now.canAskAgain && mayAsk
            ? await Camera.requestCameraPermissionsAsync()
            : now
    return answer.granted ? 'granted' : 'refused'
}

/** Asks when the screen first opens, and looks again on each return from the system settings. */
export function useCameraAccess(): CameraAccess {
    const [access, setAccess] = useState<CameraAccess>('unknown')
    useEffect(() => {
        const refresh = (mayAsk: boolean) =>
            void readAccess(mayAsk).then(setAccess, () => {
                setAccess('refused')
            })
        refresh(true)
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') refresh(false)
        })
        return () => {
            subscription.remove()
        }
    }, [])
    return access
}
