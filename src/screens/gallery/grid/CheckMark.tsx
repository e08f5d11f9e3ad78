import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { useAppTheme } from '../../../context/themes'

interface CheckMarkProps {
    readonly checked: boolean | 'mixed'
}

/** Only to be looked at. It brings its own ground, so that it shows on any photo. */
export function CheckMark({ checked }: CheckMarkProps) {
    const { colors } = useAppTheme()
    const fill = checked
        ? { backgroundColor: colors.primary, borderColor: colors.onPrimary }
        : { backgroundColor: colors.surface, borderColor: colors.outline }
    return (
        <View style={[styles.disc, fill]}>
            {checked && (
                <Icon
                    source={checked === 'mixed' ? 'minus' : 'check-bold'}
                    size={16}
                    color={colors.onPrimary}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    disc: {
        width: 26,
        height: 26,
        borderRadius: 13,
        borderWidth: 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
