const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds the push entitlement, which local reminders
 * do not need. List this plugin first, since the first one listed edits last.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};
