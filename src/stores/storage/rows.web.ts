// AsyncStorage's browser build is localStorage, which ends at 5 million characters.
import { get, keys, set } from 'idb-keyval'

export const readRow = async (key: string) => (await get<string>(key)) ?? null
export const writeRow = (key: string, text: string) => set(key, text)
export const listRows = () => keys<string>()
