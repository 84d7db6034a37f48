import type { SgNode } from "@ast-grep/napi";

import {
  filterFiles,
  findCaptures,
  listModuleSpecs,
  type Project,
} from "./project";
import {
  findChildren,
  findDescendants,
  getDeclaredName,
  listTypeDeclarations,
} from "./syntaxTree";

const kotlinTypes: Record<string, string> = {
  boolean: "Boolean",
  double: "Double",
};

/** Returns a signature such as "arm(ReadableMap, Promise)" for each abstract method, with Kotlin's type names. */
function listAbstractSignatures(javaSource: string): string[] {
  const methods = javaSource.matchAll(/public abstract .* (\w+)\((.*)\);/g);
  return [...methods].map(([, name, parameters = ""]) => {
    const types = [...parameters.matchAll(/(\w+) \w+(?:,|$)/g)].map(
      ([, type = ""]) => kotlinTypes[type] ?? type,
    );
    return `${name}(${types.join(", ")})`;
  });
}

function listOverrideSignatures(kotlinClass: SgNode): string[] {
  return findChildren(kotlinClass, "class_body")
    .flatMap((body) => findChildren(body, "function_declaration"))
    .filter((method) =>
      findChildren(method, "modifiers")[0]?.text().includes("override"),
    )
    .map((method) => {
      const types = findChildren(method, "function_value_parameters")
        .flatMap((parameters) => findDescendants(parameters, "user_type"))
        .map((type) => type.text());
      return `${getDeclaredName(method)}(${types.join(", ")})`;
    });
}

function extendsClass(kotlinClass: SgNode, superclassName: string): boolean {
  return findChildren(kotlinClass, "delegation_specifier").some((supertype) =>
    supertype.text().startsWith(`${superclassName}(`),
  );
}

/** Each spec needs a registered Kotlin class that overrides every generated method. */
export function checkAndroidModules(project: Project): string[] {
  const classes = listTypeDeclarations(filterFiles(project.files, /\.kt$/));
  const registeredSpecs = filterFiles(project.files, /Package\.kt$/).flatMap(
    ({ text }) => findCaptures(text, /(\w+)\.NAME\b/g),
  );

  return listModuleSpecs(project, "android").flatMap(({ path, specName }) => {
    const generatedFile = project.generatedFiles.find((file) =>
      file.path.endsWith(`/${specName}.java`),
    );
    if (!generatedFile) return `${path}: codegen produced no ${specName}.java`;
    const moduleClass = classes.find(({ node }) =>
      extendsClass(node, specName),
    );
    if (!moduleClass) return `${path}: no Kotlin class extends ${specName}`;
    if (!registeredSpecs.includes(specName))
      return `${moduleClass.path}: no package registers ${specName}.NAME`;

    const overrides = listOverrideSignatures(moduleClass.node);
    return listAbstractSignatures(generatedFile.text)
      .filter((signature) => !overrides.includes(signature))
      .map(
        (signature) => `${moduleClass.path}: ${signature} is not implemented`,
      );
  });
}
