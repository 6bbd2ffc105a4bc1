import type { ProjectFiles } from '../projectFiles';
import { findCaptures, findMissing } from './comparisons';
import { readJson, readPlist, readXmlElements } from './parsers';
import { readXcodeObjects, XCODE_PROJECT } from './xcodeProject';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Stockdays',
  'ios/Stockdays.xcodeproj',
];

function parseXcodeProject(files: ProjectFiles): void {
  const referencedIds = findCaptures(
    files.readText(XCODE_PROJECT),
    /\b([0-9A-F]{24})\b/g,
  );
  const definedIds = Object.keys(readXcodeObjects(files));
  const undefinedIds = findMissing(referencedIds, definedIds);
  if (undefinedIds.length > 0) {
    throw new Error(`Undefined object ids ${undefinedIds.join(', ')}`);
  }
}

function parseFile(files: ProjectFiles, filePath: string): void {
  if (/\.(xml|storyboard|xcscheme|plist|xcprivacy)$/.test(filePath)) {
    readXmlElements(files, filePath, '*');
  }
  if (/\.(plist|xcprivacy)$/.test(filePath)) {
    readPlist(files, filePath);
  }
  if (filePath.endsWith('.json')) {
    readJson(files, filePath);
  }
  if (filePath === XCODE_PROJECT) {
    parseXcodeProject(files);
  }
}

export function findSyntaxProblems(files: ProjectFiles): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    files.listFiles(directory),
  ).flatMap(filePath => {
    try {
      parseFile(files, filePath);
      return [];
    } catch (error) {
      return [`${filePath} does not parse: ${String(error)}`];
    }
  });
}
