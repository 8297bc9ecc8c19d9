/** Expo looks for a Babel config only in the project's own folder, and the preview compiles as the release does. */
module.exports = require('../babel.config');
