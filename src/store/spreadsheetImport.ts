import {
  scaleProgress,
  visitInBatches,
  type ProgressListener,
} from '@/domain/batches';
import { checkCsvSize, decodeCsvFile } from '@/domain/csv/csvFile';
import { readCsvTable } from '@/domain/csv/table';
import type { CsvAnswers, CsvImportResult, CsvTable } from '@/domain/csv/types';
import { interpretCsvTable } from '@/domain/csvImport';
import { createItemFromDraft } from '@/domain/item';
import type { Item, ItemDraft } from '@/domain/model';

import type { AppStore } from './appStore';
import {
  createYieldingListener,
  yieldToUi,
  type TransferListener,
} from './progress';
import { removeTemporaryPath } from './temporaryFiles';

export interface Spreadsheet {
  fileName: string;
  table: CsvTable;
  /** The result before the user has answered anything. */
  initialResult: CsvImportResult;
}

export function interpretSpreadsheet(
  store: AppStore,
  table: CsvTable,
  answers: CsvAnswers,
  onProgress: ProgressListener,
): Promise<CsvImportResult> {
  const { defaultReminderDays } = store.getState().settings;
  return interpretCsvTable(table, {
    ...answers,
    defaultReminderDays,
    onProgress,
  });
}

/** Lets the user pick a file, and parses it. Writes nothing. Resolves null on cancel. */
export async function openSpreadsheet(
  store: AppStore,
  onProgress: TransferListener,
): Promise<Spreadsheet | null> {
  const { files, documents } = store.services;
  const pickedDocument = await documents.pickDocument();
  if (pickedDocument === null) {
    return null;
  }
  const { name: fileName, path } = pickedDocument;
  try {
    onProgress('opening');
    checkCsvSize(fileName, await files.getFileSize(path));
    const bytes = await files.readBytes(path);
    // Encoding detection blocks the thread, so the progress dialog renders first.
    await yieldToUi();
    const text = decodeCsvFile(bytes);

    const listener = createYieldingListener(fraction =>
      onProgress('checking', fraction),
    );
    const table = await readCsvTable(text, scaleProgress(listener, 0, 0.2));
    const initialResult = await interpretSpreadsheet(
      store,
      table,
      {},
      scaleProgress(listener, 0.2, 1),
    );
    return { fileName, table, initialResult };
  } finally {
    await removeTemporaryPath(files, path);
  }
}

/** Adds all of `drafts` or none of them. Resolves the ids of the new items. */
export async function importDrafts(
  store: AppStore,
  drafts: readonly ItemDraft[],
  onProgress: TransferListener,
): Promise<string[]> {
  const now = new Date();
  const savedItems: Item[] = [];
  onProgress('saving');
  await visitInBatches(
    drafts,
    draft => {
      savedItems.push(
        createItemFromDraft(draft, store.services.createId(), now),
      );
    },
    createYieldingListener(fraction => onProgress('saving', fraction)),
  );
  await store.runTransaction(({ commit }) => commit({ savedItems }));
  return savedItems.map(item => item.id);
}

export function undoImport(
  store: AppStore,
  itemIds: readonly string[],
): Promise<void> {
  return store.runTransaction(({ commit }) =>
    commit({ deletedItemIds: itemIds }),
  );
}
