const transformed = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@notifee",
  "@dr.pogodin",
  "immer",
  "mediabunny",
  "nitro-core",
  "uuid",
];

/** `.test.ts` files need no React Native. Screens (`.test.tsx`) and the device adapters get its preset. */
const adapters = "<rootDir>/__tests__/core/platform/device/";
const otherRunners = [
  "<rootDir>/__tests__/e2e/",
  "<rootDir>/__tests__/integration/",
];
const roots = ["__tests__", "src", "clients", "contract", "dev"].map(
  (folder) => `<rootDir>/${folder}`,
);

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "core",
      roots,
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: [adapters, ...otherRunners],
    },
    {
      displayName: "native",
      roots,
      preset: "@react-native/jest-preset",
      resolver: "react-native-reanimated/jest/resolver",
      testMatch: [
        "<rootDir>/__tests__/**/*.test.tsx",
        `${adapters}**/*.test.ts`,
      ],
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
      transform: {
        "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
      },
      transformIgnorePatterns: [`node_modules/(?!${transformed.join("|")})`],
    },
  ],
};
