import type { SgNode } from "@ast-grep/napi";
import { parse as parseXcodeProject } from "@bacons/xcode/json";
import { DOMParser } from "@xmldom/xmldom";
import plist from "plist";

import { filterFiles, type Project, type SourceFile } from "./project";
import { parseSource } from "./syntaxTree";

/** tree-sitter recovers from an error by inserting an ERROR node or a missing, zero-length token. */
function assertValidNode(node: SgNode) {
  const line = node.range().start.line + 1;
  if (node.kind() === "ERROR") throw new Error(`syntax error at line ${line}`);
  if (node.isLeaf() && node.text() === "")
    throw new Error(`missing "${node.kind()}" at line ${line}`);
  node.children().forEach(assertValidNode);
}

function assertValidXml({ text }: SourceFile) {
  const parser = new DOMParser({
    onError(_level, message) {
      throw new Error(message);
    },
  });
  parser.parseFromString(text, "text/xml");
}

/** Each parser throws for an invalid file. A property list is parsed both as XML and as a plist. */
const parsers: [pathPattern: RegExp, parse: (file: SourceFile) => unknown][] = [
  [/\.(kt|swift)$/, (file) => assertValidNode(parseSource(file))],
  [/\.(xml|xcscheme|plist|entitlements|xcprivacy)$/, assertValidXml],
  [/\.(plist|entitlements|xcprivacy)$/, ({ text }) => plist.parse(text)],
  [/\.(json|xcstrings)$/, ({ text }) => JSON.parse(text)],
  [/\.pbxproj$/, ({ text }) => parseXcodeProject(text)],
];

export function checkSyntax({ files }: Project): string[] {
  const errors: string[] = [];
  for (const [pathPattern, parseFile] of parsers) {
    for (const file of filterFiles(files, pathPattern)) {
      try {
        parseFile(file);
      } catch (error) {
        errors.push(`${file.path}: cannot be parsed: ${String(error)}`);
      }
    }
  }
  return errors;
}
