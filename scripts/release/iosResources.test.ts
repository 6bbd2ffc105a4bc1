import { IOS_ASSET_CATALOG, projectFiles } from '../projectFiles';
import { findIosResourceProblems } from './iosResources';
import { editFile, removeFile, writeFile } from './testFiles';

const LAUNCH_MARK = `${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark@2x.png`;

it.each(['ios/Stockdays/SceneDelegate.swift', LAUNCH_MARK])(
  'reports that %s is missing',
  filePath => {
    expect(findIosResourceProblems(removeFile(filePath))).toEqual([
      `${filePath} is referenced but does not exist`,
    ]);
  },
);

it('reports a launch screen image that is not in the asset catalog', () => {
  const files = editFile(
    'ios/Stockdays/LaunchScreen.storyboard',
    'image="LaunchMark"',
    'image="Logo"',
  );

  expect(findIosResourceProblems(files)).toEqual([
    'ios/Stockdays/Images.xcassets/Logo.imageset/Contents.json is referenced but does not exist',
  ]);
});

it('reports a Swift file that the target does not compile', () => {
  const files = writeFile('ios/Stockdays/Widget.swift', '');

  expect(findIosResourceProblems(files)).toEqual([
    'ios/Stockdays/Widget.swift is in no build phase',
  ]);
});

describe('with a 192 px RGBA image as the app icon', () => {
  const files = writeFile(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    projectFiles.readBytes(LAUNCH_MARK),
  );

  it('reports the size', () => {
    expect(findIosResourceProblems(files)).toContain(
      'AppIcon.png size is 192x192; expected 1024x1024',
    );
  });

  it('reports the alpha channel', () => {
    expect(findIosResourceProblems(files)).toContain(
      'AppIcon.png color type (2 is RGB without alpha) is 6; expected 2',
    );
  });
});
