import { createProjectFiles, type ProjectFiles } from '../projectFiles';
import { runCommand } from './commands';
import { readJson, type PackageJson } from './parsers';

const GENERATED_DIRECTORIES = {
  android: 'android/app/build/generated/source/codegen',
  ios: 'build/generated/ios/ReactCodegen',
};
const MODULE_PROVIDERS = `${GENERATED_DIRECTORIES.ios}/RCTModuleProviders.mm`;

/** Runs React Native's code generator for both platforms and returns its output. */
export function runCodegen(outputDirectory: string): ProjectFiles {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.'],
    ...['--targetPlatform', 'all'],
    ...['--outputPath', outputDirectory],
    '--forceOutputPath',
  ]);
  return createProjectFiles(outputDirectory);
}

/** Returns the codegen library names that `packageNames` declare. */
export function listSpecNames(
  files: ProjectFiles,
  packageNames: string[],
): string[] {
  return packageNames.flatMap(
    name =>
      readJson<PackageJson>(files, `node_modules/${name}/package.json`)
        .codegenConfig?.name ?? [],
  );
}

export function findCodegenProblems(
  output: ProjectFiles,
  specNames: string[],
): string[] {
  const problems = Object.entries(GENERATED_DIRECTORIES).flatMap(
    ([platform, directory]) => {
      const filePaths = output.listFiles(directory);
      return specNames
        .filter(name => !filePaths.some(filePath => filePath.includes(name)))
        .map(name => `No ${platform} code was generated for ${name}`);
    },
  );
  if (output.readText(MODULE_PROVIDERS).includes('RNDatePicker')) {
    problems.push(
      'RCTModuleProviders.mm lists RNDatePicker, which fails at launch; run "npx patch-package"',
    );
  }
  return problems;
}
