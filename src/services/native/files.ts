import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  read,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Platform } from 'react-native';

import type { FileSystem } from '../files';
import { toFileUri } from './fileUri';

function makeDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** AsyncStorage keeps its database in Application Support, which iCloud copies. */
function excludeDatabaseFromCloudBackup(): void {
  makeDirectory(`${LibraryDirectoryPath}/Application Support`).catch(error =>
    console.warn('Excluding Application Support from iCloud failed', error),
  );
}

export function createNativeFileSystem(): FileSystem {
  if (Platform.OS === 'ios') {
    excludeDatabaseFromCloudBackup();
  }
  return {
    documentDirectory: DocumentDirectoryPath,
    // The iOS path ends with a slash.
    temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),
    makeDirectory,
    async listDirectory(path) {
      return (await exists(path)) ? readdir(path) : [];
    },
    async getFileSize(path) {
      return (await stat(path)).size;
    },
    copyFile: (sourcePath, destinationPath) =>
      copyFile(sourcePath, destinationPath),
    async remove(path) {
      if (await exists(path)) {
        await unlink(path);
      }
    },
    async readBytes(path, maxByteCount) {
      return fromBase64(
        maxByteCount === undefined
          ? await readFile(path, 'base64')
          : await read(path, maxByteCount, 0, 'base64'),
      );
    },
    // The library's own UTF-8 path copies the text byte by byte in JavaScript.
    writeText: (path, text) =>
      writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64'),
    toImageUri: toFileUri,
  };
}
