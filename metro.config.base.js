/** The Metro config that the release (metro.config.js) and the preview (dev/metro.config.js) share. */
const { getDefaultConfig } = require('expo/metro-config');

/** React Native's own defaults, which Expo reverses. */
const transform = {
    // Expo's import transform writes a getter for every export, which costs 0.3 MB of bytecode more than Babel's.
    experimentalImportSupport: false,
    // A module imported by name runs when first used, not at launch.
    inlineRequires: true,
};

function createMetroConfig(project) {
    const config = getDefaultConfig(project);
    config.transformer.getTransformOptions = async () => ({ transform });
    return config;
}

module.exports = { createMetroConfig };
