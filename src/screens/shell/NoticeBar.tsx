import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { dismissNotice, useNotice } from '../../stores/notices'

const SHOWN_FOR_MS = 6000

/** At the top, where it covers neither the shutter nor the tabs, and no keyboard covers it. */
export function NoticeBar() {
    const { t } = useTranslation()
    const { notice } = useNotice()
    const { top } = useSafeAreaInsets()
    if (!notice) return null
    return (
        <Portal key={notice.text}>
            <Snackbar
                visible
                duration={SHOWN_FOR_MS}
                wrapperStyle={[styles.wrapper, { top: top + 52 }]}
                icon="close"
                iconAccessibilityLabel={t('common.close')}
                onIconPress={dismissNotice}
                onDismiss={dismissNotice}
            >
                {notice.text}
            </Snackbar>
        </Portal>
    )
}

const styles = StyleSheet.create({
    wrapper: { bottom: 'auto' },
})
