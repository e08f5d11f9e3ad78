import { formatOffset, wallClock } from '../format/dates'
import type { DisclosedFacts } from './facts'
import type { Size } from '../size'
import {
    byte,
    long,
    opaque,
    rational,
    short,
    text,
    writeTiff,
    type Directory,
} from './tiff'

const IMAGE = {
    description: 0x010e,
    orientation: 0x0112,
    xResolution: 0x011a,
    yResolution: 0x011b,
    resolutionUnit: 0x0128,
    software: 0x0131,
    chromaPositioning: 0x0213,
    exif: 0x8769,
    gps: 0x8825,
}
const EXIF = {
    version: 0x9000,
    time: 0x9003,
    timeOffset: 0x9011,
    components: 0x9101,
    subSeconds: 0x9291,
    flashpixVersion: 0xa000,
    colourSpace: 0xa001,
    width: 0xa002,
    height: 0xa003,
}
const GPS = {
    version: 0,
    latRef: 1,
    lat: 2,
    lonRef: 3,
    lon: 4,
    altitudeRef: 5,
    altitude: 6,
    time: 7,
    directionRef: 16,
    direction: 17,
    datum: 18,
    date: 29,
    accuracy: 31,
}

/** What the standard requires of every JPEG: upright, 72 dpi, YCbCr, sRGB unless a profile says otherwise. */
const REQUIRED_OF_IMAGE: Directory = {
    [IMAGE.orientation]: short(1),
    [IMAGE.xResolution]: rational([72, 1]),
    [IMAGE.yResolution]: rational([72, 1]),
    [IMAGE.resolutionUnit]: short(2),
    [IMAGE.chromaPositioning]: short(1),
}
const REQUIRED_OF_EXIF: Directory = {
    [EXIF.version]: opaque('0232'),
    [EXIF.components]: opaque('\x01\x02\x03\0'),
    [EXIF.flashpixVersion]: opaque('0100'),
    [EXIF.colourSpace]: short(1),
}

/** A ten-thousandth of a second of arc is 3 mm. */
const STEPS_PER_SECOND = 10_000

const hundredths = (value: number) =>
    rational([Math.round(Math.abs(value) * 100), 100])

/** Rounded once and then split, so that the seconds never reach 60. */
function degreesMinutesSeconds(angle: number) {
    const stepsPerMinute = 60 * STEPS_PER_SECOND
    const steps = Math.round(Math.abs(angle) * 60 * stepsPerMinute)
    const minutes = Math.floor(steps / stepsPerMinute)
    return rational(
        [Math.floor(minutes / 60), 1],
        [minutes % 60, 1],
        [steps % stepsPerMinute, STEPS_PER_SECOND],
    )
}

function utcClock(instant: string) {
    const time = new Date(instant)
    return rational(
        [time.getUTCHours(), 1],
        [time.getUTCMinutes(), 1],
        [time.getUTCSeconds(), 1],
    )
}

function gpsTags({
    position,
    altitudeM,
    direction,
    time,
}: DisclosedFacts): Directory {
    return {
        ...(position && {
            [GPS.latRef]: text(position.lat < 0 ? 'S' : 'N'),
            [GPS.lat]: degreesMinutesSeconds(position.lat),
            [GPS.lonRef]: text(position.lon < 0 ? 'W' : 'E'),
            [GPS.lon]: degreesMinutesSeconds(position.lon),
            [GPS.datum]: text('WGS-84'),
            [GPS.accuracy]: hundredths(position.accuracyM),
        }),
        ...(position &&
            time && {
                [GPS.date]: text(wallClock(time.instant, 'yyyy:MM:dd', 0)),
                [GPS.time]: utcClock(time.instant),
            }),
        ...(altitudeM !== null && {
            [GPS.altitudeRef]: byte(altitudeM < 0 ? 1 : 0),
            [GPS.altitude]: hundredths(altitudeM),
        }),
        ...(direction && {
            [GPS.directionRef]: text(
                direction.reference === 'TRUE' ? 'T' : 'M',
            ),
            [GPS.direction]: hundredths(direction.degrees),
        }),
    }
}

function timeTags({ time }: DisclosedFacts): Directory {
    if (!time) return {}
    return {
        [EXIF.time]: text(
            wallClock(time.instant, 'yyyy:MM:dd HH:mm:ss', time.offsetMin),
        ),
        [EXIF.subSeconds]: text(wallClock(time.instant, 'SSS', 0)),
        [EXIF.timeOffset]: text(formatOffset(time.offsetMin)),
    }
}

/** The content of a JPEG's EXIF segment: what the stamp says, and no more. */
export function exifSegment(
    facts: DisclosedFacts,
    stampText: readonly string[],
    size: Size,
): Uint8Array {
    const gps = gpsTags(facts)
    const tiff = writeTiff(
        {
            ...REQUIRED_OF_IMAGE,
            [IMAGE.software]: text('GPS Outdoor Utility'),
            ...(stampText.length > 0 && {
                [IMAGE.description]: text(stampText.join('\n')),
            }),
        },
        {
            [IMAGE.exif]: {
                ...REQUIRED_OF_EXIF,
                ...timeTags(facts),
                [EXIF.width]: long(size.width),
                [EXIF.height]: long(size.height),
            },
            ...(Object.keys(gps).length > 0 && {
                [IMAGE.gps]: { [GPS.version]: byte(2, 3, 0, 0), ...gps },
            }),
        },
    )
    return Uint8Array.from([...opaque('Exif\0\0').bytes, ...tiff])
}
