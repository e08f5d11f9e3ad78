import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from 'react-native-paper'

/** Paper's button, with a target of 48 dp. */
export function ActionButton({ contentStyle, ...rest }: Readonly<ButtonProps>) {
    return (
        <Button
            maxFontSizeMultiplier={1.5}
            contentStyle={[styles.target, contentStyle]}
            {...rest}
        />
    )
}

const styles = StyleSheet.create({
    target: { minHeight: 48 },
})
