const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits babel.config.js.
  cacheVersion: JSON.stringify(require("./babel.config")),
});
