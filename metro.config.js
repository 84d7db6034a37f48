const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

// These export separate "import" and "require" builds. The app imports them and
// @hookform/resolvers requires them, so Metro would bundle both builds of each.
const dualBuildPackages = ["react-hook-form", "valibot"];

/** @type {import("metro-resolver").CustomResolver} */
function resolveRequest(context, moduleName, platform) {
  const isESMImport =
    context.isESMImport && !dualBuildPackages.includes(moduleName);
  return context.resolveRequest(
    { ...context, isESMImport },
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits babel.config.js.
  cacheVersion: JSON.stringify(require("./babel.config")),
  resolver: { resolveRequest },
});
