/** The release's app config. It refuses to load without an HTTPS address for the API. */
const assert = require('node:assert');

const { createAppConfig } = require('./app.config.base');

// Routes are appended to the address and it ships in the bundle, so it can hold no query, fragment or password.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
assert(
    /^https:\/\/[^/\s?#@][^\s?#@]*$/i.test(apiUrl) && URL.canParse(apiUrl),
    "Set EXPO_PUBLIC_API_URL to the server's HTTPS address, such as https://api.example.com.",
);

const config = createAppConfig({ root: '.', appId: 'com.limberday.app' });

module.exports = { ...config, platforms: ['ios', 'android'], plugins: [...config.plugins, './plugins/withHttpsOnly'] };
