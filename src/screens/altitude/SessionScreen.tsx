import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { IconAction } from '../../components/IconAction'
import { Loading } from '../../components/Loading'
import { Screen } from '../../components/Screen'
import { SectionTitle } from '../../components/SectionTitle'
import { shareSession } from '../../services/tracking/pastSessions'
import { sessions, useSessions } from '../../stores/altitude'
import { useFormats } from '../../stores/formats'
import { durationS, stopwatchText } from '../../utils/altitude/session'
import { Hint } from './Hint'
import { SessionDialog, type SessionQuestion } from './SessionDialog'
import { SessionProfile } from './SessionProfile'
import { TotalsCard } from './TotalsCard'

const backToList = () => {
    router.dismissTo('/altitude')
}

export function SessionScreen() {
    const { t } = useTranslation()
    const { date, time } = useFormats()
    const { id } = useLocalSearchParams<{ id: string }>()
    const { records, status } = useSessions()
    const [asked, setAsked] = useState<SessionQuestion['kind'] | null>(null)
    const session = records.find(
        (record) => record.id === id && record.state === 'STOPPED',
    )

    // A link can lead to a session that the list has not loaded yet.
    useEffect(() => {
        void sessions.find(id)
    }, [id])

    if (!session)
        return (
            <Screen title={t('common.more.altitude')} backTo="/altitude">
                {status === 'loading' || status === 'partial' ? (
                    <Loading />
                ) : (
                    <EmptyState
                        icon="image-filter-hdr"
                        title={t(
                            status === 'failed'
                                ? 'common.storage.notRead'
                                : 'altitude.past.missing',
                        )}
                        action={{
                            label: t('altitude.past.title'),
                            onPress: backToList,
                        }}
                    />
                )}
            </Screen>
        )

    const { name, startedAt, stoppedBy } = session
    const actions = (
        <>
            <IconAction
                icon="pencil"
                label={t('common.rename')}
                onPress={() => {
                    setAsked('rename')
                }}
            />
            <IconAction
                icon="delete"
                label={t('common.delete')}
                onPress={() => {
                    setAsked('delete')
                }}
            />
        </>
    )
    return (
        <Screen
            title={t('altitude.past.one')}
            backTo="/altitude"
            actions={actions}
            scroll
        >
            <Text role="heading" variant="headlineSmall" style={styles.name}>
                {name}
            </Text>
            <TotalsCard
                totals={session}
                more={[
                    {
                        label: t('altitude.duration'),
                        value: stopwatchText(durationS(session)),
                    },
                    {
                        label: t('altitude.past.started'),
                        value: time(startedAt),
                        note: date(startedAt),
                    },
                ]}
            />
            {(stoppedBy === 'limit' || stoppedBy === 'kill') && (
                <Hint>{t(`altitude.stoppedBy.${stoppedBy}`)}</Hint>
            )}
            <SectionTitle>{t('altitude.chart.whole')}</SectionTitle>
            <SessionProfile key={id} sessionId={id} />
            <ActionButton
                mode="contained-tonal"
                icon="share-variant"
                style={styles.share}
                onPress={() => void shareSession(session)}
            >
                {t('altitude.past.shareCsv')}
            </ActionButton>
            {asked && (
                <SessionDialog
                    kind={asked}
                    session={session}
                    onClose={() => {
                        setAsked(null)
                    }}
                    onDeleted={backToList}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    name: { paddingHorizontal: 16, paddingBottom: 12 },
    share: { marginHorizontal: 16, marginTop: 20 },
})
