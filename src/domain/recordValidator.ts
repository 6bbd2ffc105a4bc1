import { ValidationError, type AnyObjectSchema, type Schema } from 'yup';

import { memoize } from './memoize';

/** Returns the first violation of each invalid field, whose name is `params.label`. */
export type RecordValidator = (
  record: Record<string, unknown>,
) => ValidationError[];

function validateValue(schema: Schema, value: unknown): ValidationError | null {
  try {
    schema.validateSync(value, { strict: true });
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error;
    }
    throw error;
  }
}

/**
 * yup is slow and most values repeat within a file, so each distinct value of a
 * field is validated once. No rule of `schema` may depend on a second field.
 */
export function createRecordValidator(
  schema: AnyObjectSchema,
): RecordValidator {
  const validators = Object.keys(schema.fields).map(field => {
    const fieldSchema = (schema.fields[field] as Schema).label(field);
    return {
      field,
      validate: memoize((value: unknown) => validateValue(fieldSchema, value)),
    };
  });
  return record =>
    validators
      .map(({ field, validate }) => validate(record[field]))
      .filter(violation => violation !== null);
}
