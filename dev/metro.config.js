/** The preview is its own Expo project, which also watches the app's source. */
const path = require('node:path');

const { createMetroConfig } = require('../metro.config.base');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
