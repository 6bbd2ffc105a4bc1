import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { fonts } from '@/theme/typography';

import { projectFiles, type ProjectFiles } from './projectFiles';
import { findAndroidResourceProblems } from './release/androidResources';
import {
  findAutolinkingProblems,
  listNativePackages,
  readAutolinkingConfig,
} from './release/autolinking';
import { checkBundle } from './release/bundle';
import {
  findCodegenProblems,
  listSpecNames,
  runCodegen,
} from './release/codegen';
import { findFontProblems } from './release/fonts';
import { findIdentityProblems } from './release/identity';
import { findIosResourceProblems } from './release/iosResources';
import { findPermissionProblems } from './release/permissions';
import { PLATFORMS } from './release/platforms';
import { findPrivacyProblems } from './release/privacy';
import { reportChecks, type Check } from './release/report';
import { findSyntaxProblems } from './release/syntax';

function createCheck(
  name: string,
  findProblems: (files: ProjectFiles) => string[],
): Check {
  return { name, run: () => ({ problems: findProblems(projectFiles) }) };
}

function listChecks(outputDirectory: string): Check[] {
  const nativePackages = listNativePackages(projectFiles);
  return [
    createCheck('Native project files parse', findSyntaxProblems),
    createCheck('Android resources exist', findAndroidResourceProblems),
    createCheck('iOS sources and resources exist', findIosResourceProblems),
    createCheck('Fonts are linked', files =>
      findFontProblems(files, Object.values(fonts)),
    ),
    createCheck('Permissions in use are declared', findPermissionProblems),
    createCheck('No INTERNET permission or cloud backup', findPrivacyProblems),
    createCheck('Versions and identifiers agree', findIdentityProblems),
    createCheck('Autolinking', () =>
      findAutolinkingProblems(readAutolinkingConfig(), nativePackages),
    ),
    createCheck('Codegen', files =>
      findCodegenProblems(
        runCodegen(outputDirectory),
        listSpecNames(files, nativePackages),
      ),
    ),
    ...PLATFORMS.map(platform => ({
      name: `Release bundle for ${platform}`,
      run: () => checkBundle(platform, outputDirectory),
    })),
  ];
}

function checkRelease(): boolean {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'stockdays-'));
  try {
    return reportChecks(listChecks(outputDirectory), console.log);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

process.exitCode = checkRelease() ? 0 : 1;
