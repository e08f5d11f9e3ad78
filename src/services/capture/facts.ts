import { randomUUID } from 'expo-crypto'
import { t } from 'i18next'
import { formatsFor } from '../../stores/formats'
import { storedSettings, type Settings } from '../../stores/settings'
import { localOffsetMin } from '../../utils/format/dates'
import type { Fix } from '../../utils/geo/fix'
import type { Lens, LensDirection } from '../../utils/heading/lensDirection'
import type { Facts } from '../../utils/stamp/facts'
import { stampLines } from '../../utils/stamp/lines'
import type { Shot } from '../../utils/stamp/photo'
import { knownAddress } from '../addresses/addresses'
import { fixNow } from '../location/location'
import { lensDirectionNow } from '../sensors/lensDirection'

interface Readings {
    readonly now: number
    readonly fix: Fix | null
    readonly address: string | null
    readonly direction: LensDirection | null
}

/** The facts and the stamp for these readings. The preview and the shutter both come through here. */
export function describeMoment(
    { now, fix, address, direction }: Readings,
    settings: Settings,
) {
    const formats = formatsFor(settings)
    const facts: Facts = {
        createdAt: new Date(now).toISOString(),
        utcOffsetMin: localOffsetMin(now),
        lat: fix?.lat ?? null,
        lon: fix?.lon ?? null,
        accuracyM: fix?.accuracyM ?? null,
        altitudeM: fix?.altitudeM ?? null,
        mocked: fix?.mocked ?? false,
        address: fix && address,
        direction,
        note: settings.stampNote,
        fields: settings.stampFields,
    }
    const stampText = stampLines(facts, {
        position: formats.position,
        accuracy: formats.accuracy,
        altitude: (metres) =>
            metres === null
                ? t('camera.stamp.noAltitude')
                : t('camera.stamp.altitude', {
                      height: formats.length(metres),
                  }),
        direction: ({ degrees, reference }) =>
            t(`camera.stamp.facing.${reference}`, {
                direction: formats.direction(degrees),
            }),
        time: formats.exactTime,
        noFix: t('common.noFix'),
        noAddress: t('camera.stamp.noAddress'),
        mocked: t('camera.stamp.mocked'),
    })
    return { ...facts, stampText }
}

/** Everything about a shot, as it is at this instant. Nothing here waits. */
export function freezeShot(lens: Lens): Shot {
    const settings = storedSettings.get()
    const fix = fixNow()
    const readings = {
        now: Date.now(),
        fix,
        address: fix && knownAddress(fix),
        direction: lensDirectionNow(lens, fix),
    }
    return {
        id: randomUUID(),
        ...describeMoment(readings, settings),
        stampPosition: settings.stampPosition,
        saveToLibrary: settings.saveToLibrary,
    }
}
