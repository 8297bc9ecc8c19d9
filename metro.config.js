/** The release's Metro config, with one cache per API address: it is inlined, and Metro's own key misses it. */
const { createMetroConfig } = require('./metro.config.base');

const config = createMetroConfig(__dirname);
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
