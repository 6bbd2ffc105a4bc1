import type { ProjectFiles } from '../projectFiles';
import { findCaptures, findMissing } from './comparisons';
import {
  INFO_PLIST,
  MAIN_MANIFEST,
  readAppSource,
  readManifestPermissions,
  readPlist,
} from './parsers';

interface Capability {
  /** Text whose presence in `src` shows that the app uses the capability. */
  sourceMarker: string;
  androidPermissions: string[];
  iosUsageKeys: string[];
}

const CAPABILITIES: Capability[] = [
  {
    sourceMarker: 'react-native-vision-camera',
    androidPermissions: ['CAMERA'],
    // App Store validation also requires a description for an API that a library merely links.
    iosUsageKeys: ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'],
  },
  {
    sourceMarker: '@react-native-community/geolocation',
    androidPermissions: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
    iosUsageKeys: [
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    ],
  },
  {
    sourceMarker: 'react-native-image-picker',
    androidPermissions: [],
    iosUsageKeys: ['NSPhotoLibraryUsageDescription'],
  },
  {
    sourceMarker: '@notifee/react-native',
    androidPermissions: [
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
    ],
    iosUsageKeys: [],
  },
  {
    sourceMarker: 'Vibration.vibrate',
    androidPermissions: ['VIBRATE'],
    iosUsageKeys: [],
  },
];

/** Matches `PermissionsAndroid.PERMISSIONS.NAME` and `'android.permission.NAME'`. */
const REQUESTED_PERMISSION_PATTERN =
  /(?:\.PERMISSIONS|android\.permission)\.([A-Z_]+)/g;

export function findPermissionProblems(files: ProjectFiles): string[] {
  const source = readAppSource(files);
  const capabilities = CAPABILITIES.filter(({ sourceMarker }) =>
    source.includes(sourceMarker),
  );
  const usedPermissions = [
    ...capabilities.flatMap(capability => capability.androidPermissions),
    ...findCaptures(source, REQUESTED_PERMISSION_PATTERN),
  ].map(name => `android.permission.${name}`);
  const { declared } = readManifestPermissions(files, MAIN_MANIFEST);
  const infoPlist = readPlist(files, INFO_PLIST);

  return [
    ...findMissing(usedPermissions, declared).map(
      permission => `AndroidManifest.xml does not declare ${permission}`,
    ),
    ...capabilities
      .flatMap(capability => capability.iosUsageKeys)
      .filter(key => !infoPlist[key])
      .map(key => `Info.plist has no text for ${key}`),
  ];
}
