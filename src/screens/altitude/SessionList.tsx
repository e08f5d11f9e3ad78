import { router } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import { Loading } from '../../components/Loading'
import { RecordRow } from '../../components/RecordRow'
import { SectionTitle } from '../../components/SectionTitle'
import { WarningStrip } from '../../components/WarningStrip'
import { sessions, useSessions } from '../../stores/altitude'
import { useFormats } from '../../stores/formats'
import {
    type AltitudeSession,
    durationS,
    stopwatchText,
} from '../../utils/altitude/session'
import { Hint } from './Hint'
import { SessionDialog, type SessionQuestion } from './SessionDialog'

interface SessionListProps {
    /** Scrolls along above the list. */
    readonly children: ReactNode
}

export function SessionList({ children }: SessionListProps) {
    const { t } = useTranslation()
    const { date, length } = useFormats()
    const { records, status } = useSessions()
    const [question, setQuestion] = useState<SessionQuestion | null>(null)
    const past = records.filter(({ state }) => state === 'STOPPED')
    const newest = records.at(0)?.stoppedBy

    useEffect(() => {
        void sessions.loadMore()
    }, [])

    const renderItem = ({ item: session }: { item: AltitudeSession }) => (
        <RecordRow
            title={session.name}
            description={t('altitude.past.summary', {
                date: date(session.startedAt),
                duration: stopwatchText(durationS(session)),
                ascent: length(session.ascentM),
            })}
            editLabel={t('common.rename')}
            onPress={() => {
                router.navigate(`/altitude-session/${session.id}`)
            }}
            onEdit={() => {
                setQuestion({ kind: 'rename', session })
            }}
            onDelete={() => {
                setQuestion({ kind: 'delete', session })
            }}
        />
    )

    return (
        <>
            <FlatList
                tabIndex={0}
                data={past}
                renderItem={renderItem}
                onEndReached={() => {
                    if (status === 'partial') void sessions.loadMore()
                }}
                ListHeaderComponent={
                    <>
                        {children}
                        <SectionTitle>{t('altitude.past.title')}</SectionTitle>
                        {status === 'failed' && (
                            <WarningStrip
                                icon="alert"
                                text={t('common.storage.notRead')}
                                action={{
                                    label: t('common.retry'),
                                    onPress: () => void sessions.loadAll(),
                                }}
                            />
                        )}
                        {(newest === 'limit' || newest === 'kill') && (
                            <WarningStrip
                                icon="information"
                                text={t(`altitude.stoppedBy.${newest}`)}
                            />
                        )}
                        {status === 'loading' && <Loading />}
                        {status === 'complete' && past.length === 0 && (
                            <Hint>{t('altitude.past.empty')}</Hint>
                        )}
                    </>
                }
            />
            {question && (
                <SessionDialog
                    {...question}
                    onClose={() => {
                        setQuestion(null)
                    }}
                />
            )}
        </>
    )
}
