import { findIdentityProblems } from './identity';
import { editFile } from './testFiles';
import { XCODE_PROJECT } from './xcodeProject';

it('reports an Android version that differs from package.json', () => {
  const files = editFile(
    'android/app/build.gradle',
    /versionName ".*"/,
    'versionName "0.1.0"',
  );

  expect(findIdentityProblems(files)).toEqual([
    expect.stringContaining('versionName is 0.1.0; expected'),
  ]);
});

it.each([
  ['MARKETING_VERSION', '0.1.0'],
  ['CURRENT_PROJECT_VERSION', '0'],
  ['PRODUCT_BUNDLE_IDENTIFIER', 'com.example'],
  ['IPHONEOS_DEPLOYMENT_TARGET', '15.1'],
])('reports the Xcode setting %s = %s', (key, value) => {
  const files = editFile(
    XCODE_PROJECT,
    new RegExp(`${key} = .*;`),
    `${key} = ${value};`,
  );

  expect(findIdentityProblems(files)).toEqual([
    expect.stringContaining(`${key} (Debug) is ${value}; expected`),
  ]);
});

it('reports a root component name that differs from app.json', () => {
  const files = editFile(
    'ios/Stockdays/SceneDelegate.swift',
    '"Stockdays"',
    '"App"',
  );

  expect(findIdentityProblems(files)).toEqual([
    'ios/Stockdays/SceneDelegate.swift does not start the component "Stockdays"',
  ]);
});
