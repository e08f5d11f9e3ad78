import { PALETTES, PHOTO_COLORS } from './palettes'
import { buildTheme } from './themes'

function luminance(hex) {
    const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
        const channel = parseInt(pair, 16) / 255
        return channel <= 0.04045
            ? channel / 12.92
            : ((channel + 0.055) / 1.055) ** 2.4
    })
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
    const [dark, light] = colors.map(luminance).sort((a, b) => a - b)
    return (light + 0.05) / (dark + 0.05)
}

const TEXT_ON_GROUND = [
    ...[
        'onSurface',
        'onSurfaceVariant',
        'primary',
        'tertiary',
        'error',
        'warning',
    ].flatMap((text) => [
        [text, 'background'],
        [text, 'surfaceVariant'],
    ]),
    ['onPrimary', 'primary'],
    ['onTertiary', 'tertiary'],
    ['onError', 'error'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['warning', 'warningContainer'],
    ['onSurface', 'warningContainer'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
    ['onSurface', 'land'],
    ['onSurface', 'water'],
]

it.each(Object.keys(PALETTES))('keeps text readable in %s', (name) => {
    const { colors } = buildTheme(PALETTES[name])
    const least = name === 'HIGH_CONTRAST' ? 7 : 4.5
    expect(
        TEXT_ON_GROUND.filter(
            ([text, ground]) => contrast(colors[text], colors[ground]) < least,
        ),
    ).toEqual([])
    expect(contrast(colors.outline, colors.surfaceVariant)).toBeGreaterThan(3)
})

it('keeps the stamp readable on pure white snow', () => {
    const opacity = Number(PHOTO_COLORS.plate.split(',')[3].replace(')', ''))
    const grey = Math.round(255 * (1 - opacity)).toString(16)
    expect(contrast(PHOTO_COLORS.ink, grey.repeat(3))).toBeGreaterThan(7)
})
