import { utf8toString } from '@exodus/bytes/utf8.js';

import { BackupError } from './backupError';
import { checkItemCount, checkMemberCounts } from './backupLimits';
import {
  describeRecord,
  readExportTime,
  readItems,
  readMembers,
  readSettings,
} from './backupRecords';
import type { ProgressListener } from './batches';
import {
  SCHEMA_VERSION,
  type HouseholdData,
  type IsoTimestamp,
  type Item,
} from './model';
import { isRecord } from './recordShape';

export { BackupError };

export interface Backup extends HouseholdData {
  schemaVersion: number;
  exportedAt: IsoTimestamp;
}

export function serializeBackup(
  { squad, items, settings }: HouseholdData,
  exportedAt: IsoTimestamp,
): string {
  const backup: Backup = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    squad,
    items,
    settings: { ...settings, lastBackupAt: exportedAt },
  };
  return JSON.stringify(backup);
}

/** JSON is UTF-8 by definition. Other bytes are refused, not garbled. */
export function decodeBackupText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch (error) {
    throw new BackupError('invalidJson', `bytes are not UTF-8: ${error}`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new BackupError('invalidJson', `text is not JSON: ${error}`);
  }
}

function checkSchemaVersion(schemaVersion: unknown): void {
  if (schemaVersion === SCHEMA_VERSION) {
    return;
  }
  const version = JSON.stringify(schemaVersion).slice(0, 20);
  const isNewer =
    typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
  throw new BackupError(
    isNewer ? 'newerVersion' : 'unsupportedVersion',
    `Unsupported schemaVersion ${version}; expected ${SCHEMA_VERSION}`,
    `Its format version is ${version}; this app reads version ${SCHEMA_VERSION}.`,
  );
}

function readList(root: Record<string, unknown>, field: string): unknown[] {
  const list = root[field];
  if (!Array.isArray(list)) {
    throw new BackupError(
      'notABackup',
      `${field} is not an array`,
      `This one has no “${field}” list.`,
    );
  }
  return list;
}

function checkUniqueIds(
  kind: 'Item' | 'Squad member',
  records: readonly { id: string }[],
): void {
  const indexById = new Map<string, number>();
  records.forEach((record, index) => {
    const firstIndex = indexById.get(record.id);
    if (firstIndex !== undefined) {
      const first = describeRecord(kind, firstIndex, records[firstIndex]);
      const second = describeRecord(kind, index, record);
      throw new BackupError(
        'duplicateId',
        `Duplicate id ${record.id} at indexes ${firstIndex} and ${index}`,
        `${first} and ${second} both have “${record.id}”.`,
      );
    }
    indexById.set(record.id, index);
  });
}

/** Validates the whole of `text`. Rejects with a BackupError at the first fault. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const root = parseJson(text);
  if (!isRecord(root) || root.schemaVersion === undefined) {
    throw new BackupError('notABackup', 'The JSON root has no schemaVersion');
  }
  checkSchemaVersion(root.schemaVersion);

  const itemRecords = readList(root, 'items');
  checkItemCount(itemRecords.length, 'This backup has');
  const memberRecords = readList(root, 'squad');
  checkMemberCounts(memberRecords.filter(isRecord), 'This backup has');

  const exportedAt = readExportTime(root);
  const settings = readSettings(root.settings);
  const squad = readMembers(memberRecords);
  checkUniqueIds('Squad member', squad);
  const items = await readItems(itemRecords, onProgress);
  checkUniqueIds('Item', items);

  return { schemaVersion: SCHEMA_VERSION, exportedAt, squad, items, settings };
}

/** Returns the photo names of `items`, once for each reference. */
export function listPhotoNames(items: readonly Item[]): string[] {
  return items.flatMap(item => item.photoUris);
}
