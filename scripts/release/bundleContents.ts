import { findMissing } from './comparisons';
import { ANDROID_ONLY_PACKAGE, type Platform } from './platforms';

const DEVELOPMENT_CODE_PATTERN =
  /^(dev|test|e2e|bench|scripts)\/|^src\/.*\.test\.tsx?$|^node_modules\/(react-dom|react-native-web)\//;

function isForPlatform(filePath: string, platform: Platform): boolean {
  return filePath.startsWith('src/') && filePath.includes(`.${platform}.`);
}

function isForOtherPlatform(filePath: string, platform: Platform): boolean {
  return platform === 'android'
    ? isForPlatform(filePath, 'ios')
    : isForPlatform(filePath, 'android') ||
        filePath.startsWith(`node_modules/${ANDROID_ONLY_PACKAGE}/`);
}

/**
 * Compares `bundledFiles`, from the source map, with `sourceFiles`, the files under `src`.
 * Both hold project paths.
 */
export function findBundleProblems(
  platform: Platform,
  bundledFiles: string[],
  sourceFiles: string[],
): string[] {
  const platformAdapters = sourceFiles.filter(
    filePath =>
      isForPlatform(filePath, platform) &&
      !DEVELOPMENT_CODE_PATTERN.test(filePath),
  );
  return [
    ...bundledFiles
      .filter(filePath => DEVELOPMENT_CODE_PATTERN.test(filePath))
      .map(filePath => `The bundle contains development code: ${filePath}`),
    ...bundledFiles
      .filter(filePath => isForOtherPlatform(filePath, platform))
      .map(filePath => `The bundle contains the other platform's ${filePath}`),
    ...findMissing(platformAdapters, bundledFiles).map(
      filePath => `The bundle lacks the adapter ${filePath}`,
    ),
  ];
}
