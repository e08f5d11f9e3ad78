import { samplesOf, SEATTLE } from '../../test/heldPhone'
import { earthFieldAt } from './earthField'
import { judgeTrust } from './trust'

const TODAY = Date.parse('2027-01-06')
const inSeattle = earthFieldAt(SEATTLE, TODAY)
const wobble = (step) => Math.sin(step * 2.4)

describe.each([50, 200])('with a sample every %d ms', (intervalMs) => {
    const judge = (poseAt, expected = inSeattle) =>
        judgeTrust(samplesOf(poseAt, intervalMs), expected)

    it.each([
        ['lying still', () => ({ heading: 80 })],
        [
            'in an unsteady hand',
            (step) => ({
                heading: 3 * wobble(step),
                pitch: 30 + 2 * wobble(step + 1),
            }),
        ],
        [
            'turning on the spot',
            (step) => ({ heading: step * intervalMs * 0.12 }),
        ],
        ['turned once, sharply', (step) => ({ heading: step < 5 ? 0 : 170 })],
    ])('believes a phone %s', (_, poseAt) => {
        expect(judge(poseAt)).toBe('good')
    })

    it('doubts readings that jump about', () => {
        expect(judge((step) => ({ heading: 25 * wobble(step) }))).toBe(
            'unsteady',
        )
    })

    it('doubts a strength that comes and goes', () => {
        const pulsing = (step) => {
            const gain = 1 + 0.2 * wobble(step)
            return { field: [0, 19.2 * gain, -49.2 * gain] }
        }
        expect(judge(pulsing)).toBe('unsteady')
    })

    it.each([
        ['too strong', [0, 26, -66]],
        ['too weak', [0, 13, -33]],
        ['as strong as it should be but far too level', [0, 45, -27]],
    ])('sees iron in a field that is %s for the place', (_, field) => {
        expect(judge(() => ({ field }))).toBe('disturbed')
        expect(judge(() => ({ field }), null)).toBe('good')
    })

    it.each([
        ['a magnet', [90, 20, -49]],
        ['the zeros of an uncalibrated iPhone', [0, 0, 0]],
    ])('sees %s without knowing the place', (_, field) => {
        expect(judge(() => ({ field }), null)).toBe('disturbed')
    })
})

it("judges a browser's samples, which have no strength, by their jitter alone", () => {
    const fromBrowser = (poseAt) =>
        samplesOf((step) => ({ ...poseAt(step), field: [0, 1, 0] })).map(
            (sample) => ({ ...sample, strengthUT: null }),
        )
    const jumpingSlowly = (step) => ({ heading: step % 8 < 4 ? 0 : 30 })
    expect(
        judgeTrust(
            fromBrowser(() => ({})),
            inSeattle,
        ),
    ).toBe('good')
    expect(judgeTrust(fromBrowser(jumpingSlowly), inSeattle)).toBe('unsteady')
})

it('believes nothing beside the magnetic pole', () => {
    const atThePole = earthFieldAt({ lat: 85.5, lon: 135 }, TODAY)
    expect(
        judgeTrust(
            samplesOf(() => ({ field: [0, 1, -57] })),
            atThePole,
        ),
    ).toBe('polar')
})
