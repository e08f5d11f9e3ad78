import type { CameraView } from 'expo-camera'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Loading } from '../../components/Loading'
import { Screen } from '../../components/Screen'
import { useCameraAccess } from '../../services/capture/cameraAccess'
import { takePhoto } from '../../services/capture/shutter'
import { openAppSettings } from '../../services/systemSettings'
import type { Lens } from '../../utils/heading/lensDirection'
import { CameraBody } from './CameraBody'

export function CameraScreen() {
    const { t } = useTranslation()
    const focused = useIsFocused()
    const access = useCameraAccess()
    const [lens, setLens] = useState<Lens>('back')
    const [broken, setBroken] = useState(false)
    const [shotsUnderWay, setShotsUnderWay] = useState(0)
    const busy = shotsUnderWay > 0

    const shoot = (camera: CameraView) => {
        setShotsUnderWay((count) => count + 1)
        void takePhoto(camera, lens).then(() => {
            setShotsUnderWay((count) => count - 1)
        })
    }
    const flip = () => {
        if (!busy) setLens(lens === 'back' ? 'front' : 'back')
    }
    const reopen = () => {
        setLens('back')
        setBroken(false)
    }

    if (access === 'granted' && !broken) {
        // Unmounting is what releases the camera; it waits for a shot that is under way.
        if (!focused && !busy) return null
        return (
            <CameraBody
                key={lens}
                lens={lens}
                busy={busy}
                onShoot={shoot}
                onFlip={flip}
                onError={() => {
                    setBroken(true)
                }}
            />
        )
    }
    return (
        <Screen title={t('common.tabs.camera')}>
            {access === 'unknown' && <Loading />}
            {access === 'refused' && (
                <EmptyState
                    icon="camera-off-outline"
                    title={t('camera.refused.title')}
                    hint={t('camera.refused.hint')}
                    action={{
                        label: t('camera.refused.action'),
                        onPress: openAppSettings,
                    }}
                />
            )}
            {access === 'granted' && (
                <EmptyState
                    icon="camera-off-outline"
                    title={t('camera.broken.title')}
                    hint={t('camera.broken.hint')}
                    action={{ label: t('common.retry'), onPress: reopen }}
                />
            )}
        </Screen>
    )
}
