import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Divider, Icon } from 'react-native-paper'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'

const TOOLS = [
    { key: 'gallery', icon: 'image-multiple-outline', href: '/gallery' },
    { key: 'altitude', icon: 'image-filter-hdr', href: '/altitude' },
    { key: 'settings', icon: 'tune-variant', href: '/settings' },
] as const

const ABOUT = [
    { key: 'privacy', icon: 'shield-lock-outline', href: '/privacy' },
    { key: 'licences', icon: 'text-box-outline', href: '/licences' },
    { key: 'crashLog', icon: 'bug-outline', href: '/crash-log' },
] as const

export function MoreScreen() {
    const { t } = useTranslation()
    const row = (
        { key, icon, href }: (typeof TOOLS | typeof ABOUT)[number],
        description?: string,
    ) => (
        <ListRow
            key={key}
            icon={icon}
            title={t(`common.more.${key}`)}
            description={description}
            trailing={<Icon source="chevron-right" size={24} />}
            onPress={() => {
                router.navigate(href)
            }}
        />
    )
    return (
        <Screen title={t('common.tabs.more')} scroll>
            {TOOLS.map((tool) => row(tool, t(`common.more.${tool.key}Hint`)))}
            <Divider style={styles.divider} />
            {ABOUT.map((page) => row(page))}
        </Screen>
    )
}

const styles = StyleSheet.create({
    divider: { marginVertical: 8 },
})
