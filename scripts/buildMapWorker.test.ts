import { hash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { source } from '../assets/places/mapWorker.json'

const digest = (text) => hash('sha256', text)

it("has the installed maplibre-gl's worker; if not, run scripts/buildMapWorker.ts", () => {
    const path = require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')
    expect(digest(source)).toBe(digest(readFileSync(path, 'utf8')))
})
