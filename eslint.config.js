const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers after it.
const layers = [
    'navigation',
    'screens',
    'components',
    'hooks',
    'stores',
    'services',
    'rules',
    'data',
    'theme',
    'utils',
    'models',
].map((name) => `./src/${name}`);

const zones = [
    ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
    { target: './src/components', from: ['./src/hooks', './src/stores', './src/services'] },
    { target: './src/screens', from: ['./src/stores', './src/services'] },
    { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './e2e', './server'] },
    { target: './server', from: ['./dev', './e2e', './src'] },
    { target: './contract', from: ['./dev', './e2e', './src', './server'] },
];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
    expo,
    prettier,
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        ignores: ['**/__tests__/**'],
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['**/__tests__/**', 'e2e/**'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
        },
    },
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
    { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
    {
        files: ['src/**', 'contract/**'],
        rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes has no toSorted.' }] },
    },
    {
        files: ['src/rules/**'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '**/utils/format'] }],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
                    message: 'Rules take the time as an argument.',
                },
            ],
        },
    },
]);
