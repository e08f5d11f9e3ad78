import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { Icon } from 'react-native-paper'
import { useAppTheme } from '../context/themes'
import { showNotice } from '../stores/notices'
import { ListRow } from './ListRow'

interface LinkRowProps {
    readonly title: string
    readonly description?: string
    readonly url: string
}

/** A row that opens a web page in the browser. */
export function LinkRow({ title, description, url }: LinkRowProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const open = () => {
        Linking.openURL(url).catch(() => {
            showNotice(t('about.linkFailed', { url }))
        })
    }
    return (
        <ListRow
            role="link"
            title={title}
            description={description}
            trailing={
                <Icon
                    source="open-in-new"
                    size={20}
                    color={colors.onSurfaceVariant}
                />
            }
            onPress={open}
        />
    )
}
