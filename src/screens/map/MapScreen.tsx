import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { Screen } from '../../components/Screen'
import { SearchField } from '../../components/SearchField'
import { useAppTheme } from '../../context/themes'
import type { Place } from '../../utils/places/place'
import { centreMapOn } from './focus'
import { MapArea } from './MapArea'
import { SearchResults } from './SearchResults'
import { usePlaceSearch } from './usePlaceSearch'

export function MapScreen() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const [query, setQuery] = useState('')
    const result = usePlaceSearch(query)
    const searching = query !== ''

    const choose = (place: Place) => {
        Keyboard.dismiss()
        setQuery('')
        centreMapOn(place)
    }
    const chooseFirst = () => {
        if (typeof result === 'object' && result.length > 0) choose(result[0])
    }

    return (
        <Screen
            title={t('common.tabs.map')}
            actions={
                <IconAction
                    icon="bookmark-multiple-outline"
                    label={t('map.places.title')}
                    onPress={() => {
                        router.navigate('/places')
                    }}
                />
            }
        >
            <SearchField
                label={t('map.search.label')}
                clearLabel={t('map.search.clear')}
                value={query}
                onChange={setQuery}
                onSubmit={chooseFirst}
            />
            <View style={styles.fill}>
                <View aria-hidden={searching} style={styles.fill}>
                    <MapArea />
                </View>
                {searching && (
                    <View
                        style={[
                            StyleSheet.absoluteFill,
                            { backgroundColor: colors.background },
                        ]}
                    >
                        <SearchResults result={result} onChoose={choose} />
                    </View>
                )}
            </View>
        </Screen>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
