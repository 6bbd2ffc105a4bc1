import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import plist, { type PlistObject } from 'plist';

import { ANDROID_MAIN, IOS_APP, type ProjectFiles } from '../projectFiles';

export const MAIN_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
export const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
export const INFO_PLIST = `${IOS_APP}/Info.plist`;

export interface PackageJson {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

/** Returns the elements named `tagName`, or all of them for `*`. Throws on malformed XML. */
export function readXmlElements(
  files: ProjectFiles,
  filePath: string,
  tagName: string,
): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xml = parser.parseFromString(files.readText(filePath), 'text/xml');
  return [...xml.getElementsByTagName(tagName)];
}

export function getAttributeValues(
  elements: Element[],
  attributeName: string,
): string[] {
  return elements.flatMap(element => element.getAttribute(attributeName) ?? []);
}

export function readPlist(files: ProjectFiles, filePath: string): PlistObject {
  return plist.parse(files.readText(filePath)) as PlistObject;
}

export function readJson<T>(files: ProjectFiles, filePath: string): T {
  return JSON.parse(files.readText(filePath)) as T;
}

/** Returns the permissions that a manifest declares and those that it removes from the merge. */
export function readManifestPermissions(
  files: ProjectFiles,
  manifestPath: string,
): { declared: string[]; removed: string[] } {
  const elements = readXmlElements(files, manifestPath, 'uses-permission');
  const isRemoval = (element: Element): boolean =>
    element.getAttribute('tools:node') === 'remove';
  return {
    declared: getAttributeValues(
      elements.filter(element => !isRemoval(element)),
      'android:name',
    ),
    removed: getAttributeValues(elements.filter(isRemoval), 'android:name'),
  };
}

/** Returns the app's TypeScript sources as one string, without tests. */
export function readAppSource(files: ProjectFiles): string {
  return files
    .listFiles('src')
    .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
    .map(filePath => files.readText(filePath))
    .join('\n');
}
