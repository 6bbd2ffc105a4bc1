import path from 'node:path';

import { IOS_APP, IOS_ASSET_CATALOG, type ProjectFiles } from '../projectFiles';
import { findMismatch, findMissing } from './comparisons';
import {
  getAttributeValues,
  INFO_PLIST,
  readJson,
  readPlist,
  readXmlElements,
} from './parsers';
import { listBuildPhaseFiles, readXcodeObjects } from './xcodeProject';

const APP_ICON = `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`;

/** Byte offsets of the IHDR fields in a PNG file. */
const PNG_OFFSETS = { width: 16, height: 20, colorType: 25 };
const PNG_COLOR_TYPE_RGB = '2';

interface AssetContents {
  images?: { filename?: string }[];
}

function listCatalogImages(files: ProjectFiles): string[] {
  return files
    .listFiles(IOS_ASSET_CATALOG)
    .filter(filePath => filePath.endsWith('/Contents.json'))
    .flatMap(filePath =>
      (readJson<AssetContents>(files, filePath).images ?? [])
        .flatMap(image => image.filename ?? [])
        .map(fileName => `${path.posix.dirname(filePath)}/${fileName}`),
    );
}

function listLaunchScreenImageSets(files: ProjectFiles): string[] {
  const name = String(readPlist(files, INFO_PLIST).UILaunchStoryboardName);
  const imageViews = readXmlElements(
    files,
    `${IOS_APP}/${name}.storyboard`,
    'imageView',
  );
  return getAttributeValues(imageViews, 'image').map(
    imageName => `${IOS_ASSET_CATALOG}/${imageName}.imageset/Contents.json`,
  );
}

function findAppIconProblems(files: ProjectFiles): string[] {
  const png = files.readBytes(APP_ICON);
  const size = `${png.readUInt32BE(PNG_OFFSETS.width)}x${png.readUInt32BE(PNG_OFFSETS.height)}`;
  return [
    ...findMismatch('AppIcon.png size', size, '1024x1024'),
    ...findMismatch(
      'AppIcon.png color type (2 is RGB without alpha)',
      png[PNG_OFFSETS.colorType],
      PNG_COLOR_TYPE_RGB,
    ),
  ];
}

export function findIosResourceProblems(files: ProjectFiles): string[] {
  const objects = readXcodeObjects(files);
  const builtFiles = [
    ...listBuildPhaseFiles(objects, 'PBXSourcesBuildPhase'),
    ...listBuildPhaseFiles(objects, 'PBXResourcesBuildPhase'),
  ];
  const referencedFiles = [
    ...builtFiles,
    ...listCatalogImages(files),
    ...listLaunchScreenImageSets(files),
  ];
  const buildableFiles = files
    .listFiles(IOS_APP)
    .filter(filePath => /\.(swift|storyboard|xcprivacy)$/.test(filePath));

  return [
    ...referencedFiles
      .filter(filePath => !files.hasFile(filePath))
      .map(filePath => `${filePath} is referenced but does not exist`),
    ...findMissing(buildableFiles, builtFiles).map(
      filePath => `${filePath} is in no build phase`,
    ),
    ...findAppIconProblems(files),
  ];
}
