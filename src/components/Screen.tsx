import { router, type Href } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppTheme } from '../context/themes'
import { IconAction } from './IconAction'

interface ScreenProps {
    readonly title: string
    /** Adds a back arrow, which leads here when the screen was opened by a link. */
    readonly backTo?: Href
    /** Stands in place of the back arrow. */
    readonly leading?: ReactNode
    /** `IconAction`s at the end of the header. */
    readonly actions?: ReactNode
    /** Leave it off where the content is a list or fills the screen. */
    readonly scroll?: boolean
    readonly children: ReactNode
}

/** The frame of a screen: a header clear of the status bar, and its content. */
export function Screen({
    title,
    backTo,
    leading,
    actions,
    scroll,
    children,
}: ScreenProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()

    const goBack = (fallback: Href) => {
        if (router.canGoBack()) router.back()
        else router.replace(fallback)
    }

    return (
        <View
            style={[
                styles.fill,
                { backgroundColor: colors.background, paddingTop: insets.top },
            ]}
        >
            <View style={styles.header}>
                {leading ??
                    (backTo && (
                        <IconAction
                            icon="arrow-left"
                            label={t('common.back')}
                            onPress={() => {
                                goBack(backTo)
                            }}
                        />
                    ))}
                <Text
                    role="heading"
                    variant="titleLarge"
                    maxFontSizeMultiplier={1.3}
                    numberOfLines={2}
                    style={[
                        styles.title,
                        !backTo && !leading && styles.titleAlone,
                    ]}
                >
                    {title}
                </Text>
                {actions}
            </View>
            {scroll ? (
                <ScrollView
                    tabIndex={0}
                    contentContainerStyle={styles.content}
                    keyboardShouldPersistTaps="handled"
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.fill}>{children}</View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 4,
    },
    title: { flex: 1, margin: 4 },
    titleAlone: { marginLeft: 12 },
    content: { flexGrow: 1, paddingBottom: 24 },
})
