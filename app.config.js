/** The release's app config. It refuses to load without an HTTPS address for the API. */
const assert = require('node:assert');

const { createAppConfig } = require('./app.config.base');

// Routes are appended to the address and it ships in the bundle, so it can hold no query, fragment or password.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
assert(
    /^https:\/\/[^/\s?#@][^\s?#@]*$/i.test(apiUrl) && URL.canParse(apiUrl),
    "Set EXPO_PUBLIC_API_URL to the server's HTTPS address, such as https://api.example.com.",
);

// Optional. A policy's page may need a query or a fragment, but a public one needs no password.
const policyUrl = process.env.PRIVACY_POLICY_URL;
assert(
    !policyUrl || (/^https:\/\/[^/\s\\?#@]+([/?#][^\s\\]*)?$/i.test(policyUrl) && URL.canParse(policyUrl)),
    "Set PRIVACY_POLICY_URL to the privacy policy's public HTTPS address, such as https://example.com/privacy.",
);
// Parsing lowers the scheme's case, without which Android finds no browser.
const policyPlugins = policyUrl ? [['./plugins/withPrivacyPolicy', { url: new URL(policyUrl).href }]] : [];

const config = createAppConfig({ root: '.', appId: 'com.limberday.app' });

module.exports = {
    ...config,
    platforms: ['ios', 'android'],
    plugins: [...policyPlugins, ...config.plugins, './plugins/withHttpsOnly'],
};
