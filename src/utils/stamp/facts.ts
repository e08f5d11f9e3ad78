import * as v from 'valibot'
import { stampFieldsSchema } from './fields'

const numberOrNull = v.nullable(v.number())

/** What the phone knew when the shutter was pressed, whether or not the stamp shows it. */
export const factsSchema = v.object({
    createdAt: v.pipe(v.string(), v.isoTimestamp()),
    /** Of the phone's clock at the shutter, so that a photo keeps its local time after a journey. */
    utcOffsetMin: v.number(),
    lat: numberOrNull,
    lon: numberOrNull,
    accuracyM: numberOrNull,
    altitudeM: numberOrNull,
    mocked: v.boolean(),
    address: v.nullable(v.string()),
    direction: v.nullable(
        v.object({
            degrees: v.number(),
            reference: v.picklist(['TRUE', 'MAGNETIC']),
        }),
    ),
    note: v.string(),
    fields: stampFieldsSchema,
})
export type Facts = v.InferOutput<typeof factsSchema>

/** The facts that may leave the phone: one that was unknown or switched off at the shutter is null. */
export function disclosedFacts(facts: Facts) {
    const { fields, lat, lon, accuracyM } = facts
    const located = lat !== null && lon !== null && accuracyM !== null
    const showsPlace = fields.coords || fields.altitude || fields.address
    return {
        position: fields.coords && located ? { lat, lon, accuracyM } : null,
        altitudeM: fields.altitude ? facts.altitudeM : null,
        address: fields.address ? facts.address : null,
        time: fields.datetime
            ? { instant: facts.createdAt, offsetMin: facts.utcOffsetMin }
            : null,
        direction: fields.direction ? facts.direction : null,
        note: fields.note && facts.note !== '' ? facts.note : null,
        mocked: showsPlace && facts.mocked,
    }
}
export type DisclosedFacts = ReturnType<typeof disclosedFacts>
