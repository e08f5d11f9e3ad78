import { useTranslation } from 'react-i18next'
import { Screen } from '../../../components/Screen'
import { MAP_STYLE_URL } from '../../../services/mapStyle'
import { Passage } from './Passage'

const TOPICS = [
    'weather',
    MAP_STYLE_URL ? 'hostedMap' : 'builtInMap',
    'sharing',
    'system',
    'crashes',
] as const

export function PrivacyScreen() {
    const { t } = useTranslation()
    const host = MAP_STYLE_URL && new URL(MAP_STYLE_URL).host
    return (
        <Screen title={t('common.more.privacy')} backTo="/more" scroll>
            <Passage text={t('about.privacy.summary')} />
            {TOPICS.map((topic) => (
                <Passage
                    key={topic}
                    title={t(`about.privacy.${topic}.title`)}
                    text={t(`about.privacy.${topic}.text`, { host })}
                />
            ))}
        </Screen>
    )
}
