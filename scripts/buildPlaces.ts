// Packs the place index and the borders from GeoNames and country-coder. See docs/places.md.
import { readTowns } from './places/gazetteer'
import { packBorders } from './places/packBorders'
import { packPlaces } from './places/packPlaces'
import { writeAsset } from './places/writeAsset'

const towns = readTowns()
console.log(`${towns.length} places`)
writeAsset('index.json', packPlaces(towns))
writeAsset(
    'borders.json',
    packBorders(new Set(towns.map((town) => town.country))),
)
