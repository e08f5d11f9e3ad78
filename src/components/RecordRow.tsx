import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
    SwipeDirection,
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from 'react-native-paper'
import { useAppTheme } from '../context/themes'
import { AppDialog } from './dialogs/AppDialog'
import { IconAction } from './IconAction'
import { ListRow } from './ListRow'

interface RecordRowProps {
    readonly title: string
    readonly description: string
    /** "Rename" or "Edit". */
    readonly editLabel: string
    readonly onPress: () => void
    readonly onEdit: () => void
    readonly onDelete: () => void
}

/** A stored record in a list: swipe right to edit and left to delete, or use its menu. */
export function RecordRow({
    title,
    description,
    editLabel,
    onPress,
    onEdit,
    onDelete,
}: RecordRowProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const swipeable = useRef<SwipeableMethods>(null)
    // In a browser, the mouse button that ends a swipe also clicks the row.
    const swiping = useRef(false)
    const [menuOpen, setMenuOpen] = useState(false)

    const fromMenu = (action: () => void) => () => {
        setMenuOpen(false)
        action()
    }
    const underlay = (icon: string, color: string) => (
        <View style={styles.underlay}>
            <Icon source={icon} size={24} color={color} />
        </View>
    )

    return (
        <Swipeable
            ref={swipeable}
            containerStyle={{ backgroundColor: colors.surfaceVariant }}
            renderLeftActions={() => underlay('pencil', colors.primary)}
            renderRightActions={() => underlay('delete', colors.error)}
            onSwipeableOpenStartDrag={() => {
                swiping.current = true
            }}
            onSwipeableClose={() => {
                swiping.current = false
            }}
            onSwipeableOpen={(direction) => {
                swipeable.current?.close()
                if (direction === SwipeDirection.RIGHT) onEdit()
                else onDelete()
            }}
        >
            <View style={[styles.row, { backgroundColor: colors.background }]}>
                <View style={styles.main}>
                    <ListRow
                        title={title}
                        description={description}
                        onPress={() => {
                            if (!swiping.current) onPress()
                        }}
                    />
                </View>
                <IconAction
                    icon="dots-vertical"
                    label={t('common.actionsFor', { name: title })}
                    onPress={() => {
                        setMenuOpen(true)
                    }}
                />
            </View>
            {menuOpen && (
                <AppDialog
                    title={title}
                    flush
                    onDismiss={() => {
                        setMenuOpen(false)
                    }}
                >
                    <ListRow
                        icon="pencil"
                        title={editLabel}
                        onPress={fromMenu(onEdit)}
                    />
                    <ListRow
                        icon="delete"
                        title={t('common.delete')}
                        onPress={fromMenu(onDelete)}
                    />
                </AppDialog>
            )}
        </Swipeable>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
    main: { flex: 1 },
    underlay: { width: 88, alignItems: 'center', justifyContent: 'center' },
})
