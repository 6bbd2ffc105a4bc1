import type { AppStore } from './appStore';
import { getPhotoDirectory } from './photoFiles';
import { removeTemporaryFiles } from './temporaryFiles';

/**
 * Clears the storage first, so that a rejection leaves all data in place.
 * Alerts and the last fix follow the emptied store through their subscriptions.
 */
export function eraseAllData(store: AppStore): Promise<void> {
  const { files } = store.services;
  return store.runTransaction(async ({ clear }) => {
    await clear();
    // After a failure here no item names a photo, so the next load removes them.
    await files.remove(getPhotoDirectory(files)).catch(() => undefined);
    await removeTemporaryFiles(files);
  });
}
