import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

export function writeAsset(file: string, data: unknown) {
    const json = JSON.stringify(data)
    writeFileSync(join(__dirname, '../../assets/places', file), json)
    console.log(`${file}: ${Buffer.byteLength(json)} bytes`)
}
