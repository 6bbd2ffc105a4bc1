import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { Archive, ArchiveProgressListener } from '../archive';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress?: ArchiveProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export function createNativeArchive(): Archive {
  return {
    listEntries: archivePath => listContents(archivePath),
    // Most of a backup is JPEG data, which a higher level does not shrink.
    createArchive: (sourceDirectory, archivePath, onProgress) =>
      runWithProgress(
        () => zip(sourceDirectory, archivePath, BEST_SPEED),
        onProgress,
      ),
    extractEntry: (archivePath, entryPath, outputDirectory, onProgress) =>
      runWithProgress(
        () => unzip(archivePath, outputDirectory, { entries: [entryPath] }),
        onProgress,
      ),
  };
}
