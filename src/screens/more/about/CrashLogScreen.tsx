import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { DeleteDialog } from '../../../components/dialogs/DeleteDialog'
import { EmptyState } from '../../../components/EmptyState'
import { IconAction } from '../../../components/IconAction'
import { Screen } from '../../../components/Screen'
import {
    clearCrashLog,
    shareCrashLog,
} from '../../../services/crashes/crashLog'
import { MOST_CRASHES, storedCrashLog } from '../../../stores/crashLog'
import { useFormats } from '../../../stores/formats'
import { Passage } from './Passage'

export function CrashLogScreen() {
    const { t } = useTranslation()
    const formats = useFormats()
    const { installId, crashes } = useStore(storedCrashLog.store).value
    const [confirming, setConfirming] = useState(false)
    const frame = { title: t('common.more.crashLog'), backTo: '/more' }
    useEffect(() => void storedCrashLog.load(), [])

    if (crashes.length === 0) {
        return (
            <Screen {...frame}>
                <EmptyState
                    icon="check-circle-outline"
                    title={t('about.crashLog.none')}
                    hint={t('about.crashLog.noneHint')}
                />
            </Screen>
        )
    }
    return (
        <Screen
            {...frame}
            scroll
            actions={
                <>
                    <IconAction
                        icon="share-variant"
                        label={t('common.share')}
                        onPress={() => void shareCrashLog()}
                    />
                    <IconAction
                        icon="delete-outline"
                        label={t('common.delete')}
                        onPress={() => {
                            setConfirming(true)
                        }}
                    />
                </>
            }
        >
            <Passage
                text={`${t('about.crashLog.explanation', { limit: MOST_CRASHES })}\n\n${t('about.crashLog.installId', { id: installId })}`}
            />
            {crashes.map(({ at, text }, index) => (
                <Passage
                    key={index}
                    title={formats.dateTime(at)}
                    text={text}
                    small
                />
            ))}
            {confirming && (
                <DeleteDialog
                    title={t('about.crashLog.deleteTitle')}
                    message={t('about.crashLog.deleteMessage')}
                    onDelete={clearCrashLog}
                    onClose={() => {
                        setConfirming(false)
                    }}
                />
            )}
        </Screen>
    )
}
