import type { ExportRow } from './row'

/** XML 1.0 cannot hold other control characters or half a surrogate pair, even as references. */
const NOT_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu
/** A parser would turn a bare CR into LF, and Google Earth would expand `$[name]`. */
const MARKUP = /[&<>"$\r]/g

const escaped = (text: string) =>
    text
        .replace(NOT_IN_XML, '\uFFFD')
        .replace(MARKUP, (mark) => `&#${mark.charCodeAt(0)};`)

/** A viewer reads the description as HTML once it has read the XML, so users' text is escaped twice. */
function balloon(row: ExportRow): string {
    const lines = [row.warning, row.caption, row.note, row.address, row.time]
        .filter((text) => text !== null)
        .map((text) => escaped(text).replace(/\n/g, '<br/>'))
    if (row.file_check !== 'unchanged') lines.unshift(`file ${row.file_check}`)
    if (row.file_check !== 'missing')
        lines.push(`<img src="${escaped(row.file)}" width="400"/>`)
    return lines.map((line) => `<p>${line}</p>`).join('')
}

const element = (name: string, text: string) =>
    `<${name}>${escaped(text)}</${name}>`

function placemark(row: ExportRow): string {
    const name = row.warning ? `${row.file} (${row.warning})` : row.file
    const coordinates = [row.longitude, row.latitude, row.altitude_m]
        .filter((value) => value !== null)
        .join(',')
    const data = Object.entries(row)
        .filter(([, value]) => value !== null)
        .map(
            ([column, value]) =>
                `<Data name="${column}">${element('value', String(value))}</Data>`,
        )
    return [
        '<Placemark>',
        element('name', name),
        element('description', balloon(row)),
        row.time && `<TimeStamp>${element('when', row.time)}</TimeStamp>`,
        `<ExtendedData>${data.join('')}</ExtendedData>`,
        `<Point>${element('coordinates', coordinates)}</Point>`,
        '</Placemark>\n',
    ]
        .filter(Boolean)
        .join('\n')
}

/** The text of photos.kml, with a pin for each photo that has a position. */
export function* kmlParts(rows: readonly ExportRow[]): Generator<string> {
    yield '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2">\n<Document>\n'
    for (const row of rows) if (row.latitude !== null) yield placemark(row)
    yield '</Document>\n</kml>\n'
}
