/** Drops the push entitlement that expo-notifications always adds. Mods run in reverse, so list this before it. */
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
