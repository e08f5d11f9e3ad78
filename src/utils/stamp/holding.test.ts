import { holdingTurn } from './holding'

it.each([
    ['upright', { x: 0.2, y: 0.9, z: 0.3 }, 0],
    ['with its right edge up', { x: 9.8, y: 1, z: 0 }, 90],
    ['upside down', { x: 0, y: -1, z: 0 }, 180],
    ['with its left edge up', { x: -1, y: 0, z: 0.5 }, 270],
    ['flat', { x: 0.2, y: 0.1, z: 1 }, null],
])('turns the stamp of a phone held %s', (_, up, turn) => {
    expect(holdingTurn(up, 'android')).toBe(turn)
    expect(holdingTurn(up, 'ios')).toBe(turn)
})

it('follows each camera’s own rule for a sideways phone aimed into a trench', () => {
    const up = { x: 0.6, y: 0, z: 0.8 }
    expect([holdingTurn(up, 'android'), holdingTurn(up, 'ios')]).toEqual([
        90,
        null,
    ])
})
