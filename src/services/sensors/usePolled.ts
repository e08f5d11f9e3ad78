import { useEffect, useEffectEvent, useState } from 'react'

/**
 * A fast sensor at a pace fit for a screen: what `read` gave at the last interval. Null
 * until the first, and while not enabled. An unchanged value causes no render.
 */
export function usePolled<Value>(
    read: (runningMs: number) => Value,
    intervalMs: number,
    enabled: boolean,
): Value | null {
    const [value, setValue] = useState<Value | null>(null)
    const poll = useEffectEvent((runningMs: number) => {
        const next = read(runningMs)
        if (JSON.stringify(next) !== JSON.stringify(value)) setValue(next)
    })

    useEffect(() => {
        if (!enabled) return
        let runningMs = 0
        const timer = setInterval(() => {
            runningMs += intervalMs
            poll(runningMs)
        }, intervalMs)
        return () => {
            clearInterval(timer)
            setValue(null)
        }
    }, [enabled, intervalMs])

    return value
}
