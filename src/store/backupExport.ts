import { listPhotoNames, parseBackup, serializeBackup } from '@/domain/backup';
import { BACKUP_JSON_NAME } from '@/domain/backupArchive';
import { checkJsonSize, checkUnpackedSize } from '@/domain/backupLimits';
import type { HouseholdData, IsoTimestamp } from '@/domain/model';
import type { FileSystem } from '@/services/files';

import type { AppStore } from './appStore';
import { saveArchive, stagePhotos } from './backupStaging';
import { getPhotoDirectory, getPhotoPath } from './photoFiles';
import { createYieldingListener, type TransferListener } from './progress';

export interface ExportResult {
  itemCount: number;
  photoCount: number;
  /** Photos that an item names but the phone no longer has. */
  missingPhotoCount: number;
}

interface StagedBackup extends ExportResult {
  data: HouseholdData;
  exportedAt: IsoTimestamp;
}

/** Applies every check of an import, so that no exported file is refused later. */
async function stageBackup(
  files: FileSystem,
  data: HouseholdData,
  stagingDirectory: string,
  onProgress: TransferListener,
): Promise<StagedBackup> {
  const exportedAt = new Date().toISOString();
  const text = serializeBackup(data, exportedAt);
  const jsonPath = `${stagingDirectory}/${BACKUP_JSON_NAME}`;
  await files.writeText(jsonPath, text);
  let byteCount = await files.getFileSize(jsonPath);
  checkJsonSize(byteCount);
  await parseBackup(
    text,
    createYieldingListener(fraction => onProgress('checking', fraction)),
  );

  const storedNames = new Set(
    await files.listDirectory(getPhotoDirectory(files)),
  );
  const referencedNames = [...new Set(listPhotoNames(data.items))];
  const photoNames = referencedNames.filter(name => storedNames.has(name));
  for (const name of photoNames) {
    byteCount += await files.getFileSize(getPhotoPath(files, name));
    checkUnpackedSize(byteCount);
  }
  await stagePhotos(files, photoNames, stagingDirectory, onProgress);

  return {
    data,
    exportedAt,
    itemCount: data.items.length,
    photoCount: photoNames.length,
    missingPhotoCount: referencedNames.length - photoNames.length,
  };
}

function recordBackup(
  store: AppStore,
  { data, exportedAt }: StagedBackup,
): Promise<void> {
  return store.runTransaction(({ commit }) => {
    const { items, squad } = store.getState();
    const isUnchanged = items === data.items && squad === data.squad;
    return commit({
      settings: { lastBackupAt: exportedAt },
      deviceState: {
        firstChangeSinceBackupAt: isUnchanged ? null : exportedAt,
        backupReminderDismissedAt: null,
      },
    });
  });
}

/** Resolves null when the user cancels the system's dialog. */
export async function exportBackup(
  store: AppStore,
  onProgress: TransferListener,
): Promise<ExportResult | null> {
  onProgress('checking');
  const staged = await saveArchive(
    store,
    'stockdays-backup',
    onProgress,
    directory =>
      stageBackup(
        store.services.files,
        store.getState(),
        directory,
        onProgress,
      ),
  );
  if (staged === null) {
    return null;
  }
  // The file is saved, so a failure to store its date does not fail the export.
  await recordBackup(store, staged).catch(() => undefined);
  const { itemCount, photoCount, missingPhotoCount } = staged;
  return { itemCount, photoCount, missingPhotoCount };
}
