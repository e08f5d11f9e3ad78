import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { IconAction } from '../../components/IconAction'
import { useAppTheme } from '../../context/themes'
import { useFormats } from '../../stores/formats'
import { showNotice } from '../../stores/notices'
import { useSettings } from '../../stores/settings'
import type { Position } from '../../utils/geo/position'

const GRIDS = ['UTM', 'MGRS'] as const

interface CoordinatePanelProps {
    /** Says whose position it is. */
    readonly title: string
    readonly position: Position | null
}

/** A position in the chosen format, and in the grids that are not the chosen one. */
export function CoordinatePanel({ title, position }: CoordinatePanelProps) {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formats = useFormats()
    const { coordFormat } = useSettings()
    const muted = { color: colors.onSurfaceVariant }

    if (!position) {
        return (
            <View style={styles.panel}>
                <Text variant="titleMedium">{t('common.noFix')}</Text>
                <Text variant="bodyMedium" style={muted}>
                    {t('map.panel.noFixHint')}
                </Text>
            </View>
        )
    }

    const chosen = formats.position(position)
    const grids = GRIDS.filter((grid) => grid !== coordFormat).map((grid) => ({
        grid,
        text: formats.position(position, grid),
    }))
    const copy = async () => {
        const lines = new Set([chosen, ...grids.map(({ text }) => text)])
        const copied = await setStringAsync([...lines].join('\n')).catch(
            () => false,
        )
        showNotice(t(copied ? 'map.panel.copied' : 'map.panel.notCopied'))
    }

    return (
        <View testID="coordinates" style={styles.panel}>
            <Text
                variant="bodySmall"
                maxFontSizeMultiplier={1.3}
                style={muted}
            >{`${title} · ${coordFormat}`}</Text>
            <Text
                selectable
                variant="titleMedium"
                maxFontSizeMultiplier={1.3}
                style={styles.chosen}
            >
                {chosen}
            </Text>
            <View style={styles.row}>
                <View style={styles.grids}>
                    {grids.map(({ grid, text }) => (
                        <View key={grid} style={styles.row}>
                            <Text
                                variant="bodySmall"
                                maxFontSizeMultiplier={1}
                                style={[styles.gridName, muted]}
                            >
                                {grid}
                            </Text>
                            <Text
                                selectable
                                variant="bodyMedium"
                                maxFontSizeMultiplier={1.3}
                                style={styles.grids}
                            >
                                {text}
                            </Text>
                        </View>
                    ))}
                </View>
                <IconAction
                    icon="content-copy"
                    label={t('map.panel.copy')}
                    onPress={() => void copy()}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    panel: {
        minHeight: 104,
        justifyContent: 'center',
        paddingTop: 10,
        paddingBottom: 4,
        paddingLeft: 16,
        paddingRight: 4,
    },
    chosen: { fontSize: 18, lineHeight: 26 },
    row: { flexDirection: 'row', alignItems: 'center' },
    grids: { flex: 1 },
    gridName: { minWidth: 48, paddingRight: 4 },
})
