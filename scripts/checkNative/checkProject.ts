import { checkAndroidModules } from "./checkAndroidModules";
import { checkAndroidReferences } from "./checkAndroidReferences";
import { checkAutolinking } from "./checkAutolinking";
import { checkIosModules } from "./checkIosModules";
import { checkSwiftModels } from "./checkSwiftModels";
import { checkSyntax } from "./checkSyntax";
import { checkXcodeProject } from "./checkXcodeProject";
import type { Project } from "./project";

/** Returns one message per error, each starting with a file path. */
export function checkProject(project: Project): string[] {
  // The other checks assume that every file parses.
  const syntaxErrors = checkSyntax(project);
  if (syntaxErrors.length > 0) return syntaxErrors;

  return [
    ...checkAutolinking(project),
    ...checkAndroidReferences(project),
    ...checkAndroidModules(project),
    ...checkXcodeProject(project),
    ...checkIosModules(project),
    ...checkSwiftModels(project),
  ];
}
