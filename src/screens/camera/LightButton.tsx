import { useTranslation } from 'react-i18next'
import { IconAction } from '../../components/IconAction'
import { PHOTO_COLORS } from '../../context/palettes'
import type { CameraTraits } from '../../services/capture/cameraTraits'

const ICONS = { off: 'flash-off', flash: 'flash', torch: 'flashlight' }
export type Light = keyof typeof ICONS

interface LightButtonProps {
    readonly light: Light
    readonly traits: CameraTraits
    readonly onChange: (light: Light) => void
}

/** Steps through the lights that this camera has. */
export function LightButton({ light, traits, onChange }: LightButtonProps) {
    const { t } = useTranslation()
    const has = { off: true, flash: traits.hasFlash, torch: traits.hasTorch }
    const lights = (['off', 'flash', 'torch'] as const).filter(
        (name) => has[name],
    )
    if (lights.length === 1) return null
    return (
        <IconAction
            icon={ICONS[light]}
            iconColor={
                light === 'off' ? PHOTO_COLORS.ink : PHOTO_COLORS.warning
            }
            label={t(`camera.light.${light}`)}
            onPress={() => {
                onChange(lights[(lights.indexOf(light) + 1) % lights.length])
            }}
        />
    )
}
