import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '../context/themes'
import { ListRow } from './ListRow'

interface SwitchRowProps {
    readonly title: string
    readonly description?: string
    readonly icon?: string
    readonly value: boolean
    readonly onChange: (value: boolean) => void
}

/** The whole row is the switch, so the knob is only drawn: a real one would be a control within a control. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
    const { colors } = useAppTheme()
    const track = value
        ? {
              backgroundColor: colors.primary,
              borderColor: colors.primary,
              alignItems: 'flex-end' as const,
          }
        : { borderColor: colors.outline }
    return (
        <ListRow
            {...row}
            role="switch"
            aria-checked={value}
            onPress={() => {
                onChange(!value)
            }}
            trailing={
                <View style={[styles.track, track]}>
                    <View
                        style={[
                            styles.knob,
                            {
                                backgroundColor: value
                                    ? colors.onPrimary
                                    : colors.outline,
                            },
                        ]}
                    />
                </View>
            }
        />
    )
}

const styles = StyleSheet.create({
    track: { width: 52, padding: 3, borderWidth: 2, borderRadius: 16 },
    knob: { width: 22, height: 22, borderRadius: 11 },
})
