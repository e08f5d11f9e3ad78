import {
    MD3DarkTheme,
    MD3LightTheme,
    useTheme,
    type MD3Theme,
} from 'react-native-paper'
import { FONTS } from './fonts'
import type { Palette } from './palettes'

// A weight is a font file of its own; asking for it by number too would make Android fall back.
const fonts = Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
        variant,
        {
            ...font,
            fontFamily: /^(body|default)/.test(variant)
                ? FONTS.regular
                : FONTS.strong,
            fontWeight: '400',
            letterSpacing: 0,
        },
    ]),
) as MD3Theme['fonts']

export function buildTheme(palette: Palette) {
    const base = palette.dark ? MD3DarkTheme : MD3LightTheme
    const { ground, raised, ink, primary, onPrimary, tint, onTint } = palette
    return {
        ...base,
        fonts,
        roundness: 3,
        colors: {
            ...base.colors,
            background: ground,
            onBackground: ink,
            surface: ground,
            onSurface: ink,
            surfaceVariant: raised,
            onSurfaceVariant: palette.mutedInk,
            outline: palette.outline,
            outlineVariant: palette.hairline,
            primary,
            onPrimary,
            primaryContainer: tint,
            onPrimaryContainer: onTint,
            secondary: primary,
            onSecondary: onPrimary,
            secondaryContainer: tint,
            onSecondaryContainer: onTint,
            tertiary: palette.signal,
            onTertiary: ground,
            error: palette.error,
            onError: ground,
            inverseSurface: ink,
            inverseOnSurface: ground,
            inversePrimary: tint,
            backdrop: 'rgba(0, 0, 0, 0.55)',
            elevation: {
                level0: 'transparent',
                level1: raised,
                level2: raised,
                level3: raised,
                level4: raised,
                level5: raised,
            },
            warning: palette.warning,
            warningContainer: palette.warningGround,
            water: palette.water,
            land: palette.land,
        },
    }
}

export type AppTheme = ReturnType<typeof buildTheme>

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}
