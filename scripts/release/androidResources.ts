import path from 'node:path';

import {
  ANDROID_MAIN,
  ANDROID_RESOURCES,
  type ProjectFiles,
} from '../projectFiles';
import { findCaptures, findMissing } from './comparisons';
import { readAppSource, readXmlElements } from './parsers';

/** AppCompat defines the resources whose names start with `abc_`. */
const REFERENCE_PATTERN = /["'>]@([a-z]+\/(?!abc_)[\w.]+)/g;
/** Notifee looks its icon up by name at run time, so the build does not catch a wrong one. */
const NOTIFICATION_ICON_PATTERN = /'(ic_\w+)'/g;

/** Returns the resources that one file defines, as `type/name`. */
function listDefinedResources(files: ProjectFiles, filePath: string): string[] {
  const { dir, name } = path.posix.parse(filePath);
  const resourceType = path.posix.basename(dir).replace(/-.*/, '');
  if (resourceType !== 'values') {
    return [`${resourceType}/${name}`];
  }
  return readXmlElements(files, filePath, '*')
    .filter(element => element.parentNode?.nodeName === 'resources')
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
}

export function findAndroidResourceProblems(files: ProjectFiles): string[] {
  const definedResources = files
    .listFiles(ANDROID_RESOURCES)
    .flatMap(filePath => listDefinedResources(files, filePath));
  const xmlReferences = files
    .listFiles(ANDROID_MAIN)
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(filePath =>
      findCaptures(files.readText(filePath), REFERENCE_PATTERN),
    );
  const sourceReferences = findCaptures(
    readAppSource(files),
    NOTIFICATION_ICON_PATTERN,
  ).map(name => `drawable/${name}`);

  return findMissing(
    [...xmlReferences, ...sourceReferences],
    definedResources,
  ).map(resource => `@${resource} is referenced but not defined`);
}
