import { useNetworkState } from 'expo-network'

/** True only when the system says so: while it does not know, the network is worth a try. */
export function useOffline(): boolean {
    const { isConnected, isInternetReachable } = useNetworkState()
    return isConnected === false || isInternetReachable === false
}
