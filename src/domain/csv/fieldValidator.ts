import { ValidationError, type Schema } from 'yup';

import { memoize } from '../memoize';
import type { ItemDraft } from '../model';
import { itemDraftSchema } from '../validation';
import { CSV_FIELDS } from './columns';
import type { CsvField } from './types';

export type DraftValidator = (draft: Partial<ItemDraft>) => string[];

function validateField(field: CsvField, value: unknown): string[] {
  try {
    (itemDraftSchema.fields[field] as Schema).validateSync(value, {
      strict: true,
    });
    return [];
  } catch (error) {
    if (ValidationError.isError(error)) {
      return [error.message];
    }
    throw error;
  }
}

/**
 * Returns a function that lists the messages of `itemDraftSchema` for the
 * fields that a draft defines. Most values of a column repeat and yup is slow,
 * so each distinct value is validated once.
 */
export function createDraftValidator(): DraftValidator {
  const validators = CSV_FIELDS.map(field => ({
    field,
    validate: memoize((value: unknown) => validateField(field, value)),
  }));
  return draft =>
    validators.flatMap(({ field, validate }) =>
      draft[field] === undefined ? [] : validate(draft[field]),
    );
}
