/** The preview's app config. Its own id lets it sit beside the release on one phone. */
const path = require('node:path');

const { createAppConfig } = require('../app.config.base');

// Absolute, because Expo resolves some images against the project and others against the working directory.
module.exports = createAppConfig({ root: path.dirname(__dirname), appId: 'com.limberday.preview' });
