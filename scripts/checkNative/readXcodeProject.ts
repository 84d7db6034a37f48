import { posix } from "node:path";

import { parse } from "@bacons/xcode/json";

import type { SourceFile } from "./project";

/** The fields of project.pbxproj objects that are read here. Strings other than `name` and `path` are object ids. */
interface ProjectObject {
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  targets?: string[];
  knownRegions?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
}

export interface XcodeTarget {
  name: string;
  /** The files in its build phases, its Info.plist and its entitlements. */
  paths: string[];
}

export interface XcodeProject {
  /** Every file reference, except those that CocoaPods generates. */
  paths: string[];
  targets: XcodeTarget[];
  languages: string[];
}

/** Throws if an object id that it follows is not defined. */
export function readXcodeProject(file: SourceFile): XcodeProject {
  const { objects, rootObject } = parse(file.text) as unknown as {
    objects: Record<string, ProjectObject>;
    rootObject: string;
  };

  function getObject(id = ""): ProjectObject {
    const object = objects[id];
    if (!object) throw new Error(`${file.path}: object "${id}" is not defined`);
    return object;
  }
  const getObjects = (ids: string[] = []) => ids.map(getObject);

  const filePaths = new Map<ProjectObject, string>();
  function indexObjectPaths(object: ProjectObject, parentPath: string) {
    if (object.sourceTree !== "<group>" || object.path === "Pods") return;
    const path = posix.join(parentPath, object.path ?? "");
    if (!object.children) filePaths.set(object, path);
    for (const child of getObjects(object.children))
      indexObjectPaths(child, path);
  }

  function readTarget(target: ProjectObject): XcodeTarget {
    const buildPaths = getObjects(target.buildPhases)
      .flatMap((phase) => getObjects(phase.files))
      .flatMap(({ fileRef }) => filePaths.get(getObject(fileRef)) ?? []);
    const { buildConfigurations } = getObject(target.buildConfigurationList);
    const settingPaths = getObjects(buildConfigurations)
      .flatMap(({ buildSettings = {} }) => [
        buildSettings.INFOPLIST_FILE,
        buildSettings.CODE_SIGN_ENTITLEMENTS,
      ])
      .flatMap((path) => (path ? `ios/${path}` : []));
    return { name: target.name ?? "", paths: [...buildPaths, ...settingPaths] };
  }

  const { mainGroup, targets, knownRegions = [] } = getObject(rootObject);
  indexObjectPaths(getObject(mainGroup), "ios");
  return {
    paths: [...filePaths.values()],
    targets: getObjects(targets).map(readTarget),
    languages: knownRegions.filter((region) => region !== "Base"),
  };
}
