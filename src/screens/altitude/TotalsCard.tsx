import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type Figure, FigureCard } from '../../components/FigureCard'
import { useFormats } from '../../stores/formats'
import type { Totals } from '../../utils/altitude/ascentTracker'

export const NO_FIGURE = '–'

interface TotalsCardProps {
    readonly totals: Totals
    readonly more?: readonly Figure[]
    readonly children?: ReactNode
}

export function TotalsCard({ totals, more = [], children }: TotalsCardProps) {
    const { t } = useTranslation()
    const { length } = useFormats()
    const figures = (['ascent', 'descent', 'min', 'max'] as const).map(
        (key) => {
            const metres = totals[`${key}M`]
            return {
                label: t(`altitude.${key}`),
                value: metres === null ? NO_FIGURE : length(metres),
            }
        },
    )
    return <FigureCard figures={[...figures, ...more]}>{children}</FigureCard>
}
