import { getNotificationIds } from '@/domain/alertSchedule';
import { listPhotoNames } from '@/domain/backup';
import {
  choosePhotoNames,
  planImport,
  type ImportMode,
  type ImportPlan,
} from '@/domain/backupMerge';
import {
  previewImport,
  type HouseholdCounts,
  type ImportPreview,
} from '@/domain/backupPreview';
import type { Item } from '@/domain/model';

import type { AppStore, Transaction } from './appStore';
import { openBackupFile, type OpenedBackup } from './backupReader';
import {
  copyPhoto,
  getPhotoDirectory,
  listPhotoPaths,
  removePhotos,
  removeUnreferencedPhotos,
} from './photoFiles';
import type { TransferListener } from './progress';
import { removeTemporaryPath, withTemporaryDirectory } from './temporaryFiles';

export interface ImportCallbacks {
  onProgress: TransferListener;
  /** Called once the whole file is valid. Null cancels the import. */
  chooseMode(preview: ImportPreview): Promise<ImportMode | null>;
}

/** The counts are those of the household after the import. */
export interface ImportResult extends HouseholdCounts {
  mode: ImportMode;
  missingPhotoCount: number;
}

function commitImport(
  { commit, replace }: Transaction,
  mode: ImportMode,
  { squad, settings }: ImportPlan,
  importedItems: readonly Item[],
  currentMemberCount: number,
): Promise<void> {
  if (mode === 'replace') {
    return replace(
      { squad, settings, items: importedItems },
      { firstChangeSinceBackupAt: null, backupReminderDismissedAt: null },
    );
  }
  // A merge that changes nothing must not start the backup reminder.
  return commit({
    savedItems: importedItems,
    squad: squad.length > currentMemberCount ? squad : undefined,
  });
}

/**
 * After a failed load no current item can keep its photos, so the stored files
 * stand in for those that the backup names but does not hold.
 */
async function listPhotoSources(
  store: AppStore,
  { photoPaths }: OpenedBackup,
): Promise<ReadonlyMap<string, string>> {
  if (store.getState().status === 'ready') {
    return photoPaths;
  }
  const { files } = store.services;
  const storedPaths = await listPhotoPaths(files, getPhotoDirectory(files));
  return new Map([...storedPaths, ...photoPaths]);
}

/**
 * Copies the photos under new names, commits once, and only then removes the
 * old photos. An interruption at any point leaves one whole state, plus
 * unreferenced photos that the next load removes.
 */
async function applyImport(
  store: AppStore,
  transaction: Transaction,
  opened: OpenedBackup,
  mode: ImportMode,
  onProgress: TransferListener,
): Promise<ImportResult> {
  const { services } = store;
  const current = store.getState();
  const currentItems = new Map(current.items.map(item => [item.id, item]));
  const plan = planImport(mode, current, opened.backup);
  const photoPaths = await listPhotoSources(store, opened);
  const photoCount = listPhotoNames(plan.importedItems).length;
  const copiedNames: string[] = [];

  async function importItem(item: Item): Promise<Item> {
    const startIndex = copiedNames.length;
    for (const path of item.photoUris.map(name => photoPaths.get(name))) {
      if (path !== undefined) {
        onProgress('copyingPhotos', copiedNames.length / photoCount);
        copiedNames.push(await copyPhoto(services, path));
      }
    }
    const photoUris = choosePhotoNames(
      item,
      copiedNames.slice(startIndex),
      currentItems.get(item.id),
    );
    return { ...item, photoUris, notificationIds: getNotificationIds(item) };
  }

  try {
    const items: Item[] = [];
    for (const item of plan.importedItems) {
      items.push(await importItem(item));
    }
    onProgress('saving');
    await commitImport(transaction, mode, plan, items, current.squad.length);
  } catch (error) {
    await removePhotos(services.files, copiedNames);
    throw error;
  }

  const { items, squad } = store.getState();
  await removeUnreferencedPhotos(services.files, items);
  return {
    mode,
    itemCount: items.length,
    memberCount: squad.length,
    missingPhotoCount: photoCount - copiedNames.length,
  };
}

/** Resolves null when the user cancels. A rejection changes no data. */
export function importBackup(
  store: AppStore,
  { onProgress, chooseMode }: ImportCallbacks,
): Promise<ImportResult | null> {
  const { services } = store;
  onProgress('opening');
  return withTemporaryDirectory(services, async directory => {
    const picked = await services.documents.pickDocument();
    if (picked === null) {
      return null;
    }
    const opened = await openBackupFile(
      services,
      picked.path,
      directory,
      onProgress,
    ).finally(() => removeTemporaryPath(services.files, picked.path));

    const state = store.getState();
    const mode = await chooseMode(
      previewImport(
        state.status === 'ready' ? state : null,
        opened.backup,
        name => opened.photoPaths.has(name),
      ),
    );
    if (mode === null) {
      return null;
    }
    onProgress('saving');
    return store.runTransaction(transaction =>
      applyImport(store, transaction, opened, mode, onProgress),
    );
  });
}
