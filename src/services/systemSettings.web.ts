import { t } from 'i18next'
import { showNotice } from '../stores/notices'

/** A page cannot open the browser's settings, so it says where they are. */
export function openAppSettings(): void {
    showNotice(t('common.browserSettings'))
}

export const openLocationSwitch = openAppSettings
