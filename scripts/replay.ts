// Runs CSV recordings through the app's sampler and ascent filter, and prints one JSON line a file.
import { readFileSync } from 'node:fs'

import { AscentTracker } from '../src/utils/altitude/ascentTracker'
import { parseRecording } from '../src/utils/altitude/csv'

const USAGE = `Usage: npm run -s replay -- FILE...

Each file is CSV with the columns t_s, gps_alt_m, gps_vacc_m, speed_ms and pressure_hpa.
See docs/altitude.md.`

function replay(file: string): string {
    const points = parseRecording(readFileSync(file, 'utf8'))
    if (points.length === 0)
        throw new Error('no row has a height or a pressure')
    const { totals } = new AscentTracker(points).read(0)
    return JSON.stringify(totals, (_, value: unknown) =>
        typeof value === 'number' ? Math.round(value * 10) / 10 : value,
    )
}

const files = process.argv.slice(2)
if (files.includes('--help') || files.includes('-h')) {
    console.log(USAGE)
} else if (files.length === 0) {
    console.error(USAGE)
    process.exitCode = 2
} else {
    // Lines are matched to files by their order, so a bad file ends the run.
    for (const file of files) {
        try {
            console.log(replay(file))
        } catch (error) {
            console.error(`${file}: ${(error as Error).message}`)
            process.exitCode = 1
            break
        }
    }
}
