import { useEffect, useState } from 'react'

/** Whether the device has a sensor; null until it has answered. */
export function useSensorPresence(
    hasSensor: () => Promise<boolean>,
): boolean | null {
    const [present, setPresent] = useState<boolean | null>(null)
    useEffect(() => {
        void hasSensor().then(setPresent)
    }, [hasSensor])
    return present
}
