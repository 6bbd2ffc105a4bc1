import {
  moveFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import type { DocumentPicker, PickedDocument } from '../documents';
import { fromFileUri, toFileUri } from './fileUri';

/** The provider's own name is not used on disk, because it may contain a slash. */
const LOCAL_COPY_NAME = 'document';

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

async function resolveCancellation<Result>(
  operation: Promise<Result>,
  cancelledResult: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return cancelledResult;
    }
    throw error;
  }
}

/**
 * keepLocalCopy creates a unique directory for each copy. Moving the file out
 * of it leaves the caller one path to remove, inside the temporary directory.
 */
async function moveToTemporaryDirectory(localUri: string): Promise<string> {
  const copyPath = fromFileUri(localUri);
  const copyDirectory = copyPath.slice(0, copyPath.lastIndexOf('/'));
  const temporaryDirectory = TemporaryDirectoryPath.replace(/\/$/, '');
  const path = `${temporaryDirectory}/picked-${getFileName(copyDirectory)}`;
  try {
    await moveFile(copyPath, path);
  } finally {
    await unlink(copyDirectory);
  }
  return path;
}

async function pickAndCopyDocument(): Promise<PickedDocument> {
  // No type filter: providers mislabel zip, JSON and CSV files.
  const [document] = await pick();
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    name: document.name ?? LOCAL_COPY_NAME,
    path: await moveToTemporaryDirectory(copy.localUri),
  };
}

async function saveCopy(path: string, mimeType: string): Promise<boolean> {
  const [result] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: getFileName(path),
    mimeType,
    copy: true,
  });
  if (result.error) {
    throw new Error(`saveDocuments failed for ${path}: ${result.error}`);
  }
  return true;
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    pickDocument: () => resolveCancellation(pickAndCopyDocument(), null),
    saveDocument: (path, mimeType) =>
      resolveCancellation(saveCopy(path, mimeType), false),
  };
}
