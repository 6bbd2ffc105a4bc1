import type { ProjectFiles } from '../projectFiles';
import { runReactNativeCli } from './commands';
import { readJson, type PackageJson } from './parsers';
import { ANDROID_ONLY_PACKAGE, PLATFORMS, type Platform } from './platforms';

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

export function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
}

/** Returns the runtime dependencies that ship a Gradle project. */
export function listNativePackages(files: ProjectFiles): string[] {
  const { dependencies } = readJson<PackageJson>(files, 'package.json');
  return Object.keys(dependencies).filter(name =>
    ['build.gradle', 'build.gradle.kts'].some(fileName =>
      files.hasFile(`node_modules/${name}/android/${fileName}`),
    ),
  );
}

export function findAutolinkingProblems(
  config: AutolinkingConfig,
  nativePackages: string[],
): string[] {
  const packageNames = new Set([
    ...nativePackages,
    ...Object.keys(config.dependencies),
  ]);
  return PLATFORMS.flatMap(platform =>
    [...packageNames].flatMap(name => {
      const isLinked = Boolean(config.dependencies[name]?.platforms[platform]);
      const isExpected =
        nativePackages.includes(name) &&
        (platform === 'android' || name !== ANDROID_ONLY_PACKAGE);
      if (isLinked === isExpected) {
        return [];
      }
      return isExpected
        ? [`${name} is not linked on ${platform}`]
        : [`${name} must not be linked on ${platform}`];
    }),
  );
}
