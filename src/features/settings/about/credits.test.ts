import { readFileSync } from 'node:fs';

import manifest from '../../../../package.json';
import { APP_VERSION } from './appVersion';
import { LIBRARY_CREDITS } from './credits';

function readLicence(packageName: string): string {
  const path = `node_modules/${packageName}/package.json`;
  return JSON.parse(readFileSync(path, 'utf8')).license;
}

it('shows the version in package.json', () => {
  expect(APP_VERSION).toBe(manifest.version);
});

it('credits every runtime dependency under its own licence', () => {
  const uncreditedNames = Object.keys(manifest.dependencies).filter(name => {
    const credit = LIBRARY_CREDITS.find(
      ({ title }) => title === `${readLicence(name)} licence`,
    );
    return !credit?.works.some(work => work.name === name && work.notice);
  });

  expect(uncreditedNames).toEqual([]);
});
