const { withEntitlementsPlist } = require('expo/config-plugins');

/** A free Apple team cannot sign push or App Attest, and development uses stand-ins for both. */
module.exports = function removeEntitlements(config) {
  return withEntitlementsPlist(config, (modConfig) => ({ ...modConfig, modResults: {} }));
};
