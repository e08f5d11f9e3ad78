import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Screen } from '../../components/Screen'
import { WarningStrip } from '../../components/WarningStrip'
import { useAppTheme } from '../../context/themes'
import { useLocation } from '../../services/location/location'
import { useCompassStatus } from '../../services/sensors/compassStatus'
import { earthFieldToday } from '../../services/sensors/heading'
import { useSettings } from '../../stores/settings'
import { Dial } from './Dial'
import { NorthChoice } from './NorthChoice'
import { PositionCard } from './PositionCard'

export function CompassScreen() {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const focused = useIsFocused()
    const field = earthFieldToday(useLocation().lastFix)
    const status = useCompassStatus(field, focused)
    const [chosenNorth, chooseNorth] = useChosenNorth()
    const declinationDeg =
        field && chosenNorth === 'TRUE' ? field.declinationDeg : null

    return (
        <Screen title={t('common.tabs.compass')}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                <Dial
                    declinationDeg={declinationDeg}
                    enabled={focused}
                    sensorMissing={status === 'missing'}
                />
                {status === 'missing' && (
                    <View aria-live="polite" style={styles.missing}>
                        <Text variant="titleMedium" style={styles.centred}>
                            {t('compass.missing')}
                        </Text>
                        <Text
                            variant="bodyMedium"
                            style={[
                                styles.centred,
                                { color: colors.onSurfaceVariant },
                            ]}
                        >
                            {t('compass.missingHint')}
                        </Text>
                    </View>
                )}
                <NorthChoice
                    north={field ? chosenNorth : 'MAGNETIC'}
                    field={field}
                    onChoose={chooseNorth}
                />
                <PositionCard />
            </ScrollView>
            {/* Outside the scroll, so that it is always seen and moves nothing when it comes. */}
            {(status === 'unsteady' ||
                status === 'disturbed' ||
                status === 'polar') && (
                <WarningStrip
                    icon={status === 'polar' ? 'alert' : 'infinity'}
                    text={t(`compass.doubt.${status}`)}
                />
            )}
        </Screen>
    )
}

/** The toggle starts from the default in Settings, and follows it when that changes. */
function useChosenNorth() {
    const { northRef } = useSettings()
    const [chosen, setChosen] = useState(northRef)
    const [followed, setFollowed] = useState(northRef)
    if (followed !== northRef) {
        setFollowed(northRef)
        setChosen(northRef)
    }
    return [chosen, setChosen] as const
}

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: 520,
        alignSelf: 'center',
        gap: 16,
        paddingBottom: 16,
    },
    missing: { paddingHorizontal: 16, marginTop: -16 },
    centred: { textAlign: 'center' },
})
