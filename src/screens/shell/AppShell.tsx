import { Stack } from 'expo-router'
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AppThemeProvider } from '../../context/AppThemeProvider'
import { loadFonts } from '../../context/fonts'
import { launch } from '../../services/launch'
import { useSettings } from '../../stores/settings'
import { WelcomeScreen } from '../welcome/WelcomeScreen'
import { NoticeBar } from './NoticeBar'
import { StampStage } from './StampStage'
import { warmUp } from './warmUp'

void preventAutoHideAsync()

export function AppShell() {
    const [ready, setReady] = useState(false)
    const [continued, setContinued] = useState(false)
    const { welcomed } = useSettings()

    useEffect(() => {
        void Promise.allSettled([launch(), loadFonts()]).then(() => {
            setReady(true)
        })
    }, [])
    useEffect(() => {
        if (!ready) return
        hideSplash()
        warmUp()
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
                <StampStage />
            </AppThemeProvider>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1 },
})
