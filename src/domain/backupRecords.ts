import { array, boolean, object, string, ValidationError } from 'yup';

import { BackupError } from './backupError';
import { isIsoDate } from './isoDate';
import { MAX_NAME_LENGTH, MAX_PHOTOS_PER_ITEM } from './limits';
import {
  COORDINATE_FORMATS,
  DEFAULT_SETTINGS,
  MEMBER_TYPES,
  type IsoTimestamp,
  type Item,
  type Settings,
  type SquadMember,
} from './model';
import {
  itemDraftSchema,
  memberLabelSchema,
  reminderDaysSchema,
  targetDaysSchema,
} from './validation';

// Each reader validates one record of a backup and copies its known fields.

const MAX_ID_LENGTH = 100;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/;
const FILE_NAME_PATTERN = /^(?!\.\.?$)[^/\\]{1,255}$/;

/** Converts any offset or precision, so that string order equals time order. */
function normalizeTimestamp(text: string): IsoTimestamp {
  return new Date(text).toISOString();
}

function isTimestamp(text: string): boolean {
  return (
    TIMESTAMP_PATTERN.test(text) &&
    isIsoDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text)) &&
    // An offset can push the year outside 0000 to 9999.
    TIMESTAMP_PATTERN.test(normalizeTimestamp(text))
  );
}

function createTimestampSchema(field: string) {
  const message = `“${field}” must be a date and time, such as 2027-01-31T09:00:00Z`;
  return string()
    .typeError(message)
    .required(message)
    .test('timestamp', message, value => value == null || isTimestamp(value));
}

const ID_MESSAGE = `“id” must be text of 1 to ${MAX_ID_LENGTH} characters`;
const idSchema = string()
  .typeError(ID_MESSAGE)
  .required(ID_MESSAGE)
  .max(MAX_ID_LENGTH, ID_MESSAGE);

const PHOTOS_MESSAGE = '“photoUris” must be a list of file names';
const photoNamesSchema = array(
  string()
    .typeError(PHOTOS_MESSAGE)
    .required(PHOTOS_MESSAGE)
    .matches(FILE_NAME_PATTERN, 'A photo name cannot contain a path'),
)
  .typeError(PHOTOS_MESSAGE)
  .required(PHOTOS_MESSAGE)
  .max(MAX_PHOTOS_PER_ITEM, `Up to ${MAX_PHOTOS_PER_ITEM} photos`);

const itemSchema = itemDraftSchema.shape({
  id: idSchema,
  photoUris: photoNamesSchema,
  createdAt: createTimestampSchema('createdAt'),
  updatedAt: createTimestampSchema('updatedAt'),
});

const TYPE_MESSAGE = `Type must be one of ${MEMBER_TYPES.join(', ')}`;
const memberSchema = object({
  id: idSchema,
  type: string()
    .typeError(TYPE_MESSAGE)
    .required(TYPE_MESSAGE)
    .oneOf(MEMBER_TYPES, TYPE_MESSAGE),
  label: memberLabelSchema,
  createdAt: createTimestampSchema('createdAt'),
});

const TOUR_MESSAGE = '“tourCompleted” must be true or false';
const settingsSchema = object({
  tourCompleted: boolean().typeError(TOUR_MESSAGE).required(TOUR_MESSAGE),
  defaultReminderDays: reminderDaysSchema,
  targetDays: targetDaysSchema.optional(),
  coordinateFormat: string().oneOf(COORDINATE_FORMATS),
  lastBackupAt: createTimestampSchema('lastBackupAt').notRequired(),
});

const headerSchema = object({
  exportedAt: createTimestampSchema('exportedAt'),
});

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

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

function describeViolation({ type, path, message }: ValidationError): string {
  // The form never omits a field, so the shared rules have no text for that.
  return type === 'optionality' && message.endsWith('must be defined')
    ? `“${path}” is missing`
    : message.replace(/\.$/, '');
}

function validateRecord<Valid>(
  schema: { validateSync(value: unknown, options: object): Valid },
  record: unknown,
  description: string,
  defaults: object = {},
): Valid {
  const createError = (reason: string): BackupError =>
    new BackupError(
      'invalidRecord',
      `Invalid record ${description}: ${reason}`,
      `${description}: ${reason}.`,
    );
  if (!isRecord(record)) {
    throw createError('It has no fields');
  }
  try {
    return schema.validateSync({ ...defaults, ...record }, { strict: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? createError(describeViolation(error))
      : error;
  }
}

export function readItem(record: unknown, index: number): Item {
  const description = describeRecord('Item', index, record);
  const item = validateRecord(itemSchema, record, description, {
    storageLocation: null,
  });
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

export function readMember(record: unknown, index: number): SquadMember {
  const description = describeRecord('Squad member', index, record);
  const member = validateRecord(memberSchema, record, description);
  return {
    id: member.id,
    type: member.type,
    label: member.label,
    createdAt: normalizeTimestamp(member.createdAt),
  };
}

export function readSettings(record: unknown): Settings {
  const settings = validateRecord(settingsSchema, record, 'Settings');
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
  const header = validateRecord(headerSchema, root, 'Backup date');
  return normalizeTimestamp(header.exportedAt);
}
