import type { FontSource } from 'expo-font'

export const fontSource = (asset: number): Promise<FontSource> =>
    Promise.resolve(asset)
