const { withAndroidManifest } = require('expo/config-plugins');

/**
 * ble-plx declares the location permissions up to API 30, and expo-location without a limit. Google
 * Play rejects that pair. Manifest mods run in reverse order, so list this one before ble-plx.
 */
module.exports = function withoutDuplicatePermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });
};
