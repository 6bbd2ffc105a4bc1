import type { AnyObjectSchema, InferType, ValidationError } from 'yup';

import { BackupError } from './backupError';
import {
  headerSchema,
  itemSchema,
  memberSchema,
  normalizeTimestamp,
  settingsSchema,
} from './backupSchemas';
import { visitInBatches, type ProgressListener } from './batches';
import { MAX_NAME_LENGTH } from './limits';
import {
  DEFAULT_SETTINGS,
  type IsoTimestamp,
  type Item,
  type Settings,
  type SquadMember,
} from './model';
import { isRecord } from './recordShape';
import { createRecordValidator } from './recordValidator';

// Each reader validates records of a backup and copies their known fields.

/** `Item 3 (“Rice”)`. `index` counts from 0. */
export function describeRecord(
  kind: 'Item' | 'Squad member',
  index: number,
  record: unknown,
): string {
  const name = isRecord(record) ? (record.name ?? record.label) : null;
  return typeof name === 'string' && name.trim() !== ''
    ? `${kind} ${index + 1} (“${name.slice(0, MAX_NAME_LENGTH)}”)`
    : `${kind} ${index + 1}`;
}

function describeViolation({ type, params, message }: ValidationError): string {
  // The form never omits a field, so the shared rules have no text for that.
  return type === 'optionality' && message.endsWith('must be defined')
    ? `“${params?.label}” is missing`
    : message.replace(/\.$/, '');
}

function createRecordError(description: string, reason: string): BackupError {
  return new BackupError(
    'invalidRecord',
    `Invalid record ${description}: ${reason}`,
    `${description}: ${reason}.`,
  );
}

/** The returned function throws a BackupError that starts with `description`. */
function createRecordParser<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaults: object = {},
): (record: unknown, description: string) => InferType<Schema> {
  const validateRecord = createRecordValidator(schema);
  return (record, description) => {
    if (!isRecord(record)) {
      throw createRecordError(description, 'It has no fields');
    }
    const completedRecord = { ...defaults, ...record };
    const [violation] = validateRecord(completedRecord);
    if (violation) {
      throw createRecordError(description, describeViolation(violation));
    }
    return completedRecord;
  };
}

function toItem(item: InferType<typeof itemSchema>): Item {
  return {
    id: item.id,
    name: item.name,
    category: item.category,
    quantity: item.quantity,
    unit: item.unit,
    kcalPerUnit: item.kcalPerUnit,
    litresPerUnit: item.litresPerUnit,
    barcode: item.barcode,
    expiryDate: item.expiryDate,
    reminderDays: item.reminderDays,
    storageLocation: item.storageLocation,
    notes: item.notes,
    // The file's ids belong to the phone that exported it.
    notificationIds: [],
    photoUris: item.photoUris,
    createdAt: normalizeTimestamp(item.createdAt),
    updatedAt: normalizeTimestamp(item.updatedAt),
  };
}

export async function readItems(
  records: readonly unknown[],
  onProgress?: ProgressListener,
): Promise<Item[]> {
  const parseItem = createRecordParser(itemSchema, { storageLocation: null });
  const items: Item[] = [];
  await visitInBatches(
    records,
    (record, index) => {
      const description = describeRecord('Item', index, record);
      items.push(toItem(parseItem(record, description)));
    },
    onProgress,
  );
  return items;
}

export function readMembers(records: readonly unknown[]): SquadMember[] {
  const parseMember = createRecordParser(memberSchema);
  return records.map((record, index) => {
    const description = describeRecord('Squad member', index, record);
    const { id, type, label, createdAt } = parseMember(record, description);
    return { id, type, label, createdAt: normalizeTimestamp(createdAt) };
  });
}

export function readSettings(record: unknown): Settings {
  const parseSettings = createRecordParser(settingsSchema);
  const settings = parseSettings(record, 'Settings');
  return {
    schemaVersion: DEFAULT_SETTINGS.schemaVersion,
    tourCompleted: settings.tourCompleted,
    defaultReminderDays: settings.defaultReminderDays,
    targetDays: settings.targetDays ?? DEFAULT_SETTINGS.targetDays,
    coordinateFormat:
      settings.coordinateFormat ?? DEFAULT_SETTINGS.coordinateFormat,
    lastBackupAt: settings.lastBackupAt
      ? normalizeTimestamp(settings.lastBackupAt)
      : null,
  };
}

export function readExportTime(root: unknown): IsoTimestamp {
  const parseHeader = createRecordParser(headerSchema);
  return normalizeTimestamp(parseHeader(root, 'Backup date').exportedAt);
}
