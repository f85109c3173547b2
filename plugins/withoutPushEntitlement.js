const { withEntitlementsPlist } = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/**
 * Reminders are local, but expo-notifications always adds the push entitlement, and signing then fails without
 * the Push Notifications capability. List this plugin before expo-notifications: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, removePushEntitlement);
};
