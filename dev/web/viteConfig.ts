import path from "node:path";

import { transformAsync } from "@babel/core";
import react from "@vitejs/plugin-react";
import type { InlineConfig, Plugin } from "vite";

const extensions = [
  ".web.tsx",
  ".web.ts",
  ".web.js",
  ".tsx",
  ".ts",
  ".mjs",
  ".js",
  ".json",
];
const workletLibraries =
  /node_modules\/react-native-(reanimated|gesture-handler|worklets)\//;

/** Reanimated needs its Babel plugin in a browser too. */
const worklets = {
  name: "worklets",
  transform: {
    filter: {
      id: /(\/react-native-(reanimated|gesture-handler|worklets)\/.*\.js|\/src\/.*\.tsx)$/,
    },
    async handler(code, filename) {
      const needed = workletLibraries.test(filename)
        ? /['"]worklet['"]|useAnimated|useDerived/
        : /react-native-(reanimated|gesture-handler)/;
      if (!needed.test(code)) return null;
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ["jsx", "typescript"] },
        plugins: ["react-native-worklets/plugin"],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
} satisfies Plugin;

// React Native libraries ship JSX in .js files, and require some modules only where they exist.
const libraryOptions = {
  moduleTypes: { ".js": "jsx" as const },
  external: [
    /NativeAndroidWidget$/,
    /^@expo\/vector-icons/,
    /^react-native-vector-icons/,
  ],
};

/** The browser build. Its one alias picks the renderer; every stand-in is handed in by `phoneMain.tsx`. */
export function viteConfig(mode: "development" | "production"): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: "warn",
    plugins: [{ ...worklets, enforce: "pre" }, react()],
    define: {
      global: "globalThis",
      __DEV__: mode === "development",
      "process.env.NODE_ENV": JSON.stringify(mode),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        ...libraryOptions,
        resolve: { extensions },
        plugins: [worklets],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        ...libraryOptions,
        input: ["index.html", "phone.html"].map((page) =>
          path.join(__dirname, page),
        ),
      },
    },
  };
}
