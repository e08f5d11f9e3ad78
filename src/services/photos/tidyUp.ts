import { clearOldOutbox } from '../export/outbox'
import { finishDeletes } from './deleting'

/** For a launch: finishes interrupted deletes and removes old exports. Never rejects. */
export async function tidyUpPhotos(): Promise<void> {
    await Promise.all([finishDeletes(), clearOldOutbox()])
}
