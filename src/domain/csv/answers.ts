import type { ColumnMapping, CsvAnswers, CsvField } from './types';

/**
 * Returns `answers` with `mapping`. An answer overrides the file, so one that
 * was given for a column is dropped when its field moves to another column.
 */
export function applyMapping(
  answers: CsvAnswers,
  previousMapping: ColumnMapping,
  mapping: ColumnMapping,
): CsvAnswers {
  const hasMoved = (field: CsvField): boolean =>
    mapping.indexOf(field) !== previousMapping.indexOf(field);
  const hasNumberMoved =
    hasMoved('quantity') ||
    hasMoved('kcalPerUnit') ||
    hasMoved('litresPerUnit');
  return {
    ...answers,
    mapping,
    dateOrder: hasMoved('expiryDate') ? undefined : answers.dateOrder,
    decimalSeparator: hasNumberMoved ? undefined : answers.decimalSeparator,
  };
}
