import { ANDROID_RESOURCES } from '../projectFiles';
import { findAndroidResourceProblems } from './androidResources';
import { editFile, removeFile, writeFile } from './testFiles';

it('reports a missing layer of the adaptive icon', () => {
  const files = removeFile(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_monochrome.xml`,
  );

  expect(findAndroidResourceProblems(files)).toEqual([
    '@drawable/ic_launcher_monochrome is referenced but not defined',
  ]);
});

it('reports a color that a style references after a rename', () => {
  const files = editFile(
    `${ANDROID_RESOURCES}/values/colors.xml`,
    'app_primary',
    'app_accent',
  );

  expect(findAndroidResourceProblems(files)).toEqual([
    '@color/app_primary is referenced but not defined',
  ]);
});

it('reports a notification icon that has no drawable', () => {
  const files = writeFile('src/example.ts', "const smallIcon = 'ic_bell';");

  expect(findAndroidResourceProblems(files)).toEqual([
    '@drawable/ic_bell is referenced but not defined',
  ]);
});
