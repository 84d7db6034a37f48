import {
  filterFiles,
  findCaptures,
  listModuleSpecs,
  type Project,
  type SourceFile,
} from "./project";
import { findChildren, getDeclaredName, parseSource } from "./syntaxTree";

/** Returns "type/name" for each match of `pattern`, whose groups are the type and the name. */
function findResourceIds(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listDefinedResources({ path, text }: SourceFile): string[] {
  // Gradle copies assets/sounds to res/raw.
  const resourcePath = path.replace(/^assets\/sounds\//, "/res/raw/");
  return resourcePath.includes("/res/values")
    ? findResourceIds(text, /<(\w+)\s+name="([\w.]+)"/g)
    : [
        ...findResourceIds(resourcePath, /\/res\/([a-z]+)[^/]*\/(\w+)\./g),
        ...findResourceIds(text, /"@\+(id)\/(\w+)"/g),
      ];
}

function checkResources({ files }: Project): string[] {
  const definedIds = filterFiles(files, /\/res\/|^assets\/sounds\//).flatMap(
    listDefinedResources,
  );
  const isAppCompatResource = (id: string) => /\/abc_|\.AppCompat\b/.test(id);
  return filterFiles(files, /^android\/.*\.(kt|xml)$/).flatMap(
    ({ path, text }) =>
      [
        ...findResourceIds(text, /(?<![\w.])R\.(\w+)\.(\w+)/g),
        ...findResourceIds(text, /[">]@([a-z]+)\/([\w.]+)/g),
      ]
        .filter((id) => !definedIds.includes(id) && !isAppCompatResource(id))
        .map((id) => `${path}: resource ${id} does not exist`),
  );
}

function getKotlinPackage({ text }: SourceFile): string {
  return /^package ([\w.]+)/m.exec(text)?.[1] ?? "";
}

function listTopLevelNames(file: SourceFile): string[] {
  const root = parseSource(file);
  const declarations = [
    ...findChildren(
      root,
      "class_declaration",
      "object_declaration",
      "function_declaration",
      "type_alias",
    ),
    ...findChildren(root, "property_declaration").flatMap((property) =>
      findChildren(property, "variable_declaration"),
    ),
  ];
  return declarations.map(
    (node) => `${getKotlinPackage(file)}.${getDeclaredName(node)}`,
  );
}

/** Returns the qualified names in a Kotlin file's imports and class literals, a manifest, or an adapter. */
function listReferencedNames(file: SourceFile, appPackage: string): string[] {
  const { path, text } = file;
  if (path.endsWith(".ts"))
    return findCaptures(text, /launchActivity: "([\w.]+)"/g);
  if (path.endsWith(".xml")) {
    const componentPattern =
      /<(?:application|activity|service|receiver|provider)\s[^>]*android:name="([\w.]+)"/g;
    return findCaptures(text, componentPattern).map((name) =>
      name.startsWith(".") ? appPackage + name : name,
    );
  }
  const imports = findCaptures(text, /^import ([\w.]+)/gm);
  const samePackageClasses = findCaptures(text, /(?<![\w.])([A-Z]\w+)::class/g)
    .filter((name) => !imports.some((entry) => entry.endsWith(`.${name}`)))
    .map((name) => `${getKotlinPackage(file)}.${name}`);
  return [...imports, ...samePackageClasses];
}

function checkClasses(project: Project): string[] {
  const appPackage = project.autolinking.project.android.packageName;
  const declaredNames = [
    `${appPackage}.R`,
    `${appPackage}.BuildConfig`,
    ...listModuleSpecs(project, "android").map(
      ({ specName }) => `${appPackage}.specs.${specName}`,
    ),
    ...filterFiles(project.files, /\.kt$/).flatMap(listTopLevelNames),
  ];
  // A member, such as an enum entry, counts as declared if its top-level class is.
  const isDeclared = (name: string) =>
    declaredNames.some((declared) => `${name}.`.startsWith(`${declared}.`));

  return filterFiles(project.files, /\.(kt|ts)$|Manifest\.xml$/).flatMap(
    (file) =>
      listReferencedNames(file, appPackage)
        .filter((name) => name.startsWith(appPackage) && !isDeclared(name))
        .map((name) => `${file.path}: ${name} is not declared`),
  );
}

/** Checks references to the app's own classes and resources. Those of the SDK and libraries are not resolved. */
export function checkAndroidReferences(project: Project): string[] {
  return [...checkResources(project), ...checkClasses(project)];
}
