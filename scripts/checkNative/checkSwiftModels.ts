import type { SgNode } from "@ast-grep/napi";

import { filterFiles, type Project } from "./project";
import {
  findChildren,
  findDescendants,
  getDeclaredName,
  listTypeDeclarations,
  parseSource,
} from "./syntaxTree";

/** Each Swift file decodes JSON whose shape the TypeScript file declares. */
const modelFiles = [
  { swift: /\/AlarmRequest\.swift$/, typeScript: /\/NativeIosAlarmKit\.ts$/ },
  { swift: /\/WidgetSnapshot\.swift$/, typeScript: /\/WidgetSnapshot\.ts$/ },
];

/** Returns the JSON keys and enum raw values that a `Decodable` type reads. */
function listDecodedNames(swiftType: SgNode): string[] {
  const keys = findDescendants(swiftType, "class_body")
    .flatMap((body) => findChildren(body, "property_declaration"))
    .flatMap((property) => findChildren(property, "pattern"))
    .map(getDeclaredName);
  const rawValues = findDescendants(swiftType, "enum_entry").map(
    (entry) =>
      findDescendants(entry, "line_str_text")[0]?.text() ??
      getDeclaredName(entry),
  );
  return [...keys, ...rawValues];
}

/** Catches a key or string literal that was renamed in TypeScript only, which would make decoding fail. */
export function checkSwiftModels({ files }: Project): string[] {
  return modelFiles.flatMap(({ swift, typeScript }) => {
    const declaredNames = filterFiles(files, typeScript)
      .map(parseSource)
      .flatMap((root) => [
        ...findDescendants(root, "property_identifier"),
        ...findDescendants(root, "string_fragment"),
      ])
      .map((node) => node.text());
    return listTypeDeclarations(filterFiles(files, swift)).flatMap((type) =>
      listDecodedNames(type.node)
        .filter((name) => !declaredNames.includes(name))
        .map(
          (name) => `${type.path}: "${name}" is not in the TypeScript model`,
        ),
    );
  });
}
