import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import type { FileSystem } from '../files';
import type { PhotoLibrary, PickedPhotos } from '../photoLibrary';
import { fromFileUri } from './fileUri';
import { isJpegWithoutLocation } from './jpegMetadata';
import { MAX_PHOTO_EDGE, saveResizedJpeg } from './photoEncoding';

const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
/** Metadata precedes the pixels. A longer header leads to re-encoding. */
const MAX_HEADER_BYTES = 64 * 1024;

function getAssetPath(asset: Asset): string {
  return fromFileUri(asset.uri ?? '');
}

export function createNativePhotoLibrary(files: FileSystem): PhotoLibrary {
  /**
   * The picker normally re-encodes, which drops GPS tags, but it returns the
   * original bytes for a GIF on iOS and after any resize error on Android.
   * Only those are re-encoded here: on Android, nitro-image ignores the Exif
   * orientation that the picker's own output relies on.
   */
  async function createCleanCopy(asset: Asset): Promise<string> {
    const path = getAssetPath(asset);
    const isResized =
      Math.max(asset.width ?? 0, asset.height ?? 0) <= MAX_PHOTO_EDGE;
    const header = await files.readBytes(path, MAX_HEADER_BYTES);
    if (!isResized || !isJpegWithoutLocation(header)) {
      return saveResizedJpeg(await Images.loadFromFileAsync(path));
    }
    const copyPath = `${files.temporaryDirectory}/picked-${path.split('/').pop()}.jpg`;
    try {
      await files.copyFile(path, copyPath);
    } catch (error) {
      await files.remove(copyPath);
      throw error;
    }
    return copyPath;
  }

  /** On Android the picker also leaves an unreported copy of each original. */
  async function removePickerFiles(assets: Asset[]): Promise<void> {
    const names = await files.listDirectory(files.temporaryDirectory);
    const paths = new Set([
      ...assets.map(getAssetPath),
      ...names
        .filter(name => name.startsWith(ANDROID_PICKER_FILE_PREFIX))
        .map(name => `${files.temporaryDirectory}/${name}`),
    ]);
    await Promise.allSettled([...paths].map(path => files.remove(path)));
  }

  async function pickPhotos(maxCount: number): Promise<PickedPhotos> {
    // The picker treats a selectionLimit of 0 as unlimited.
    if (maxCount < 1) {
      throw new RangeError(`maxCount must be at least 1; received ${maxCount}`);
    }
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_PHOTO_EDGE,
      maxHeight: MAX_PHOTO_EDGE,
      // Below 1, an image that is already small is re-encoded too.
      quality: 0.8,
    });
    // Android's older document picker ignores selectionLimit.
    const copies = await Promise.allSettled(
      assets.slice(0, maxCount).map(createCleanCopy),
    );
    await removePickerFiles(assets);
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    const paths = copies.flatMap(copy =>
      copy.status === 'fulfilled' ? [copy.value] : [],
    );
    return { paths, unreadableCount: copies.length - paths.length };
  }

  return { pickPhotos };
}
