// The release's app config, which knip loads, needs an address.
process.env.EXPO_PUBLIC_API_URL ??= 'https://api.example.com';

module.exports = {
    entry: ['dev/index.ts', 'dev/*.config.js', 'plugins/*.js'],
    // react-native-gifted-charts needs it and does not declare it.
    ignoreDependencies: ['tslib'],
};
