import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'

/** IBM Plex Sans has tabular digits by default, so changing figures stand still. */
export const FONTS = { regular: 'PlexRegular', strong: 'PlexSemiBold' } as const

export const FONT_FILES = {
    [FONTS.regular]: IBMPlexSans_400Regular,
    [FONTS.strong]: IBMPlexSans_600SemiBold,
}
