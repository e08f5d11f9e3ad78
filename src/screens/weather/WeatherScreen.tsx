import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { EmptyState } from '../../components/EmptyState'
import { IconAction } from '../../components/IconAction'
import { LinkRow } from '../../components/LinkRow'
import { Loading } from '../../components/Loading'
import { Screen } from '../../components/Screen'
import { WarningStrip } from '../../components/WarningStrip'
import { useAppTheme } from '../../context/themes'
import { AirFigures } from './AirFigures'
import { CurrentConditions } from './CurrentConditions'
import { useWeather } from './useWeather'
import { WeatherFigures } from './WeatherFigures'

export function WeatherScreen() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const focused = useIsFocused()
    const { loaded, loading, snapshot, nowMs, problem, stale, awayM, refresh } =
        useWeather(focused)
    const [pulled, setPulled] = useState(false)

    const onPull = () => {
        setPulled(true)
        void refresh().then(() => {
            setPulled(false)
        })
    }
    const shownProblem = loaded && !loading ? problem : null

    return (
        <Screen
            title={t('common.tabs.weather')}
            actions={
                <IconAction
                    icon="refresh"
                    label={t('weather.refresh')}
                    loading={loading}
                    onPress={() => void refresh()}
                />
            }
        >
            {stale && shownProblem && (
                <WarningStrip
                    icon="cloud-off-outline"
                    text={t(`weather.problems.${shownProblem}`)}
                    style={styles.problem}
                />
            )}
            <ScrollView
                tabIndex={0}
                testID="weather"
                contentContainerStyle={styles.content}
                refreshControl={
                    <RefreshControl
                        refreshing={pulled}
                        onRefresh={onPull}
                        colors={[colors.primary]}
                        tintColor={colors.primary}
                        progressBackgroundColor={colors.surfaceVariant}
                    />
                }
            >
                {snapshot ? (
                    <>
                        <CurrentConditions
                            snapshot={snapshot}
                            nowMs={nowMs}
                            stale={stale}
                            awayM={awayM}
                        />
                        <WeatherFigures snapshot={snapshot} />
                    </>
                ) : (
                    <View style={styles.nothing}>
                        {shownProblem ? (
                            <EmptyState
                                icon="cloud-off-outline"
                                title={t('weather.none')}
                                hint={t(`weather.problems.${shownProblem}`)}
                            />
                        ) : (
                            <Loading />
                        )}
                    </View>
                )}
                <AirFigures snapshot={snapshot} focused={focused} />
                <LinkRow
                    title={t('weather.credit')}
                    url="https://open-meteo.com/"
                />
            </ScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 520,
        alignSelf: 'center',
        gap: 12,
    },
    problem: { marginBottom: 12 },
    nothing: { flexGrow: 1 },
})
