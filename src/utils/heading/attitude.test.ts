import fc from 'fast-check'

import { heldPhone, samplesOf } from '../../test/heldPhone'
import {
    attitudeFromEuler,
    inScreenAxes,
    magneticHeadingDeg,
    shortestTurnDeg,
    smoothedAttitude,
} from './attitude'

const between = (min, max) => fc.double({ min, max, noNaN: true })
const errorDeg = (attitude, heading) =>
    Math.abs(shortestTurnDeg(magneticHeadingDeg(attitude) ?? NaN, heading))

it('reads north on a tilted phone, where the bare field is 38° off', () => {
    const field = { x: 15.39, y: 20, z: -42.29 }
    expect(
        errorDeg({ field, up: { x: -3.36, y: 0, z: 9.22 } }, 0),
    ).toBeLessThan(1)
    expect(errorDeg({ field, up: { x: 0, y: 0, z: 1 } }, 0)).toBeCloseTo(
        37.6,
        1,
    )
})

it('reads east when north lies to the left', () => {
    const attitude = {
        field: { x: -20, y: 0, z: -40 },
        up: { x: 0, y: 0, z: 1 },
    }
    expect(magneticHeadingDeg(attitude)).toBeCloseTo(90)
})

it('is right at any tilt, in both hemispheres', () => {
    fc.assert(
        fc.property(
            between(0, 360),
            between(-80, 50),
            between(-80, 80),
            between(-55, 55),
            (heading, pitch, roll, vertical) => {
                const field = [0, 20, vertical]
                expect(
                    errorDeg(
                        heldPhone({ heading, pitch, roll, field }),
                        heading,
                    ),
                ).toBeLessThan(0.01)
            },
        ),
    )
})

it('holds its heading as the phone is raised upright and a little beyond', () => {
    for (let pitch = 0; pitch <= 115; pitch += 5) {
        expect(errorDeg(heldPhone({ heading: 247, pitch }), 247)).toBeLessThan(
            0.01,
        )
    }
})

it.each([
    ['no field', heldPhone({ field: [0, 0, 0] })],
    ['a vertical field', heldPhone({ field: [0, 0, -55] })],
    ['free fall', { ...heldPhone(), up: { x: 0, y: 0, z: 0 } }],
    ['a broken reading', { ...heldPhone(), field: { x: NaN, y: 1, z: 1 } }],
])('has no heading with %s', (_, attitude) => {
    expect(magneticHeadingDeg(attitude)).toBeNull()
})

it("turns a browser's angles, which count anticlockwise, into the heading", () => {
    fc.assert(
        fc.property(
            between(0, 360),
            between(-80, 50),
            between(-89, 89),
            (alpha, beta, gamma) => {
                expect(
                    errorDeg(
                        attitudeFromEuler(alpha, beta, gamma),
                        360 - alpha,
                    ),
                ).toBeLessThan(0.01)
            },
        ),
    )
})

it('follows the top of a page that has turned to landscape', () => {
    const turnedLeft = heldPhone({ heading: 40, pitch: 30, spin: 90 })
    expect(errorDeg(inScreenAxes(turnedLeft, 90), 40)).toBeLessThan(0.01)
})

it('smooths readings on both sides of north to north, not south', () => {
    const samples = samplesOf((step) => ({ heading: step % 2 ? 358 : 2 }))
    expect(errorDeg(smoothedAttitude(samples, 2000), 0)).toBeLessThan(0.01)
})

it('turns the short way through north', () => {
    expect(shortestTurnDeg(350, 10)).toBe(20)
    expect(shortestTurnDeg(10, 350)).toBe(-20)
    expect(shortestTurnDeg(725, 0)).toBe(-5)
})
