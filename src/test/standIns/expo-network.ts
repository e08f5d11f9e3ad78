import { useEffect, useState } from 'react'
import { listen, system } from '../phone/system'
import { processGuard } from '../phone/world'

const alive = processGuard()

/** Like the real hook, it knows nothing at its first render. */
export function useNetworkState() {
    const [online, setOnline] = useState()
    useEffect(() => {
        void Promise.resolve(system.online).then(setOnline)
        return listen('network', alive, setOnline).remove
    }, [])
    return { isConnected: online, isInternetReachable: online }
}
