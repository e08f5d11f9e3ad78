import { useTranslation } from 'react-i18next'
import { WarningStrip } from '../../components/WarningStrip'
import { mendLocationAccess } from '../../services/location/access'
import { useLocationState } from '../../stores/location'

export function LocationBanner() {
    const { t } = useTranslation()
    const access = useLocationState((state) => state.access)
    if (access === 'unknown' || access === 'precise') return null
    return (
        <WarningStrip
            icon={
                access === 'approximate'
                    ? 'map-marker-radius'
                    : 'map-marker-off'
            }
            text={t(`common.location.${access}`)}
            action={{
                label: t(
                    access === 'off'
                        ? 'common.location.turnOn'
                        : 'common.location.grant',
                ),
                onPress: mendLocationAccess,
            }}
        />
    )
}
