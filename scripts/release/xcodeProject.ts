import path from 'node:path';

import { parse } from '@bacons/xcode/json';

import type { ProjectFiles } from '../projectFiles';

export const XCODE_PROJECT = 'ios/Stockdays.xcodeproj/project.pbxproj';

/** The fields that the checks read. Which of them exist depends on `isa`. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

/** The objects of a project file, by id. */
export type XcodeObjects = Record<string, XcodeObject>;

export function readXcodeObjects(files: ProjectFiles): XcodeObjects {
  return parse(files.readText(XCODE_PROJECT)).objects as XcodeObjects;
}

/** Returns the project paths of the files in a build phase. */
export function listBuildPhaseFiles(
  objects: XcodeObjects,
  phaseType: 'PBXResourcesBuildPhase' | 'PBXSourcesBuildPhase',
): string[] {
  return Object.values(objects)
    .filter(object => object.isa === phaseType)
    .flatMap(phase => phase.files ?? [])
    .flatMap(buildFileId => objects[buildFileId]?.fileRef ?? [])
    .flatMap(fileId => objects[fileId]?.path ?? [])
    .map(filePath => path.posix.join('ios', filePath));
}

/** Returns the app target's build configurations, Debug and Release. */
export function listAppConfigurations(objects: XcodeObjects): XcodeObject[] {
  return Object.values(objects).filter(
    object => object.buildSettings?.INFOPLIST_FILE !== undefined,
  );
}
