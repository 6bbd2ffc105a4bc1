import { projectFiles } from '../projectFiles';
import { findFontProblems } from './fonts';
import { INFO_PLIST } from './parsers';
import { editFile, removeFile, writeFile } from './testFiles';
import { XCODE_PROJECT } from './xcodeProject';

const FAMILIES = [
  'Inter-Regular',
  'Inter-SemiBold',
  'Inter-Bold',
  'JetBrainsMono-Medium',
];
const SOURCE_FONT = 'src/assets/fonts/Inter-Bold.ttf';
const ANDROID_FONT = 'android/app/src/main/assets/fonts/Inter-Bold.ttf';
const regularFont = projectFiles.readBytes(
  'src/assets/fonts/Inter-Regular.ttf',
);

it('reports a family that has no font file', () => {
  expect(
    findFontProblems(projectFiles, [...FAMILIES, 'Inter-Black']),
  ).toContain(
    'Font family Inter-Black has no file src/assets/fonts/Inter-Black.ttf',
  );
});

it('reports a font whose PostScript name differs from its file name', () => {
  const files = writeFile(SOURCE_FONT, regularFont);

  expect(findFontProblems(files, FAMILIES)).toContain(
    `The PostScript name of ${SOURCE_FONT} is Inter-Regular; expected Inter-Bold`,
  );
});

it.each([
  ['missing', removeFile(ANDROID_FONT)],
  ['different', writeFile(ANDROID_FONT, regularFont)],
])('reports a %s Android copy', (_description, files) => {
  expect(findFontProblems(files, FAMILIES)).toEqual([
    `${ANDROID_FONT} is not a copy of ${SOURCE_FONT}`,
  ]);
});

it('reports a font that Xcode does not copy', () => {
  const files = editFile(
    XCODE_PROJECT,
    /\w+ \/\* Inter-Bold.ttf in Resources \*\/,/,
    '',
  );

  expect(findFontProblems(files, FAMILIES)).toEqual([
    `${SOURCE_FONT} is not in the Xcode Resources build phase`,
  ]);
});

it('reports that UIAppFonts lacks the icon font', () => {
  const files = editFile(INFO_PLIST, '<string>Ionicons.ttf</string>', '');

  expect(findFontProblems(files, FAMILIES)).toEqual([
    'UIAppFonts lacks Ionicons.ttf',
  ]);
});

it('reports a linked font that the theme does not use', () => {
  expect(findFontProblems(projectFiles, FAMILIES.slice(1))).toEqual([
    'UIAppFonts lists Inter-Regular.ttf, which the theme does not use',
  ]);
});
