import type { FontSource } from 'expo-font'

/** Kept in memory, since html2canvas asks for each font again at every photo, offline too. */
export async function fontSource(url: string): Promise<FontSource> {
    return URL.createObjectURL(await (await fetch(url)).blob())
}
