const { version: runtimeVersion } = require("@babel/runtime/package.json");

module.exports = {
  // These shorten the output. They apply in every environment, so tests and debug builds exercise them too.
  assumptions: {
    // No module enumerates another's exports, which include `__esModule`.
    enumerableModuleMeta: true,
    // No module reads the `length` of an async function, which may be 0.
    ignoreFunctionLength: true,
    // No module calls a class without `new`, which is unchecked.
    noClassCalls: true,
  },
  presets: [
    // Without the version, Babel copies each helper that is newer than 7.0 into every module that uses it.
    [
      "module:@react-native/babel-preset",
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  env: {
    production: { plugins: ["react-native-paper/babel"] },
  },
};
