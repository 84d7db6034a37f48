import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import {
  Lang,
  parse,
  registerDynamicLanguage,
  type SgNode,
} from "@ast-grep/napi";

import type { SourceFile } from "./project";

registerDynamicLanguage({ kotlin, swift });

const languages: Record<string, string> = {
  ".kt": "kotlin",
  ".swift": "swift",
};

/** Parses Kotlin, Swift or TypeScript with its tree-sitter grammar. */
export function parseSource(file: SourceFile): SgNode {
  const language = languages[path.extname(file.path)] ?? Lang.TypeScript;
  return parse(language, file.text).root();
}

export function findDescendants(node: SgNode, kind: string): SgNode[] {
  return node.findAll({ rule: { kind } });
}

export function findChildren(node: SgNode, ...kinds: string[]): SgNode[] {
  return node
    .children()
    .filter((child) => kinds.some((kind) => child.is(kind)));
}

export function getDeclaredName(declaration: SgNode): string {
  const [name] = findChildren(
    declaration,
    "type_identifier",
    "simple_identifier",
  );
  return name?.text() ?? "";
}

/** Returns the Swift classes, structs, enums and actors, or the Kotlin classes, in `files`. */
export function listTypeDeclarations(files: SourceFile[]) {
  return files.flatMap((file) =>
    findChildren(parseSource(file), "class_declaration").map((node) => ({
      path: file.path,
      name: getDeclaredName(node),
      node,
    })),
  );
}
