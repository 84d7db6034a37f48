const reactNative = require("@react-native/eslint-config/flat");
const {
  createTypeScriptImportResolver,
} = require("eslint-import-resolver-typescript");
const { importX } = require("eslint-plugin-import-x");
const importSort = require("eslint-plugin-simple-import-sort");

/** Each layer may import only those below it. */
const layers = [
  ["./src/app"],
  ["./src/navigation"],
  ["./src/features"],
  ["./src/components", "./src/hooks", "./src/theme"],
  ["./src/atoms"],
  ["./src/core"],
  ["./src/models"],
  ["./contract/src"],
];

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
  })),
  {
    target: [
      "./index.js",
      "./src",
      "./clients",
      "./server/src",
      "./contract/src",
    ],
    from: ["./dev", "./__tests__", "./bench", "./scripts"],
    message: "What ships never imports a stand-in.",
  },
  {
    target: ["./src", "./contract/src"],
    from: ["./clients", "./server"],
    message: "An entry point hands the clients in.",
  },
  {
    target: "./dev/simulation/oracle",
    from: ".",
    except: ["./dev/simulation/oracle", "./contract", "./node_modules"],
    message: "The oracle shares no code with the app that it checks.",
  },
  { target: "./server/src", from: ["./src", "./clients"] },
];

module.exports = [
  { ignores: ["dist/", "android/", "ios/", "vendor/", "**/node_modules/"] },
  ...reactNative,
  {
    plugins: { "import-x": importX, "simple-import-sort": importSort },
    settings: {
      "import-x/extensions": [".ts", ".tsx", ".js"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      curly: "off",
      "react/react-in-jsx-scope": "off",
      "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { zones, basePath: __dirname }],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Alert"],
          message: "Use Paper's dialogs.",
        },
        {
          name: "react-native-paper",
          importNames: [
            "MD2LightTheme",
            "MD2DarkTheme",
            "MD3LightTheme",
            "MD3DarkTheme",
          ],
          message:
            "Paper's Babel plugin cannot map this name, so it bundles the whole library. Use DefaultTheme.",
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["__tests__/**", "*/test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/core/**/*.ts", "src/features/*/services/**/*.ts"],
    ignores: ["src/core/platform/{device,native}/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["react", "react-*", "@react-*", "@notifee/*"],
              allowTypeImports: true,
              message:
                "This code runs headless, on the services that it is handed.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["dev/simulation/oracle/**/*.ts"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "@social-clock/contract",
          allowTypeImports: true,
          message: "The oracle uses the contract's types, but not its rules.",
        },
      ],
    },
  },
];
