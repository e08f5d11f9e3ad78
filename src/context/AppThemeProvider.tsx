import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons'
import { DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ComponentProps, type ReactNode } from 'react'
import { PaperProvider } from 'react-native-paper'
import { useSettings } from '../stores/settings'
import { PALETTES } from './palettes'
import { buildTheme } from './themes'

type IconName = ComponentProps<typeof MaterialDesignIcons>['name']

/** An icon only decorates: the control around it carries the name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, color, size }) => (
        <MaterialDesignIcons
            aria-hidden
            name={name as IconName}
            color={color}
            size={size}
        />
    ),
}

interface AppThemeProviderProps {
    readonly children: ReactNode
}

export function AppThemeProvider({ children }: AppThemeProviderProps) {
    const theme = buildTheme(PALETTES[useSettings().theme])
    const { colors } = theme
    const navigationTheme = {
        ...DefaultTheme,
        dark: theme.dark,
        colors: {
            ...DefaultTheme.colors,
            background: colors.background,
            card: colors.surface,
            text: colors.onSurface,
        },
    }

    useEffect(() => {
        void setBackgroundColorAsync(colors.background)
    }, [colors.background])

    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </PaperProvider>
    )
}
