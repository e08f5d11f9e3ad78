import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import { loadAsync } from 'expo-font'
import { fontSource } from './fontSource'

/** IBM Plex Sans has tabular digits by default, so changing figures stand still. */
export const FONTS = { regular: 'PlexRegular', strong: 'PlexSemiBold' } as const

export async function loadFonts(): Promise<void> {
    const [regular, strong] = await Promise.all(
        [IBMPlexSans_400Regular, IBMPlexSans_600SemiBold].map(fontSource),
    )
    await loadAsync({ [FONTS.regular]: regular, [FONTS.strong]: strong })
}
