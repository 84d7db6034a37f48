import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

type PlatformName = "android" | "ios";

export interface Bundle {
  scriptPath: string;
  bytecodePath: string;
  bytecodeBytes: number;
  /** The bundled files, relative to the project root, in bundle order. */
  sourcePaths: string[];
}

const compilerPaths: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};
const compilerPath = path.resolve(
  "node_modules/hermes-compiler/hermesc",
  compilerPaths[process.platform] ?? "linux64-bin/hermesc",
);

/** Gradle's default `hermesFlags`, and Xcode's flags when the build phase sets `SOURCEMAP_FILE`. */
export const defaultHermesFlags = ["-O", "-output-source-map"];

/** Returns the flags that the release build of `platform` passes to hermesc. */
export function getHermesFlags(platform: PlatformName): string[] {
  if (platform === "ios") return defaultHermesFlags;
  const gradleText = readFileSync("android/app/build.gradle", "utf8");
  const flagList = /^\s*hermesFlags = (\[[^\]]*\])/m.exec(gradleText)?.[1];
  return flagList ? JSON.parse(flagList) : defaultHermesFlags;
}

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: ["ignore", "ignore", "inherit"] });
}

/** Compiles `scriptPath` with `hermesFlags`, and returns the size of `bytecodePath` in bytes. */
export function compileBytecode(
  scriptPath: string,
  bytecodePath: string,
  hermesFlags: string[],
): number {
  const flags = ["-w", "-emit-binary", ...hermesFlags];
  runCommand(compilerPath, [...flags, "-out", bytecodePath, scriptPath]);
  return statSync(bytecodePath).size;
}

/** Writes the release bundle of `platform`, its source map and its Hermes bytecode to dist/. */
export function buildBundle(platform: PlatformName): Bundle {
  const scriptPath = `dist/${platform}.bundle`;
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = `dist/${platform}.hbc`;
  mkdirSync("dist", { recursive: true });
  runCommand(process.execPath, [
    "node_modules/react-native/cli.js",
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  return {
    scriptPath,
    bytecodePath,
    bytecodeBytes: compileBytecode(
      scriptPath,
      bytecodePath,
      getHermesFlags(platform),
    ),
    sourcePaths: sources.map((source) =>
      path.relative(".", source).replaceAll(path.sep, "/"),
    ),
  };
}
