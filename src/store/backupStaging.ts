import { BACKUP_PHOTO_DIRECTORY } from '@/domain/backupArchive';
import { toIsoDate } from '@/domain/isoDate';
import type { FileSystem } from '@/services/files';

import type { AppStore } from './appStore';
import { getPhotoPath } from './photoFiles';
import type { TransferListener } from './progress';
import { withTemporaryDirectory } from './temporaryFiles';

export async function stagePhotos(
  files: FileSystem,
  photoNames: readonly string[],
  stagingDirectory: string,
  onProgress: TransferListener,
): Promise<void> {
  const outputDirectory = `${stagingDirectory}/${BACKUP_PHOTO_DIRECTORY}`;
  await files.makeDirectory(outputDirectory);
  for (const [index, name] of photoNames.entries()) {
    onProgress('copyingPhotos', index / photoNames.length);
    await files.copyFile(
      getPhotoPath(files, name),
      `${outputDirectory}/${name}`,
    );
  }
}

/**
 * Zips what `stageFiles` writes and offers the zip to the user. Staging runs in
 * a transaction, so that no photo is deleted under it. Resolves null on cancel.
 */
export function saveArchive<Staged>(
  store: AppStore,
  namePrefix: string,
  onProgress: TransferListener,
  stageFiles: (stagingDirectory: string) => Promise<Staged>,
): Promise<Staged | null> {
  const { archive, documents } = store.services;
  return withTemporaryDirectory(store.services, async outputDirectory => {
    const archivePath = `${outputDirectory}/${namePrefix}-${toIsoDate(new Date())}.zip`;
    const staged = await withTemporaryDirectory(
      store.services,
      async stagingDirectory => {
        const result = await store.runTransaction(() =>
          stageFiles(stagingDirectory),
        );
        onProgress('packing');
        await archive.createArchive(stagingDirectory, archivePath, fraction =>
          onProgress('packing', fraction),
        );
        return result;
      },
    );
    onProgress('saving');
    const isSaved = await documents.saveDocument(
      archivePath,
      'application/zip',
    );
    return isSaved ? staged : null;
  });
}
