import * as v from 'valibot'
import { fieldsOf } from './storage/shapes'
import { createStoredValue } from './storage/storedValue'

export const MOST_CRASHES = 20

const crashLogSchema = v.object({
    /** Random, made at the first crash, and used for nothing else. */
    installId: v.nullable(v.string()),
    /** Newest first. */
    crashes: v.array(
        v.object({
            at: v.pipe(v.string(), v.isoTimestamp()),
            text: v.string(),
        }),
    ),
})

export const storedCrashLog = createStoredValue(
    'crashLog',
    fieldsOf<v.InferOutput<typeof crashLogSchema>>(crashLogSchema.entries, {
        installId: null,
        crashes: [],
    }),
)
