import { hasWrongCheckDigit } from '../barcode';
import {
  isAmbiguousDecimal,
  parseDecimal,
  type DecimalSeparator,
} from '../decimal';
import type { IsoDate } from '../model';
import { removeFloatError } from '../rounding';
import { getLitresInUnit } from '../units';
import { splitAmount } from './amounts';
import { isPlaceholder, truncateCell, unescapeCell } from './cellText';
import { FIELD_HEADINGS } from './columns';
import { isAmbiguousDate, isNoExpiry, parseDateCell } from './dates';
import type { DateOrder, NoticeKind } from './types';

/** The outcome of reading one cell. */
export interface CellResult<Value> {
  /** Undefined when the cell is invalid, or depends on an open question. */
  value?: Value;
  error?: string;
  noticeKinds?: readonly NoticeKind[];
}

export type NumberField =
  'quantity' | 'kcalPerUnit' | 'litresPerUnit' | 'reminderDays';

/** Returns the factor from `unit` to the unit of `field`, or null if there is none. */
function getUnitFactor(field: NumberField, unit: string): number | null {
  if (unit === '' || field === 'quantity') {
    return 1;
  }
  if (field === 'litresPerUnit') {
    return getLitresInUnit(unit);
  }
  const pattern =
    field === 'kcalPerUnit' ? /^(kcal|cals?|calories)$/i : /^days?$/i;
  return pattern.test(unit) ? 1 : null;
}

export function readNumberCell(
  field: NumberField,
  text: string,
  decimalSeparator: DecimalSeparator | null,
): CellResult<number | null> {
  if (isPlaceholder(text)) {
    return { value: null };
  }
  const { numberText, unit } = splitAmount(text);
  const factor = getUnitFactor(field, unit);
  const number = parseDecimal(numberText, decimalSeparator ?? '.');
  if (number === null || factor === null) {
    return {
      error: `${FIELD_HEADINGS[field]} “${truncateCell(text)}” must be a number, 0 or more`,
    };
  }

  const value = factor === 1 ? number : removeFloatError(number * factor);
  if (!isAmbiguousDecimal(numberText)) {
    return { value };
  }
  if (decimalSeparator === null) {
    return {};
  }
  // One file can mix conventions, so the preview states how `1,250` was read.
  const isFraction = numberText.includes(decimalSeparator);
  return {
    value,
    noticeKinds: [isFraction ? 'threeDecimals' : 'thousandsSeparator'],
  };
}

export function readDateCell(
  text: string,
  dateOrder: DateOrder | null,
): CellResult<IsoDate | null> {
  if (isNoExpiry(text)) {
    return { value: null };
  }
  const readings = parseDateCell(text);
  if (dateOrder === null && isAmbiguousDate(readings)) {
    return {};
  }
  const parsedDate =
    (dateOrder && readings[dateOrder]) ??
    readings.dayFirst ??
    readings.monthFirst;
  if (parsedDate === null) {
    return {
      error: `Expiry date “${truncateCell(text)}” is not a valid date. Write it like 2031-06-14`,
    };
  }
  return { value: parsedDate.date, noticeKinds: parsedDate.noticeKinds };
}

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$/i;
/** Digits with a spreadsheet's text prefix, or written as a float: `'0123`, `123.0`. */
const DECORATED_DIGITS_PATTERN = /^'(\d+)$|^(\d{8,})[.,]0+$/;

/** Undoes what a spreadsheet does to a barcode that it treats as a number. */
export function readBarcodeCell(cell: string): CellResult<string | null> {
  const escapedText = unescapeCell(cell);
  if (escapedText !== null) {
    return { value: escapedText || null };
  }
  const text = cell.trim().replace(DECORATED_DIGITS_PATTERN, '$1$2');
  if (isPlaceholder(text)) {
    return { value: null };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { value: null, noticeKinds: ['damagedBarcode'] };
  }
  if (/^\d{10,11}$/.test(text)) {
    const upcA = text.padStart(12, '0');
    if (!hasWrongCheckDigit(upcA)) {
      return { value: upcA, noticeKinds: ['restoredBarcodeZero'] };
    }
  }
  return { value: text };
}
