import { StyleSheet } from 'react-native'
import { IconButton, type IconButtonProps } from 'react-native-paper'

interface IconActionProps extends Readonly<
    Omit<IconButtonProps, 'accessibilityLabel'>
> {
    readonly label: string
}

/** Paper's icon button, with a name and a target of 48 dp. */
export function IconAction({ label, style, ...rest }: IconActionProps) {
    return (
        <IconButton
            accessibilityLabel={label}
            style={[styles.target, style]}
            {...rest}
        />
    )
}

const styles = StyleSheet.create({
    target: { width: 48, height: 48, borderRadius: 24, margin: 0 },
})
