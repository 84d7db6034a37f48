import type { SgNode } from "@ast-grep/napi";

import {
  filterFiles,
  findCaptures,
  listModuleSpecs,
  type ModuleSpec,
  type Project,
} from "./project";
import {
  findChildren,
  findDescendants,
  getDeclaredName,
  listTypeDeclarations,
} from "./syntaxTree";

/** Returns each Objective-C instance method's signature, with normalized whitespace. */
function listMethodSignatures(source: string): string[] {
  return findCaptures(source, /^- ([^;{]+)/gm).map((signature) =>
    signature.replace(/\s+/g, " ").trim(),
  );
}

function checkModule(project: Project, spec: ModuleSpec): string[] {
  const { path, specName, moduleName } = spec;
  const [protocol] = filterFiles(project.generatedFiles, /\.h$/).flatMap(
    ({ text }) =>
      findCaptures(text, new RegExp(`@protocol ${specName} (.*?)@end`, "gs")),
  );
  if (!protocol) return [`${path}: codegen produced no protocol ${specName}`];
  const className = project.iosModuleClasses[moduleName];
  if (!className)
    return [`package.json: modulesProvider has no entry for ${moduleName}`];
  const shim = filterFiles(project.files, /\.mm$/).find(({ text }) =>
    findCaptures(text, /^@implementation (\w+)/gm).includes(className),
  );
  if (!shim) return [`package.json: class ${className} is not implemented`];

  const implementedSignatures = listMethodSignatures(shim.text);
  return [
    ...[`<${specName}`, `::${specName}JSI>`, `return @"${moduleName}";`]
      .filter((expected) => !shim.text.includes(expected))
      .map((expected) => `${shim.path}: expected to contain ${expected}`),
    ...listMethodSignatures(protocol)
      .filter((signature) => !implementedSignatures.includes(signature))
      .map((signature) => `${shim.path}: ${signature} is not implemented`),
  ];
}

/** Swift exports `func f(_ a: A, b: B)` as `f:b:`, and `func f(a: A)` as `fWithA:`. */
function getSelector(swiftMethod: SgNode): string {
  const labels = findChildren(swiftMethod, "parameter").map(getDeclaredName);
  const parts = labels.map((label, index) => {
    if (label === "_") return ":";
    if (index > 0) return `${label}:`;
    return `With${label.charAt(0).toUpperCase()}${label.slice(1)}:`;
  });
  return getDeclaredName(swiftMethod) + parts.join("");
}

/** Returns "[Class selector]" for each message to a class whose name ends with "Module". */
function listSwiftCalls(shimSource: string): string[] {
  const messages = shimSource.matchAll(/\[(\w+Module)\s+([^\]]+)\]/g);
  return [...messages].map(([, className, message = ""]) => {
    const labels = message.replace(/@selector\(.*?\)/g, "").match(/\w+:/g);
    const selector = labels?.join("") ?? message;
    return `[${className} ${selector}]`;
  });
}

function checkSwiftCalls({ files }: Project): string[] {
  const exportedMethods = listTypeDeclarations(filterFiles(files, /\.swift$/))
    .filter(({ node }) => node.text().includes("@objcMembers"))
    .flatMap(({ name, node }) =>
      findDescendants(node, "function_declaration")
        .filter((method) => method.text().startsWith("public static "))
        .map((method) => `[${name} ${getSelector(method)}]`),
    );
  return filterFiles(files, /\.mm$/).flatMap(({ path, text }) =>
    listSwiftCalls(text)
      .filter((call) => !exportedMethods.includes(call))
      .map((call) => `${path}: Swift does not export ${call}`),
  );
}

/** Each spec needs a registered Objective-C++ shim with every generated method, whose calls exist in Swift. */
export function checkIosModules(project: Project): string[] {
  return [
    ...listModuleSpecs(project, "ios").flatMap((spec) =>
      checkModule(project, spec),
    ),
    ...checkSwiftCalls(project),
  ];
}
