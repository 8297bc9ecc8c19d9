// A zone with clock changes, so that date tests mean the same on every machine.
process.env.TZ = 'Europe/London';

const nativePackages = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@gorhom',
    '@iconify-icons',
    'color',
    'gifted-charts-core',
];

module.exports = {
    // Each server test holds a pool of connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, require('node:os').availableParallelism()),
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'node',
            testMatch: ['**/__tests__/**/*.test.ts'],
            transform: { '\\.ts$': '@swc/jest' },
        },
        {
            displayName: 'native',
            preset: 'jest-expo',
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['./src/screens/__tests__/nativeHalves.ts'],
            testMatch: ['**/__tests__/**/*.test.tsx'],
            transformIgnorePatterns: [`/node_modules/(?!${nativePackages.join('|')})`],
        },
    ],
};
