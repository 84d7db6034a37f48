import { posix } from "node:path";

import { checkXcodeTarget } from "./checkXcodeTarget";
import {
  filterFiles,
  findCaptures,
  type Project,
  type SourceFile,
} from "./project";
import { readXcodeProject } from "./readXcodeProject";

const projectPath = "ios/SocialClock.xcodeproj/project.pbxproj";
const buildInputPattern =
  /\.(swift|mm|xcstrings|xcprivacy)$|^assets\/.*\.(wav|ttf)$/;

interface StringCatalog {
  strings: Record<
    string,
    { shouldTranslate?: boolean; localizations?: Record<string, unknown> }
  >;
}

function checkTranslations(file: SourceFile, languages: string[]): string[] {
  const catalog: StringCatalog = JSON.parse(file.text);
  return Object.entries(catalog.strings)
    .filter(([, entry]) => entry.shouldTranslate !== false)
    .flatMap(([key, { localizations = {} }]) =>
      languages
        .filter((language) => !localizations[language])
        .map((language) => `${file.path}: "${key}" has no ${language} value`),
    );
}

function listCatalogImagePaths({ path, text }: SourceFile): string[] {
  return findCaptures(text, /"filename"\s*:\s*"([^"]+)"/g).map((fileName) =>
    posix.join(posix.dirname(path), fileName),
  );
}

export function checkXcodeProject(project: Project): string[] {
  const { files } = project;
  const projectFile = files.find(({ path }) => path === projectPath);
  if (!projectFile) return [`${projectPath}: does not exist`];
  const { paths, targets, languages } = readXcodeProject(projectFile);

  const targetPaths = targets.flatMap((target) => target.paths);
  const referencedPaths = new Set([
    ...paths,
    ...targetPaths,
    ...filterFiles(files, /\/Contents\.json$/).flatMap(listCatalogImagePaths),
  ]);
  // A reference can be a directory, such as an asset catalog.
  const pathExists = (path: string) =>
    files.some((file) => `${file.path}/`.startsWith(`${path}/`));

  return [
    ...[...referencedPaths]
      .filter((path) => !pathExists(path))
      .map((path) => `${path}: is referenced but does not exist`),
    ...filterFiles(files, buildInputPattern)
      .filter(({ path }) => !targetPaths.includes(path))
      .map(({ path }) => `${path}: is not in any Xcode target`),
    ...filterFiles(files, /\.xcstrings$/).flatMap((file) =>
      checkTranslations(file, languages),
    ),
    ...targets.flatMap((target) => checkXcodeTarget(project, target)),
  ];
}
