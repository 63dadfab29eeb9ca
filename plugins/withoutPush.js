const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local. Plugins apply last to first, so this one is listed before expo-notifications. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
