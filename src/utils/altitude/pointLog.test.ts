import fc from 'fast-check'

import { arbitraryPoints } from '../../test/arbitraryPoints'
import { logLine, parseLog } from './pointLog'

const logOf = (points) => points.map(logLine).join('')

it('reads back what was written', () => {
    fc.assert(
        fc.property(arbitraryPoints, (points) => {
            expect(parseLog(logOf(points))).toEqual(points)
        }),
    )
})

it('loses only the point being written, whichever byte a kill strikes', () => {
    fc.assert(
        fc.property(arbitraryPoints, fc.nat(), (points, byte) => {
            const log = logOf(points)
            const kept = log.slice(0, byte % (log.length + 1))
            const finished = kept.split(';').length - 1
            expect(parseLog(kept)).toEqual(points.slice(0, finished))
        }),
    )
})

it('is whole again when a write that failed half-way is repeated', () => {
    fc.assert(
        fc.property(arbitraryPoints, fc.nat(), (points, byte) => {
            const log = logOf(points)
            expect(
                parseLog(log.slice(0, byte % (log.length + 1)) + log),
            ).toEqual(points)
        }),
    )
})

it('skips damaged lines', () => {
    const log = '\n0,500,4,,,;\n5,5\0\0\0,4,,,;\n,500,4,,,;\n7,1;\n10,501,4,,,;'
    expect(parseLog(log).map(({ timeS }) => timeS)).toEqual([0, 10])
})
