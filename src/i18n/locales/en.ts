import { about } from './en/about'
import { address } from './en/address'
import { altitude } from './en/altitude'
import { camera } from './en/camera'
import { common } from './en/common'
import { compass } from './en/compass'
import { gallery } from './en/gallery'
import { map } from './en/map'
import { settings } from './en/settings'
import { weather } from './en/weather'

export const en = {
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
