import { ANDROID_MAIN, IOS_APP, type ProjectFiles } from '../projectFiles';
import { findMismatch } from './comparisons';
import { readJson, type PackageJson } from './parsers';
import { listAppConfigurations, readXcodeObjects } from './xcodeProject';

/** A mismatch with the name that index.js registers fails only at launch. */
const ROOT_COMPONENT_HOSTS = [
  `${ANDROID_MAIN}/java/app/stockdays/MainActivity.kt`,
  `${IOS_APP}/SceneDelegate.swift`,
];

/** Returns the argument of a `name value` line in a Gradle script or Podfile. */
function getSetting(script: string, name: string): string {
  const pattern = new RegExp(`^\\s*${name} ["']?([\\w.]+)`, 'm');
  const value = pattern.exec(script)?.[1];
  if (value === undefined) {
    throw new Error(`No line sets ${name}`);
  }
  return value;
}

export function findIdentityProblems(files: ProjectFiles): string[] {
  const { version } = readJson<PackageJson>(files, 'package.json');
  const { name } = readJson<{ name: string }>(files, 'app.json');
  const gradleScript = files.readText('android/app/build.gradle');
  const podfile = files.readText('ios/Podfile');

  const expectedSettings = Object.entries({
    MARKETING_VERSION: version,
    CURRENT_PROJECT_VERSION: getSetting(gradleScript, 'versionCode'),
    PRODUCT_BUNDLE_IDENTIFIER: getSetting(gradleScript, 'applicationId'),
    IPHONEOS_DEPLOYMENT_TARGET: getSetting(podfile, 'platform :ios,'),
  });

  return [
    ...findMismatch(
      'versionName',
      getSetting(gradleScript, 'versionName'),
      version,
    ),
    ...listAppConfigurations(readXcodeObjects(files)).flatMap(configuration =>
      expectedSettings.flatMap(([key, expected]) =>
        findMismatch(
          `${key} (${configuration.name})`,
          configuration.buildSettings?.[key],
          expected,
        ),
      ),
    ),
    ...ROOT_COMPONENT_HOSTS.filter(
      filePath => !files.readText(filePath).includes(`"${name}"`),
    ).map(filePath => `${filePath} does not start the component "${name}"`),
  ];
}
