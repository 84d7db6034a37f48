import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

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

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: ["ignore", "ignore", "inherit"] });
}

/** Compiles with the flags of a release build, and returns the size of `bytecodePath` in bytes. */
export function compileBytecode(
  scriptPath: string,
  bytecodePath: string,
): number {
  const flags = ["-w", "-O", "-emit-binary", "-output-source-map"];
  runCommand(compilerPath, [...flags, "-out", bytecodePath, scriptPath]);
  return statSync(bytecodePath).size;
}

/** Writes the release bundle of `platform`, its source map and its Hermes bytecode to dist/. */
export function buildBundle(platform: "android" | "ios"): Bundle {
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
    bytecodeBytes: compileBytecode(scriptPath, bytecodePath),
    sourcePaths: sources.map((source) =>
      path.relative(".", source).replaceAll(path.sep, "/"),
    ),
  };
}
