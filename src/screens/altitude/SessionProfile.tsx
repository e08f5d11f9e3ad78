import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Loading } from '../../components/Loading'
import { WarningStrip } from '../../components/WarningStrip'
import { readProfile } from '../../services/tracking/pastSessions'
import type { Sample } from '../../utils/altitude/ascentTracker'
import { Hint } from './Hint'
import { ProfileChart } from './ProfileChart'

interface SessionProfileProps {
    readonly sessionId: string
}

/** The whole profile of a stopped session, worked out from its points. */
export function SessionProfile({ sessionId }: SessionProfileProps) {
    const { t } = useTranslation()
    const [profile, setProfile] = useState<Sample[] | 'loading' | 'failed'>(
        'loading',
    )

    useEffect(() => {
        if (profile === 'loading')
            readProfile(sessionId).then(setProfile, () => {
                setProfile('failed')
            })
    }, [sessionId, profile])

    if (profile === 'loading') return <Loading />
    if (profile === 'failed')
        return (
            <WarningStrip
                icon="alert"
                text={t('altitude.chart.unreadable')}
                action={{
                    label: t('common.retry'),
                    onPress: () => {
                        setProfile('loading')
                    },
                }}
            />
        )
    const last = profile.at(-1)
    if (!last) return <Hint>{t('altitude.chart.empty')}</Hint>
    return (
        <ProfileChart
            profile={profile}
            fromS={0}
            toS={last.timeS}
            height={220}
        />
    )
}
