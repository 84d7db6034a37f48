const { version: runtimeVersion } = require("@babel/runtime/package.json");

module.exports = {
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
