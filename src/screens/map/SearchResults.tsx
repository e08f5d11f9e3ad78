import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ListRow } from '../../components/ListRow'
import { Loading } from '../../components/Loading'
import { useAppTheme } from '../../context/themes'
import { inAppLanguage } from '../../services/addresses/wording'
import type { Place } from '../../utils/places/place'
import { MIN_QUERY_LENGTH, type SearchResult } from './usePlaceSearch'

interface SearchResultsProps {
    readonly result: SearchResult
    readonly onChoose: (place: Place) => void
}

export function SearchResults({ result, onChoose }: SearchResultsProps) {
    const { t } = useTranslation()
    if (result === 'loading') return <Loading />
    if (result === 'tooShort')
        return (
            <Message
                text={t('map.search.tooShort', { least: MIN_QUERY_LENGTH })}
            />
        )
    if (result === 'failed') return <Message text={t('map.search.failed')} />
    if (result.length === 0)
        return (
            <Message
                text={t('map.search.nothing')}
                hint={t('map.search.nothingHint')}
            />
        )
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        >
            {result.map((place) => (
                <ListRow
                    key={`${place.lat},${place.lon},${place.name.en}`}
                    icon="map-marker-outline"
                    title={inAppLanguage(place.name)}
                    description={inAppLanguage(place.area)}
                    onPress={() => {
                        onChoose(place)
                    }}
                />
            ))}
        </ScrollView>
    )
}

/** At the top, where the keyboard does not cover it. */
function Message({ text, hint }: Readonly<{ text: string; hint?: string }>) {
    const { colors } = useAppTheme()
    return (
        <View aria-live="polite" style={styles.message}>
            <Text variant="bodyLarge">{text}</Text>
            {hint !== undefined && (
                <Text
                    variant="bodyMedium"
                    style={{ color: colors.onSurfaceVariant }}
                >
                    {hint}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    message: { padding: 16, gap: 4 },
})
