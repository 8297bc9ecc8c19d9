/** Has both platforms refuse plain HTTP, which Expo's template allows on iOS for the local network. */
const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

module.exports = (config) => {
    config = withInfoPlist(config, (mod) => {
        mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
        return mod;
    });
    return withAndroidManifest(config, (mod) => {
        AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'false';
        return mod;
    });
};
