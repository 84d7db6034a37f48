export interface SourceFile {
  /** Relative to the repository root, with forward slashes. */
  path: string;
  text: string;
}

export type PlatformName = "android" | "ios";

/** The part of `react-native config`'s output that the checks use. */
interface AutolinkingConfig {
  project: { android: { packageName: string } };
  dependencies: Record<
    string,
    { platforms: Record<PlatformName, object | null> }
  >;
}

/** All input of the checks, in memory. */
export interface Project {
  files: SourceFile[];
  /** The output of `react-native codegen`. */
  generatedFiles: SourceFile[];
  autolinking: AutolinkingConfig;
  /** The npm dependencies that have native code for each platform. */
  nativeDependencies: Record<PlatformName, string[]>;
  /** The file names of the fonts that pods copy into the app bundle. */
  libraryFonts: string[];
  /** `codegenConfig.ios.modulesProvider` in package.json: module name to class name. */
  iosModuleClasses: Record<string, string>;
}

export interface ModuleSpec {
  path: string;
  /** The generated class or protocol, such as "NativeDeviceClockSpec". */
  specName: string;
  /** The name in `TurboModuleRegistry`, such as "DeviceClock". */
  moduleName: string;
}

export function filterFiles(files: SourceFile[], pathPattern: RegExp) {
  return files.filter(({ path }) => pathPattern.test(path));
}

/** Returns the distinct values of the first capture group of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map((match) => match[1] ?? "");
  return [...new Set(captures)];
}

export function listModuleSpecs(
  { files }: Project,
  platform: PlatformName,
): ModuleSpec[] {
  // Codegen skips a module whose name ends with the other platform's suffix.
  const excludedSuffix = platform === "ios" ? "Android" : "IOS";
  return filterFiles(files, /\/native\/Native\w+\.ts$/)
    .map(({ path, text }) => ({
      path,
      specName: path.replace(/^.*\/(\w+)\.ts$/, "$1Spec"),
      moduleName: /<Spec>\(\s*"(\w+)"/.exec(text)?.[1] ?? "",
    }))
    .filter(({ moduleName }) => !moduleName.endsWith(excludedSuffix));
}
