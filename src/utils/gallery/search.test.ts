import fc from 'fast-check'
import { photoRecord } from '../../test/photos'
import { searchPhotos } from './search'

const crack = photoRecord(1, { caption: 'Riss in der\nStützmauer (2 m)' })
const mast = photoRecord(2, { note: 'MAST-0042', address: 'Tromsø, Norway' })
const bare = photoRecord(3, { address: null })
const all = [crack, mast, bare]

it.each([
    ['  ', all],
    ['STUTZMAUER', [crack]],
    ['Stu\u0308tz', [crack]],
    ['der stütz', [crack]],
    ['(2', [crack]],
    ['tromso', [mast]],
    ['norway,mast-0042', [mast]],
    ['zermatt riss', [crack]],
    ['zermatt mast', []],
    ['null', []],
    ['.*', []],
])('finds %j', (query, found) => {
    expect(searchPhotos(all, query)).toEqual(found)
})

it('finds a photo by its own caption, whatever that is', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme' }), (caption) => {
            const photo = photoRecord(1, { caption })
            expect(searchPhotos([photo], caption)).toEqual([photo])
        }),
    )
})
