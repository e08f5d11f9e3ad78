import { writeFileSync } from 'node:fs'

import { NOTICES_FILE, noticesFor } from './notices'

const notices = noticesFor(process.cwd())
writeFileSync(NOTICES_FILE, `${JSON.stringify(notices, null, 4)}\n`)
console.log(`${NOTICES_FILE}: ${notices.packages.length} packages`)
