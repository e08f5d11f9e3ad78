import js from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const JEST_FILES = ['**/*.test.{ts,tsx}', 'src/test/**']
const UNTYPED_FILES = [
    ...JEST_FILES,
    'e2e/**',
    'bench/**',
    'playwright.config.ts',
    '**/*.{js,mjs}',
]

/** A layer may import only the layers after it. */
const LAYERS = [
    'app',
    'screens',
    'components',
    'context',
    'services',
    'stores',
    'i18n',
    'utils',
]

const COMPILER_MEMOISES = {
    name: 'react',
    importNames: ['memo', 'useCallback', 'useMemo'],
    message: 'React Compiler memoises for us.',
}
const UTILS_ARE_PURE = {
    regex: '^(react|expo|zustand|i18next|@react-native|@expo)',
    message: 'utils/ holds pure functions: no React and no Expo.',
}

const importDirection = LAYERS.map((layer, depth) => ({
    files: [`src/${layer}/**`],
    ignores: JEST_FILES,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                paths: [COMPILER_MEMOISES],
                patterns: [
                    {
                        regex: `^(\\.\\./)+(${['test', ...LAYERS.slice(0, depth)].join('|')})/`,
                        message: `Imports run one way: ${LAYERS.join(', ')}.`,
                    },
                    ...(layer === 'utils' ? [UTILS_ARE_PURE] : []),
                ],
            },
        ],
    },
}))

export default defineConfig(
    globalIgnores([
        '.expo',
        'android',
        'ios',
        'coverage',
        'dist',
        'dist-phones',
        'public',
        'test-results',
    ]),
    { linterOptions: { noInlineConfig: true } },
    js.configs.recommended,
    tseslint.configs.strictTypeChecked,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    sonarjs.configs.recommended,
    prettier,
    {
        languageOptions: { parserOptions: { projectService: true } },
        settings: { react: { version: 'detect' } },
        rules: {
            'react/prop-types': 'off',
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
        },
    },
    importDirection,
    {
        files: ['src/**'],
        ignores: [...JEST_FILES, '**/*.web.{ts,tsx}', 'src/plugins/**'],
        rules: {
            // TypeScript knows these, but Hermes has none of them.
            'no-restricted-globals': [
                'error',
                'Buffer',
                'crypto',
                'document',
                'indexedDB',
                'localStorage',
                'navigator',
                'window',
            ],
        },
    },
    {
        files: UNTYPED_FILES,
        extends: [tseslint.configs.disableTypeChecked],
        languageOptions: { globals: { ...globals.node, ...globals.browser } },
        // Tests load modules again to stand for a restart of the app.
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
)
