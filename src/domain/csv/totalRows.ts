import { findCategory } from './categories';
import { isFilled, truncateCell } from './cellText';
import { toLookupKey } from './columns';
import type { CsvField, CsvRecord } from './types';

const TOTAL_WORD_PATTERN = /\b((grand |sub[ -]?)?totals?|sum|summe|gesamt)\b/i;
const SUMMED_SUBJECT_PATTERN =
  /^(items|count|quantity|qty|stock|calories|kcal|litres|liters|weight|cost|days)?$/;

/**
 * Returns true for `Total`, `Total calories` or `Food subtotal`. Total is also
 * a brand, so a category, a date or any other word marks an item.
 */
export function isTotalRow(
  record: CsvRecord,
  texts: Record<CsvField, string>,
  sectionHeading: string,
): boolean {
  const label = record.cells.find(isFilled) ?? '';
  if (
    texts.expiryDate !== '' ||
    !TOTAL_WORD_PATTERN.test(label) ||
    findCategory(texts.category) !== null
  ) {
    return false;
  }
  const subject = toLookupKey(
    truncateCell(label).replace(TOTAL_WORD_PATTERN, ''),
  );
  return (
    SUMMED_SUBJECT_PATTERN.test(subject) ||
    findCategory(subject) !== null ||
    subject === toLookupKey(sectionHeading)
  );
}
