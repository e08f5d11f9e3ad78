import { UTCDateMini } from '@date-fns/utc/date/mini'
import { lightFormat } from 'date-fns/lightFormat'

export const DATE_FORMATS = ['YYYY-MM-DD', 'DD/MM/YYYY', 'MM/DD/YYYY'] as const
export const TIME_FORMATS = ['H24', 'H12'] as const
export type DateFormat = (typeof DATE_FORMATS)[number]
export type TimeFormat = (typeof TIME_FORMATS)[number]

/** Milliseconds since 1970, or an ISO string. */
export type Instant = number | string

const DATE_PATTERNS = {
    'YYYY-MM-DD': 'yyyy-MM-dd',
    'DD/MM/YYYY': 'dd/MM/yyyy',
    'MM/DD/YYYY': 'MM/dd/yyyy',
}
const MINUTE_PATTERNS = { H24: 'HH:mm', H12: 'h:mm a' }
const SECOND_PATTERNS = { H24: 'HH:mm:ss', H12: 'h:mm:ss a' }

/** How many minutes the phone's time zone is ahead of UTC at that instant. */
export function localOffsetMin(instant: Instant): number {
    return 0 - new Date(instant).getTimezoneOffset()
}

/** What a clock at the given UTC offset showed, in a date-fns pattern. */
export function wallClock(
    instant: Instant,
    pattern: string,
    offsetMin = localOffsetMin(instant),
): string {
    const shifted = new Date(instant).getTime() + offsetMin * 60_000
    return lightFormat(new UTCDateMini(shifted), pattern)
}

/** "+05:45", "-04:00". */
export function formatOffset(offsetMin: number): string {
    const sign = offsetMin < 0 ? '-' : '+'
    return sign + wallClock(0, 'HH:mm', Math.abs(offsetMin))
}

/** Writes instants in the user's formats: in the phone's zone, or at the offset given. */
export function dateFormats(dateFormat: DateFormat, timeFormat: TimeFormat) {
    const datePattern = DATE_PATTERNS[dateFormat]
    const writer =
        (pattern: string) => (instant: Instant, offsetMin?: number) =>
            wallClock(instant, pattern, offsetMin)
    const toTheSecond = writer(`${datePattern} ${SECOND_PATTERNS[timeFormat]}`)
    return {
        date: writer(datePattern),
        time: writer(MINUTE_PATTERNS[timeFormat]),
        dateTime: writer(`${datePattern} ${MINUTE_PATTERNS[timeFormat]}`),
        /** Leaves no doubt about the instant: "2027-01-06 10:00:00 UTC-04:00". */
        exactTime: (instant: Instant, offsetMin: number) =>
            `${toTheSecond(instant, offsetMin)} UTC${formatOffset(offsetMin)}`,
    }
}
