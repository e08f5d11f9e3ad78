import { bytesAt } from '../phone/disk'
import { system } from '../phone/system'

export async function shareAsync(uri, { mimeType } = {}) {
    system.shared.push({
        name: uri.split('/').at(-1),
        bytes: bytesAt(uri),
        mimeType,
    })
}
