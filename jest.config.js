const { readdirSync } = require('node:fs')
const { parse } = require('node:path')

// A file in src/test/standIns replaces the package it is named after; "+" stands for "/".
const standIns = Object.fromEntries(
    readdirSync(`${__dirname}/src/test/standIns`).map((file) => [
        `^${parse(file).name.replaceAll('+', '/')}$`,
        `<rootDir>/src/test/standIns/${file}`,
    ]),
)

const UNCOMPILED_PACKAGES = [
    '@?expo',
    '@?react-native',
    '@react-navigation',
    '@maplibre',
    '@rapideditor',
    'standard-navigation',
    'which-polygon',
]
const transformIgnorePatterns = [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
]
const PLATFORM_FREE = ['src/utils', 'src/i18n', 'src/plugins', 'scripts']

const babel = (caller) => ({
    '\\.m?[jt]sx?$': [
        'babel-jest',
        {
            presets: ['babel-preset-expo'],
            plugins: ['@babel/plugin-transform-dynamic-import'],
            caller,
        },
    ],
})

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: PLATFORM_FREE.map((path) => `<rootDir>/${path}/`),
    transform: babel({
        name: 'metro',
        bundler: 'jest',
        platform,
        supportsReactCompiler: true,
    }),
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: standIns,
    setupFilesAfterEnv: ['<rootDir>/src/test/setUpPhone.ts'],
    transformIgnorePatterns,
})

module.exports = {
    // The first test to open the app also compiles it, which takes minutes on a cold cache and two cores.
    testTimeout: 300_000,
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    projects: [
        {
            displayName: 'pure',
            roots: PLATFORM_FREE.map((path) => `<rootDir>/${path}`),
            transform: babel({ name: 'babel-jest' }),
            setupFiles: ['<rootDir>/src/test/seedProperties.ts'],
            transformIgnorePatterns,
        },
        phone('android'),
        phone('ios'),
    ],
}
