import { about } from './de/about'
import { address } from './de/address'
import { altitude } from './de/altitude'
import { camera } from './de/camera'
import { common } from './de/common'
import { compass } from './de/compass'
import { gallery } from './de/gallery'
import { map } from './de/map'
import { settings } from './de/settings'
import { weather } from './de/weather'
import type { en } from './en'

export const de: typeof en = {
    about,
    address,
    altitude,
    camera,
    common,
    compass,
    gallery,
    map,
    settings,
    weather,
}
