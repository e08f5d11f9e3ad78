import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    cleanText,
    textProblem,
    type TextRule,
} from '../../utils/text/typedText'
import { AppDialog } from './AppDialog'
import { TextField } from './TextField'

interface FormField {
    readonly label: string
    readonly rule: TextRule
    readonly initial: string
}

interface FormDialogProps {
    readonly title: string
    readonly fields: readonly FormField[]
    /** Gets the cleaned texts in the fields' order. On false the dialog stays, with what was typed. */
    readonly onSave: (texts: string[]) => Promise<boolean>
    readonly onClose: () => void
    /** Shown above the fields. */
    readonly children?: ReactNode
}

/** A dialog of text fields. It checks them, and asks before it drops what was typed. */
export function FormDialog({
    title,
    fields,
    onSave,
    onClose,
    children,
}: FormDialogProps) {
    const { t } = useTranslation()
    const [typed, setTyped] = useState(fields.map(({ initial }) => initial))
    const [submitted, setSubmitted] = useState(false)
    const [askingToDiscard, setAskingToDiscard] = useState(false)
    const saving = useRef(false)

    const save = async () => {
        setSubmitted(true)
        const texts = fields.map(({ rule }, i) => cleanText(typed[i], rule))
        if (
            saving.current ||
            fields.some(({ rule }, i) => textProblem(texts[i], rule))
        )
            return
        saving.current = true
        if (await onSave(texts)) onClose()
        else saving.current = false
    }
    const dismiss = () => {
        if (fields.some(({ initial }, i) => typed[i] !== initial))
            setAskingToDiscard(true)
        else onClose()
    }

    if (askingToDiscard) {
        return (
            <AppDialog
                title={t('common.form.discardTitle')}
                dismissLabel={t('common.form.keepEditing')}
                onDismiss={() => {
                    setAskingToDiscard(false)
                }}
                action={{
                    label: t('common.form.discard'),
                    destructive: true,
                    onPress: onClose,
                }}
            />
        )
    }
    return (
        <AppDialog
            title={title}
            onDismiss={dismiss}
            action={{ label: t('common.save'), onPress: () => void save() }}
        >
            {children}
            {fields.map(({ label, rule }, i) => (
                <TextField
                    key={label}
                    label={label}
                    rule={rule}
                    value={typed[i]}
                    autoFocus={i === 0}
                    submitted={submitted}
                    onChange={(text) => {
                        setTyped((all) =>
                            all.map((old, k) => (k === i ? text : old)),
                        )
                    }}
                    onSubmit={() => void save()}
                />
            ))}
        </AppDialog>
    )
}
