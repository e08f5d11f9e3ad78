import { t } from 'i18next'
import { showNotice } from '../stores/notices'
import { storedSettings } from '../stores/settings'
import { resumeStamping } from './capture/stampQueue'
import { followLocationAccess } from './location/access'
import { tidyUpPhotos } from './photos/tidyUp'
import { stopKilledSession } from './tracking/recorder'

/** What a launch by the user does. It resolves once the first screen can be drawn. */
export async function launch(): Promise<void> {
    followLocationAccess()
    void stopKilledSession()
    // Deletes first, or a shot that was being deleted would be stamped again.
    tidyUpPhotos()
        .then(resumeStamping)
        .catch(() => {
            showNotice(t('common.storage.notRead'))
        })
    if (!(await storedSettings.load())) showNotice(t('common.storage.notRead'))
}
