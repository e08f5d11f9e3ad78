import * as v from 'valibot'

/** Which lines a stamp has. A field that is off is also absent from EXIF and from exports. */
export const stampFieldsSchema = v.object({
    coords: v.boolean(),
    altitude: v.boolean(),
    address: v.boolean(),
    datetime: v.boolean(),
    direction: v.boolean(),
    note: v.boolean(),
})
export type StampFields = v.InferOutput<typeof stampFieldsSchema>
export const STAMP_FIELDS = v.keyof(stampFieldsSchema).options

export const STAMP_CORNERS = ['BOTTOM_LEFT', 'BOTTOM_RIGHT'] as const
export type StampCorner = (typeof STAMP_CORNERS)[number]
