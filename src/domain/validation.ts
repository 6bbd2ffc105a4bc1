import { number, object, string, type ObjectSchema } from 'yup';

import { formatNumber } from './formatting';
import { isIsoDate } from './isoDate';
import {
  MAX_BARCODE_LENGTH,
  MAX_KCAL_PER_UNIT,
  MAX_LITRES_PER_UNIT,
  MAX_MEMBER_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_REMINDER_DAYS,
  MAX_STORAGE_LOCATION_LENGTH,
  MAX_TARGET_DAYS,
  MAX_UNIT_LENGTH,
  MIN_EXPIRY_DATE,
} from './limits';
import { CATEGORIES, type ItemDraft } from './model';

// The form, the backup import and the CSV import share these rules. Every
// message names its field and is shown to the user unchanged.

function createTextSchema(label: string, maxLength: number) {
  return string()
    .typeError(`${label} must be text`)
    .max(maxLength, `${label} can have up to ${maxLength} characters`);
}

function createAmountSchema(
  label: string,
  maximum: number,
  advice: string = '',
) {
  return number()
    .typeError(`${label} must be a number, 0 or more`)
    .min(0, `${label} must be a number, 0 or more`)
    .max(
      maximum,
      `${label} can be up to ${formatNumber(maximum)}. ${advice}`.trim(),
    );
}

function createDayCountSchema(label: string, minimum: number, maximum: number) {
  const message = `${label} must be a whole number of days from ${minimum} to ${formatNumber(maximum)}`;
  return number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(minimum, message)
    .max(maximum, message);
}

export const reminderDaysSchema = createDayCountSchema(
  'Reminder',
  0,
  MAX_REMINDER_DAYS,
);

export const targetDaysSchema = createDayCountSchema(
  'Target',
  1,
  MAX_TARGET_DAYS,
);

export const memberLabelSchema = createTextSchema(
  'Name',
  MAX_MEMBER_LABEL_LENGTH,
)
  .nullable()
  .defined();

/** Validate with `strict: true`: yup's own casts accept text such as `1e9`. */
export const itemDraftSchema: ObjectSchema<ItemDraft> = object({
  name: createTextSchema('Name', MAX_NAME_LENGTH)
    .required('Name is required')
    .matches(/\S/, 'Name is required'),
  category: string()
    .required('Category is required')
    .oneOf(CATEGORIES, `Category must be one of ${CATEGORIES.join(', ')}`),
  quantity: createAmountSchema(
    'Quantity',
    MAX_QUANTITY,
    'Use a larger unit, such as kg instead of g.',
  ).required('Quantity is required'),
  unit: createTextSchema('Unit', MAX_UNIT_LENGTH).defined(),
  kcalPerUnit: createAmountSchema(
    'Calories per unit',
    MAX_KCAL_PER_UNIT,
    'Use a smaller unit: enter a 20 kg sack as 20 kg.',
  )
    .nullable()
    .defined(),
  litresPerUnit: createAmountSchema(
    'Litres per unit',
    MAX_LITRES_PER_UNIT,
    'Use a smaller unit: enter a 55-gallon drum as 55 gal.',
  )
    .nullable()
    .defined(),
  barcode: createTextSchema('Barcode', MAX_BARCODE_LENGTH).nullable().defined(),
  expiryDate: string()
    .nullable()
    .defined()
    .test(
      'isoDate',
      'Expiry date is not a valid date',
      value => value == null || isIsoDate(value),
    )
    .test(
      'minimumDate',
      'Expiry date cannot be before 1 January 2000',
      value => value == null || value >= MIN_EXPIRY_DATE,
    ),
  reminderDays: reminderDaysSchema,
  storageLocation: createTextSchema(
    'Storage location',
    MAX_STORAGE_LOCATION_LENGTH,
  )
    .nullable()
    .defined(),
  notes: createTextSchema('Notes', MAX_NOTES_LENGTH).defined(),
});
