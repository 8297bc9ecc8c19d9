/** The preview's app config. Its own id lets it sit beside the release on one phone. */
const { createAppConfig } = require('../app.config.base');

module.exports = createAppConfig({ root: '..', appId: 'com.limberday.preview' });
