import Papa from 'papaparse'
import type { ExportRow } from './row'

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF'
/** papaparse's own pattern lets a formula through if it has a second line. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/

/** The lines of photos.csv. Text that a spreadsheet would run gets an apostrophe; a negative number does not. */
export function* csvParts(rows: readonly ExportRow[]): Generator<string> {
    yield BYTE_ORDER_MARK
    for (const [index, row] of rows.entries()) {
        const lines = Papa.unparse([row], {
            header: index === 0,
            newline: '\r\n',
            escapeFormulae: FORMULA_START,
            quotes: (value) => typeof value === 'string',
        })
        yield `${lines}\r\n`
    }
}
