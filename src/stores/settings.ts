import * as v from 'valibot'
import { useStore } from 'zustand'
import { DATE_FORMATS, TIME_FORMATS } from '../utils/format/dates'
import { UNIT_SYSTEMS } from '../utils/format/measures'
import { COORD_FORMATS } from '../utils/geo/coordinates'
import { STAMP_CORNERS, stampFieldsSchema } from '../utils/stamp/fields'
import { fieldsOf } from './storage/shapes'
import { createStoredValue } from './storage/storedValue'

export const THEME_NAMES = [
    'LIGHT',
    'DARK',
    'FOREST',
    'DESERT',
    'HIGH_CONTRAST',
] as const
export const NORTH_REFERENCES = ['MAGNETIC', 'TRUE'] as const
export type ThemeName = (typeof THEME_NAMES)[number]

const settingsSchema = v.object({
    theme: v.picklist(THEME_NAMES),
    coordFormat: v.picklist(COORD_FORMATS),
    dateFormat: v.picklist(DATE_FORMATS),
    timeFormat: v.picklist(TIME_FORMATS),
    units: v.picklist(UNIT_SYSTEMS),
    northRef: v.picklist(NORTH_REFERENCES),
    stampFields: stampFieldsSchema,
    stampPosition: v.picklist(STAMP_CORNERS),
    stampNote: v.string(),
    saveToLibrary: v.boolean(),
    welcomed: v.boolean(),
})
export type Settings = v.InferOutput<typeof settingsSchema>

export const storedSettings = createStoredValue(
    'settings',
    fieldsOf<Settings>(settingsSchema.entries, {
        theme: 'LIGHT',
        coordFormat: 'DD',
        dateFormat: 'YYYY-MM-DD',
        timeFormat: 'H24',
        units: 'METRIC',
        northRef: 'MAGNETIC',
        stampFields: {
            coords: true,
            altitude: true,
            address: true,
            datetime: true,
            direction: false,
            note: false,
        },
        stampPosition: 'BOTTOM_LEFT',
        stampNote: '',
        saveToLibrary: true,
        welcomed: false,
    }),
)

export function useSettings(): Settings {
    return useStore(storedSettings.store).value
}

export function changeSettings(changes: Partial<Settings>): Promise<boolean> {
    return storedSettings.update((settings) => ({ ...settings, ...changes }))
}
