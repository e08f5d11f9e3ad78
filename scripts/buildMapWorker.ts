// Wraps maplibre-gl's worker in JSON. Run it after every change of that package's version.
// Metro cannot compile the worker, and a copy in public/ would go into the phone apps too.
import { readFileSync } from 'node:fs'
import { writeAsset } from './places/writeAsset'

const path = require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')
writeAsset('mapWorker.json', { source: readFileSync(path, 'utf8') })
