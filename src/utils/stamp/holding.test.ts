import { holdingTurn } from './holding'

it.each([
    ['upright', { x: 0.2, y: 0.9, z: 0.3 }, 0],
    ['with its right edge up', { x: 9.8, y: 1, z: 0 }, 90],
    ['upside down', { x: 0, y: -1, z: 0 }, 180],
    ['with its left edge up', { x: -1, y: 0, z: 0.5 }, 270],
    ['flat', { x: 0.2, y: 0.1, z: 1 }, null],
])('turns the stamp of a phone held %s', (_, up, turn) => {
    expect(holdingTurn(up)).toBe(turn)
})
