import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Divider, Icon } from 'react-native-paper'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'

const TOOLS = [
    { key: 'settings', icon: 'tune-variant', href: '/settings' },
] as const

export function MoreScreen() {
    const { t } = useTranslation()
    return (
        <Screen title={t('common.tabs.more')} scroll>
            {TOOLS.map(({ key, icon, href }) => (
                <ListRow
                    key={key}
                    icon={icon}
                    title={t(`common.more.${key}`)}
                    description={t(`common.more.${key}Hint`)}
                    trailing={<Icon source="chevron-right" size={24} />}
                    onPress={() => {
                        router.navigate(href)
                    }}
                />
            ))}
            <Divider />
        </Screen>
    )
}
