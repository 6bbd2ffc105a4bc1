import { ANDROID_RESOURCES, type ProjectFiles } from '../projectFiles';
import { findMismatch, findMissing } from './comparisons';
import {
  getAttributeValues,
  INFO_PLIST,
  MAIN_MANIFEST,
  readManifestPermissions,
  readPlist,
  readXmlElements,
  RELEASE_MANIFEST,
} from './parsers';

const EXTRACTION_RULES = 'xml/data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const FORBIDDEN_PLIST_KEYS = ['UIBackgroundModes', 'UIFileSharingEnabled'];

const PERMISSIONS_REMOVED_IN_RELEASE = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function findUnremovedPermissions(files: ProjectFiles): string[] {
  const removedPermissions = [MAIN_MANIFEST, RELEASE_MANIFEST].flatMap(
    manifestPath => readManifestPermissions(files, manifestPath).removed,
  );
  return findMissing(PERMISSIONS_REMOVED_IN_RELEASE, removedPermissions).map(
    permission => `The release build does not remove ${permission}`,
  );
}

function findBackupProblems(files: ProjectFiles): string[] {
  const [application] = readXmlElements(files, MAIN_MANIFEST, 'application');
  return Object.entries({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': `@${EXTRACTION_RULES}`,
  }).flatMap(([name, expected]) =>
    findMismatch(name, application?.getAttribute(name), expected),
  );
}

function findUnexcludedDomains(
  files: ProjectFiles,
  sectionName: 'cloud-backup' | 'device-transfer',
): string[] {
  const exclusions = readXmlElements(
    files,
    `${ANDROID_RESOURCES}/${EXTRACTION_RULES}.xml`,
    'exclude',
  ).filter(element => element.parentNode?.nodeName === sectionName);
  return findMissing(
    STORAGE_DOMAINS,
    getAttributeValues(exclusions, 'domain'),
  ).map(domain => `<${sectionName}> does not exclude domain ${domain}`);
}

export function findPrivacyProblems(files: ProjectFiles): string[] {
  const infoPlist = readPlist(files, INFO_PLIST);
  return [
    ...findUnremovedPermissions(files),
    ...findBackupProblems(files),
    ...findUnexcludedDomains(files, 'cloud-backup'),
    ...findUnexcludedDomains(files, 'device-transfer'),
    ...FORBIDDEN_PLIST_KEYS.filter(key => key in infoPlist).map(
      key => `Info.plist must not set ${key}`,
    ),
  ];
}
