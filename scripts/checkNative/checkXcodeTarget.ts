import { posix } from "node:path";

import { filterFiles, findCaptures, type Project } from "./project";
import type { XcodeTarget } from "./readXcodeProject";
import {
  findDescendants,
  listTypeDeclarations,
  parseSource,
} from "./syntaxTree";

/** A kind of name that iOS resolves at run time. The first group of each pattern captures a use of it. */
interface NameRule {
  kind: string;
  patterns: RegExp[];
  definedNames: string[];
}

function listNameRules(project: Project, target: XcodeTarget): NameRule[] {
  const files = listTargetFiles(project, target);
  const infoPlist = filterFiles(files, /\/Info\.plist$/)[0]?.text ?? "";
  const fileNames = files.map(({ path }) => posix.basename(path));
  return [
    {
      kind: "asset",
      patterns: [
        /(?:Color|Image)\((?:named: )?"(\w+)"\)/g,
        /<key>UI(?:Color|Image)Name<\/key>\s*<string>(\w+)</g,
      ],
      definedNames: files.flatMap(({ path }) =>
        findCaptures(path, /(\w+)\.(?:colorset|imageset)\//g),
      ),
    },
    {
      kind: "font file",
      patterns: [/<string>([\w-]+\.ttf)</g],
      definedNames: [...fileNames, ...project.libraryFonts],
    },
    {
      kind: "registered font",
      patterns: [/\.custom\("([\w-]+)"/g],
      definedNames: findCaptures(infoPlist, /<string>([\w-]+)\.ttf</g),
    },
    {
      kind: "Info.plist key",
      patterns: [
        /forInfoDictionaryKey: "(\w+)"/g,
        /"(NS\w+UsageDescription)"/g,
      ],
      definedNames: findCaptures(infoPlist, /<key>(\w+)</g),
    },
    {
      kind: "localized string",
      patterns: [/\bText\("([^"\\]+)"\)/g],
      definedNames: filterFiles(files, /\/Localizable\.xcstrings$/).flatMap(
        ({ text }) => Object.keys(JSON.parse(text).strings),
      ),
    },
    {
      kind: "class",
      patterns: [/\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g],
      definedNames: listTypeDeclarations(filterFiles(files, /\.swift$/)).map(
        ({ name }) => name,
      ),
    },
  ];
}

/** Includes the contents of the target's asset catalogs. */
function listTargetFiles({ files }: Project, target: XcodeTarget) {
  return files.filter((file) =>
    target.paths.some((path) => `${file.path}/`.startsWith(`${path}/`)),
  );
}

function checkRuntimeNames(project: Project, target: XcodeTarget): string[] {
  const rules = listNameRules(project, target);
  return listTargetFiles(project, target).flatMap(({ path, text }) =>
    rules.flatMap(({ kind, patterns, definedNames }) =>
      patterns
        .flatMap((pattern) => findCaptures(text, pattern))
        .filter((name) => !definedNames.includes(name))
        .map((name) => `${path}: ${kind} "${name}" is not in ${target.name}`),
    ),
  );
}

/** Reports uses of a Swift type whose file is not compiled into `target`. */
function checkTypeMembership(project: Project, target: XcodeTarget): string[] {
  const swiftFiles = filterFiles(project.files, /\.swift$/);
  const excludedTypes = listTypeDeclarations(
    swiftFiles.filter(({ path }) => !target.paths.includes(path)),
  );
  return swiftFiles
    .filter(({ path }) => target.paths.includes(path))
    .flatMap((file) => {
      const root = parseSource(file);
      const identifiers = ["type_identifier", "simple_identifier"]
        .flatMap((kind) => findDescendants(root, kind))
        .map((node) => node.text());
      return excludedTypes
        .filter(({ name }) => identifiers.includes(name))
        .map(
          ({ name }) => `${file.path}: type "${name}" is not in ${target.name}`,
        );
    });
}

export function checkXcodeTarget(
  project: Project,
  target: XcodeTarget,
): string[] {
  return [
    ...checkRuntimeNames(project, target),
    ...checkTypeMembership(project, target),
  ];
}
