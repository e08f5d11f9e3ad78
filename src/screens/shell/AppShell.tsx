import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AppThemeProvider } from '../../context/AppThemeProvider'
import { FONT_FILES } from '../../context/fonts'
import { launch } from '../../services/launch'
import { useSettings } from '../../stores/settings'
import { WelcomeScreen } from '../welcome/WelcomeScreen'
import { NoticeBar } from './NoticeBar'

void preventAutoHideAsync()

export function AppShell() {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES)
    const [launched, setLaunched] = useState(false)
    const [continued, setContinued] = useState(false)
    const { welcomed } = useSettings()
    const ready = launched && (fontsLoaded || fontError !== null)

    useEffect(() => {
        void launch().then(() => {
            setLaunched(true)
        })
    }, [])
    useEffect(() => {
        if (ready) hideSplash()
    }, [ready])

    if (!ready) return null
    return (
        <GestureHandlerRootView style={styles.root}>
            <AppThemeProvider>
                {welcomed || continued ? (
                    <Stack screenOptions={{ headerShown: false }} />
                ) : (
                    <WelcomeScreen
                        onDone={() => {
                            setContinued(true)
                        }}
                    />
                )}
                <NoticeBar />
            </AppThemeProvider>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1 },
})
