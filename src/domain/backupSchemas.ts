import { array, boolean, object, string } from 'yup';

import { isIsoDate } from './isoDate';
import { MAX_PHOTOS_PER_ITEM } from './limits';
import { COORDINATE_FORMATS, MEMBER_TYPES, type IsoTimestamp } from './model';
import {
  itemDraftSchema,
  memberLabelSchema,
  reminderDaysSchema,
  targetDaysSchema,
} from './validation';

// These extend the rules of validation.ts to the fields that only a backup has.

const MAX_ID_LENGTH = 100;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/;
const FILE_NAME_PATTERN = /^(?!\.\.?$)[^/\\]{1,255}$/;

/** Converts any offset or precision, so that string order equals time order. */
export function normalizeTimestamp(text: string): IsoTimestamp {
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

export const itemSchema = itemDraftSchema.shape({
  id: idSchema,
  photoUris: photoNamesSchema,
  createdAt: createTimestampSchema('createdAt'),
  updatedAt: createTimestampSchema('updatedAt'),
});

const TYPE_MESSAGE = `Type must be one of ${MEMBER_TYPES.join(', ')}`;
export const memberSchema = object({
  id: idSchema,
  type: string()
    .typeError(TYPE_MESSAGE)
    .required(TYPE_MESSAGE)
    .oneOf(MEMBER_TYPES, TYPE_MESSAGE),
  label: memberLabelSchema,
  createdAt: createTimestampSchema('createdAt'),
});

const TOUR_MESSAGE = '“tourCompleted” must be true or false';
export const settingsSchema = object({
  tourCompleted: boolean().typeError(TOUR_MESSAGE).required(TOUR_MESSAGE),
  defaultReminderDays: reminderDaysSchema,
  targetDays: targetDaysSchema.optional(),
  coordinateFormat: string().oneOf(COORDINATE_FORMATS),
  lastBackupAt: createTimestampSchema('lastBackupAt').notRequired(),
});

export const headerSchema = object({
  exportedAt: createTimestampSchema('exportedAt'),
});
