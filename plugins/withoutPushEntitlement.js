const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that the expo-notifications plugin adds; local notifications need none.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
