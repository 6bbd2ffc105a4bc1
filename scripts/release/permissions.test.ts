import { INFO_PLIST, MAIN_MANIFEST } from './parsers';
import { findPermissionProblems } from './permissions';
import { editFile, writeFile } from './testFiles';

const REQUEST_SOURCE = 'PermissionsAndroid.PERMISSIONS.RECORD_AUDIO';

it('reports an undeclared permission that an imported library needs', () => {
  const files = editFile(MAIN_MANIFEST, /<.*permission.CAMERA.*>/, '');

  expect(findPermissionProblems(files)).toEqual([
    'AndroidManifest.xml does not declare android.permission.CAMERA',
  ]);
});

it('does not count a removed permission as declared', () => {
  const files = editFile(
    MAIN_MANIFEST,
    'CAMERA"',
    'CAMERA" tools:node="remove"',
  );

  expect(findPermissionProblems(files)).toEqual([
    'AndroidManifest.xml does not declare android.permission.CAMERA',
  ]);
});

it('reports an undeclared permission that the source requests', () => {
  const files = writeFile('src/example.ts', REQUEST_SOURCE);

  expect(findPermissionProblems(files)).toEqual([
    'AndroidManifest.xml does not declare android.permission.RECORD_AUDIO',
  ]);
});

it('ignores a permission that only a test names', () => {
  const files = writeFile('src/example.test.ts', REQUEST_SOURCE);

  expect(findPermissionProblems(files)).toEqual([]);
});

it('reports an empty usage description', () => {
  const files = editFile(
    INFO_PLIST,
    /(NSLocationWhenInUseUsageDescription<\/key>\s*<string>)[^<]+/,
    '$1',
  );

  expect(findPermissionProblems(files)).toEqual([
    'Info.plist has no text for NSLocationWhenInUseUsageDescription',
  ]);
});
