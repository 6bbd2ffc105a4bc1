import { create, type Font } from 'fontkit';

import { ANDROID_MAIN, type ProjectFiles } from '../projectFiles';
import { findMismatch, findMissing } from './comparisons';
import { INFO_PLIST, readPlist } from './parsers';
import { listBuildPhaseFiles, readXcodeObjects } from './xcodeProject';

const FONT_DIRECTORY = 'src/assets/fonts';
const ANDROID_FONT_DIRECTORY = `${ANDROID_MAIN}/assets/fonts`;

/** The icon package's own Gradle script and podspec copy this font into the app. */
const ICON_FONT = {
  family: 'Ionicons',
  filePath:
    'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
};

/** Android resolves `fontFamily` by file name and iOS by PostScript name, so the two must agree. */
function findNameProblems(
  files: ProjectFiles,
  filePath: string,
  family: string,
): string[] {
  const font = create(files.readBytes(filePath)) as Font;
  return findMismatch(
    `The PostScript name of ${filePath}`,
    font.postscriptName,
    family,
  );
}

function findTextFontProblems(files: ProjectFiles, family: string): string[] {
  const sourcePath = `${FONT_DIRECTORY}/${family}.ttf`;
  if (!files.hasFile(sourcePath)) {
    return [`Font family ${family} has no file ${sourcePath}`];
  }

  const problems = findNameProblems(files, sourcePath, family);
  const androidPath = `${ANDROID_FONT_DIRECTORY}/${family}.ttf`;
  if (
    !files.hasFile(androidPath) ||
    !files.readBytes(androidPath).equals(files.readBytes(sourcePath))
  ) {
    problems.push(`${androidPath} is not a copy of ${sourcePath}`);
  }
  const iosResources = listBuildPhaseFiles(
    readXcodeObjects(files),
    'PBXResourcesBuildPhase',
  );
  if (!iosResources.includes(sourcePath)) {
    problems.push(`${sourcePath} is not in the Xcode Resources build phase`);
  }
  return problems;
}

/** Verifies that both projects link exactly `textFamilies` and the icon font. */
export function findFontProblems(
  files: ProjectFiles,
  textFamilies: string[],
): string[] {
  const expectedFileNames = [...textFamilies, ICON_FONT.family].map(
    family => `${family}.ttf`,
  );
  const listedFileNames = readPlist(files, INFO_PLIST).UIAppFonts as string[];

  return [
    ...textFamilies.flatMap(family => findTextFontProblems(files, family)),
    ...findNameProblems(files, ICON_FONT.filePath, ICON_FONT.family),
    ...findMissing(expectedFileNames, listedFileNames).map(
      fileName => `UIAppFonts lacks ${fileName}`,
    ),
    ...findMissing(listedFileNames, expectedFileNames).map(
      fileName => `UIAppFonts lists ${fileName}, which the theme does not use`,
    ),
  ];
}
