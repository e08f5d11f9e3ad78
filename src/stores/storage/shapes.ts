import * as v from 'valibot'

/** What a stored row should hold, and how to keep the good parts of one that does not. */
export interface Shape<T> {
    readonly empty: T
    readonly salvage: (stored: unknown) => { value: T; intact: boolean }
}

export type Schema<T> = v.GenericSchema<unknown, T>

/** A list, in which a bad record costs only itself. */
export function listOf<T>(schema: Schema<T>): Shape<readonly T[]> {
    return {
        empty: [],
        salvage: (stored) => {
            if (!Array.isArray(stored)) return { value: [], intact: false }
            const value = stored.flatMap((record) => {
                const result = v.safeParse(schema, record)
                return result.success ? [result.output] : []
            })
            return { value, intact: value.length === stored.length }
        },
    }
}

/** An object, in which a bad or missing field takes its default. */
export function fieldsOf<T extends object>(
    schemas: { [Name in keyof T]: Schema<T[Name]> },
    defaults: T,
): Shape<T> {
    return {
        empty: defaults,
        salvage: (stored) => {
            if (typeof stored !== 'object' || stored === null)
                return { value: defaults, intact: false }
            const value = { ...defaults }
            let intact = true
            for (const name of Object.keys(schemas) as (keyof T)[]) {
                if (!(name in stored)) continue
                const result = v.safeParse(schemas[name], (stored as T)[name])
                if (result.success) value[name] = result.output as T[keyof T]
                else intact = false
            }
            return { value, intact }
        },
    }
}
