import { INFO_PLIST, MAIN_MANIFEST } from './parsers';
import { findSyntaxProblems } from './syntax';
import { editFile } from './testFiles';
import { XCODE_PROJECT } from './xcodeProject';

it.each([
  [MAIN_MANIFEST, '</queries>'],
  [INFO_PLIST, '</array>'],
  ['ios/Stockdays/PrivacyInfo.xcprivacy', '</dict>'],
  ['ios/Stockdays/LaunchScreen.storyboard', '</scene>'],
  ['ios/Stockdays/Images.xcassets/Contents.json', '}'],
  [XCODE_PROJECT, '};'],
])('reports %s without its first %s', (filePath, token) => {
  const files = editFile(filePath, token, '');

  expect(findSyntaxProblems(files)).toEqual([
    expect.stringContaining(`${filePath} does not parse`),
  ]);
});

it('reports a reference to an undefined Xcode object', () => {
  const files = editFile(
    XCODE_PROJECT,
    /fileRef = \w+/,
    'fileRef = AAAAAAAAAAAAAAAAAAAAAAAA',
  );

  expect(findSyntaxProblems(files)).toEqual([
    expect.stringContaining('Undefined object ids AAAAAAAAAAAAAAAAAAAAAAAA'),
  ]);
});
