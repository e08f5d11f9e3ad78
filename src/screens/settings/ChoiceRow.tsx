import { useState } from 'react'
import { View } from 'react-native'
import { AppDialog } from '../../components/dialogs/AppDialog'
import { ListRow } from '../../components/ListRow'
import {
    changeSettings,
    useSettings,
    type Settings,
} from '../../stores/settings'

interface ChoiceRowProps<Name extends keyof Settings> {
    readonly setting: Name
    readonly title: string
    readonly icon: string
    readonly options: readonly Settings[Name][]
    readonly labelOf: (option: Settings[Name]) => string
    readonly exampleOf?: (option: Settings[Name]) => string
}

/** A setting with a few values: the row shows the current one, and opens the choice. */
export function ChoiceRow<Name extends keyof Settings>({
    setting,
    title,
    icon,
    options,
    labelOf,
    exampleOf,
}: ChoiceRowProps<Name>) {
    const chosen = useSettings()[setting]
    const [open, setOpen] = useState(false)
    const close = () => {
        setOpen(false)
    }
    return (
        <>
            <ListRow
                icon={icon}
                title={title}
                description={labelOf(chosen)}
                onPress={() => {
                    setOpen(true)
                }}
            />
            {open && (
                <AppDialog title={title} flush onDismiss={close}>
                    <View role="radiogroup" aria-label={title}>
                        {options.map((option) => (
                            <ListRow
                                key={labelOf(option)}
                                role="radio"
                                aria-checked={option === chosen}
                                icon={
                                    option === chosen
                                        ? 'radiobox-marked'
                                        : 'radiobox-blank'
                                }
                                title={labelOf(option)}
                                description={exampleOf?.(option)}
                                onPress={() => {
                                    close()
                                    void changeSettings({ [setting]: option })
                                }}
                            />
                        ))}
                    </View>
                </AppDialog>
            )}
        </>
    )
}
