import type { Services } from '@/services';

import type { AppStore } from './appStore';
import { saveArchive, stagePhotos } from './backupStaging';
import { STORAGE_KEYS } from './persistence';
import { getPhotoDirectory } from './photoFiles';
import type { TransferListener } from './progress';

export interface RawData {
  /** The stored text by key, unparsed. */
  values: Record<string, string | null>;
  unreadableKeys: string[];
}

/** Reads one key at a time, so that an unreadable key does not hide the others. */
async function readRawData({ storage }: Services): Promise<RawData> {
  const rawData: RawData = { values: {}, unreadableKeys: [] };
  for (const key of STORAGE_KEYS) {
    try {
      Object.assign(rawData.values, await storage.getMany([key]));
    } catch {
      rawData.unreadableKeys.push(key);
    }
  }
  return rawData;
}

/** Saves data that cannot be loaded, with every photo. Resolves null on cancel. */
export function exportRawData(
  store: AppStore,
  onProgress: TransferListener,
): Promise<RawData | null> {
  const { files } = store.services;
  onProgress('checking');
  return saveArchive(
    store,
    'stockdays-raw-data',
    onProgress,
    async directory => {
      const rawData = await readRawData(store.services);
      await files.writeText(
        `${directory}/raw-data.json`,
        JSON.stringify(rawData),
      );
      const photoNames = await files.listDirectory(getPhotoDirectory(files));
      await stagePhotos(files, photoNames, directory, onProgress);
      return rawData;
    },
  );
}
