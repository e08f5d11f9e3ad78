import * as v from 'valibot'
import type { TextRule } from '../text/typedText'
import { factsSchema } from './facts'
import { STAMP_CORNERS } from './fields'

export const CAPTION_RULE: TextRule = { maxLength: 200, multiline: true }
export const NOTE_RULE: TextRule = { maxLength: 60 }

const stampedFacts = {
    id: v.pipe(v.string(), v.uuid()),
    ...factsSchema.entries,
    stampText: v.array(v.string()),
}

/** A press of the shutter, with all that is needed to stamp it after a restart. */
export const shotSchema = v.object({
    ...stampedFacts,
    stampPosition: v.picklist(STAMP_CORNERS),
    saveToLibrary: v.boolean(),
})
export type Shot = v.InferOutput<typeof shotSchema>

export const photoSchema = v.object({
    ...stampedFacts,
    /** Relative to the app's folder, which can move. */
    fileUri: v.string(),
    width: v.number(),
    height: v.number(),
    sizeBytes: v.number(),
    /** Of the file as it was saved. */
    sha256: v.string(),
    caption: v.string(),
    libraryAssetId: v.nullable(v.string()),
})
export type StampedPhoto = v.InferOutput<typeof photoSchema>
