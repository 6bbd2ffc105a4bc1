import { formatInventoryCsv } from '@/domain/csvExport';
import { DEVICE_DECIMAL_SEPARATOR } from '@/domain/formatting';
import { toIsoDate } from '@/domain/isoDate';
import { CATEGORIES, type Item } from '@/domain/model';
import { compareText, normalizeText } from '@/domain/searchText';

import type { AppStore } from './appStore';
import { createYieldingListener, type TransferListener } from './progress';
import { withTemporaryDirectory } from './temporaryFiles';

function sortByCategoryAndName(items: readonly Item[]): Item[] {
  return items
    .map(item => ({
      item,
      key: `${CATEGORIES.indexOf(item.category)}${normalizeText(item.name)}`,
    }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ item }) => item);
}

/** Resolves the exported item count, or null when the user cancels. */
export async function exportSpreadsheet(
  store: AppStore,
  onProgress: TransferListener,
): Promise<number | null> {
  const { files, documents } = store.services;
  const { items } = store.getState();
  onProgress('saving');
  const text = await formatInventoryCsv(
    sortByCategoryAndName(items),
    DEVICE_DECIMAL_SEPARATOR,
    createYieldingListener(fraction => onProgress('saving', fraction)),
  );
  onProgress('saving');

  return withTemporaryDirectory(store.services, async directory => {
    const path = `${directory}/stockdays-inventory-${toIsoDate(new Date())}.csv`;
    await files.writeText(path, text);
    const isSaved = await documents.saveDocument(path, 'text/csv');
    return isSaved ? items.length : null;
  });
}
