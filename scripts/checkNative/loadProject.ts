import { execFile } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import type { Project, SourceFile } from "./project";

const sourceDirectories = [
  "android",
  "ios",
  "assets",
  "src/core/platform",
  "src/models",
];
const ignoredEntryPattern = /^(\..*|build|Pods|DerivedData|xcuserdata)$/;
const iconFontDirectory =
  "node_modules/@react-native-vector-icons/material-design-icons/fonts";

function readFiles(directory: string): SourceFile[] {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !ignoredEntryPattern.test(name))
    .flatMap((entry) => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory()
        ? readFiles(entryPath)
        : { path: entryPath, text: fs.readFileSync(entryPath, "utf8") };
    });
}

async function runReactNativeCli(...args: string[]): Promise<string> {
  const command = ["node_modules/react-native/cli.js", ...args];
  const { stdout } = await promisify(execFile)(process.execPath, command);
  return stdout;
}

async function runCodegen(): Promise<SourceFile[]> {
  const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), "codegen-"));
  try {
    await runReactNativeCli("codegen", "--outputPath", outputDirectory);
    return [
      "android/app/build/generated/source/codegen/java",
      "build/generated/ios/ReactCodegen/SocialClockSpecs",
    ].flatMap((directory) => readFiles(`${outputDirectory}/${directory}`));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/** Reads the project in the working directory. Rejects if codegen or autolinking fails. */
export async function loadProject(): Promise<Project> {
  const [generatedFiles, autolinkingJson] = await Promise.all([
    runCodegen(),
    runReactNativeCli("config"),
  ]);
  const packageJson = JSON.parse(fs.readFileSync("package.json", "utf8"));
  const libraryNames = Object.keys(packageJson.dependencies).filter(
    (name) => name !== "react-native",
  );
  const filterDependencies = (entryPattern: RegExp) =>
    libraryNames.filter((name) =>
      fs
        .readdirSync(`node_modules/${name}`)
        .some((entry) => entryPattern.test(entry)),
    );

  return {
    files: sourceDirectories.flatMap(readFiles),
    generatedFiles,
    autolinking: JSON.parse(autolinkingJson),
    nativeDependencies: {
      android: filterDependencies(/^android$/),
      ios: filterDependencies(/\.podspec$/),
    },
    libraryFonts: fs.readdirSync(iconFontDirectory),
    iosModuleClasses: packageJson.codegenConfig.ios.modulesProvider,
  };
}
