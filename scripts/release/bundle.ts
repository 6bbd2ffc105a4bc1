import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, projectFiles, toRelativePath } from '../projectFiles';
import { findBundleProblems } from './bundleContents';
import { runCommand, runReactNativeCli } from './commands';
import type { Platform } from './platforms';
import type { CheckResult } from './report';

/** The hermes-compiler package has a build for these hosts only. */
const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Bundles with the options of a native release build and returns the bundled files. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', `${bundlePath}.assets`],
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => toRelativePath(PROJECT_ROOT, source));
}

/** Compiles the bundle to Hermes bytecode and returns the size as text. */
function compileBytecode(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (compiler === undefined) {
    return `bytecode NOT COMPILED (no hermesc for ${host})`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', compiler),
    // -output-source-map moves debug information out of the bytecode, as Gradle does.
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return `${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`;
}

export function checkBundle(
  platform: Platform,
  outputDirectory: string,
): CheckResult {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bundledFiles = buildBundle(platform, bundlePath);
  return {
    problems: findBundleProblems(
      platform,
      bundledFiles,
      projectFiles.listFiles('src'),
    ),
    detail: `${bundledFiles.length} modules, ${compileBytecode(bundlePath)}`,
  };
}
