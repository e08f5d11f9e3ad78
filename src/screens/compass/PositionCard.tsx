import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../../context/themes'
import { useFormats } from '../../stores/formats'
import { givesFixes, useLocationState } from '../../stores/location'
import { isPoorAccuracy } from '../../utils/geo/fix'

/** Where the phone is, or where and when it last knew. */
export function PositionCard() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formats = useFormats()
    const { access, fix, lastFix } = useLocationState()
    const muted = { color: colors.onSurfaceVariant }
    const poor = lastFix !== null && isPoorAccuracy(lastFix.accuracyM)

    return (
        <View
            accessible
            style={[styles.card, { backgroundColor: colors.surfaceVariant }]}
        >
            <View style={styles.labels}>
                <Text variant="bodyMedium" style={muted}>
                    {lastFix && !fix
                        ? t('compass.lastPosition', {
                              time: formats.dateTime(lastFix.timestamp),
                          })
                        : t('compass.position')}
                </Text>
                {lastFix && (
                    <View
                        style={[
                            styles.accuracy,
                            poor && [
                                styles.amber,
                                { backgroundColor: colors.warningContainer },
                            ],
                        ]}
                    >
                        {poor && (
                            <Icon
                                source="alert"
                                size={16}
                                color={colors.warning}
                            />
                        )}
                        <Text
                            variant="bodyMedium"
                            style={poor ? { color: colors.warning } : muted}
                        >
                            {t(
                                poor
                                    ? 'compass.poorAccuracy'
                                    : 'compass.accuracy',
                                {
                                    accuracy: formats.accuracy(
                                        lastFix.accuracyM,
                                    ),
                                },
                            )}
                        </Text>
                    </View>
                )}
            </View>
            <Text selectable variant="titleLarge" style={styles.position}>
                {lastFix ? formats.position(lastFix) : t('common.noFix')}
            </Text>
            {!lastFix && givesFixes(access) && (
                <Text variant="bodyMedium" style={muted}>
                    {t('compass.searching')}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: 16, padding: 16, gap: 4, borderRadius: 12 },
    labels: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    accuracy: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    amber: { paddingHorizontal: 8, borderRadius: 6 },
    position: { fontSize: 20 },
})
