import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { BottomNavigation, Icon } from 'react-native-paper'
import { TrackingIndicator } from '../../components/TrackingIndicator'
import { LocationBanner } from './LocationBanner'

/** By route name, in the order of the bar. */
const TABS = {
    index: { label: 'compass', icon: 'compass' },
    map: { label: 'map', icon: 'map' },
    camera: { label: 'camera', icon: 'camera' },
    weather: { label: 'weather', icon: 'cloud' },
    '(more)': { label: 'more', icon: 'dots-horizontal-circle' },
} as const

function TabBar({
    state,
    emitter,
    navigateToTab,
    insets,
}: Readonly<BottomTabBarProps>) {
    const { t } = useTranslation()
    const routes = state.routes.map(({ key, name }) => {
        const { label, icon } = TABS[name as keyof typeof TABS]
        const title = t(`common.tabs.${label}`)
        return { key, icon, title, accessibilityLabel: title }
    })
    return (
        <>
            <TrackingIndicator />
            <LocationBanner />
            <BottomNavigation.Bar
                navigationState={{ routes, index: state.index }}
                safeAreaInsets={insets}
                labelMaxFontSizeMultiplier={1.15}
                renderIcon={({ route, focused, color }) => (
                    <Icon
                        source={focused ? route.icon : `${route.icon}-outline`}
                        size={24}
                        color={color}
                    />
                )}
                onTabPress={({ route: { key } }) => {
                    // The event lets a second tap on More lead back to its list.
                    emitter.emit({
                        type: 'tabPress',
                        target: key,
                        canPreventDefault: true,
                    })
                    if (key !== routes[state.index].key) navigateToTab(key)
                }}
            />
        </>
    )
}

export function TabShell() {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            {Object.keys(TABS).map((name) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    )
}
