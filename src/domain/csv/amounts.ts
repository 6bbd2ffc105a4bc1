import {
  isAmbiguousDecimal,
  parseDecimal,
  type DecimalSeparator,
} from '../decimal';
import { findMeasure } from '../units';

export interface Amount {
  numberText: string;
  /** Empty when the cell holds only a number. */
  unit: string;
}

const AMOUNT_WITH_UNIT_PATTERN =
  /^([\d.,'’\s]{0,30}\d)(\s*)([a-zà-öø-ÿ]+(?: gal[a-z]*)?)\.?$/i;

/** Splits `12 cans` and `5kg`. Any other `text` is returned as `numberText`. */
export function splitAmount(text: string): Amount {
  const [, numberText, space, unit] = AMOUNT_WITH_UNIT_PATTERN.exec(text) ?? [];
  if (numberText && unit && (space || findMeasure(unit))) {
    return { numberText, unit };
  }
  return { numberText: text, unit: '' };
}

/** Returns the decimal separator that `numberText` proves: `12,5`, `1,000,000`. */
export function getImpliedSeparator(
  numberText: string,
): DecimalSeparator | null {
  const separators = numberText.replace(/[^.,]/g, '');
  if (
    separators === '' ||
    isAmbiguousDecimal(numberText) ||
    parseDecimal(numberText, '.') === null
  ) {
    return null;
  }
  const endsWithPoint = separators.endsWith('.');
  const isGrouping = /(\.\.|,,)$/.test(separators);
  return endsWithPoint === isGrouping ? ',' : '.';
}

/** Spreadsheets use semicolons where the comma is the decimal separator. */
export const DELIMITERS_BY_SEPARATOR: Record<DecimalSeparator, string> = {
  '.': ',',
  ',': ';',
};

export function getSeparatorOfDelimiter(
  delimiter: string,
): DecimalSeparator | null {
  const separators: DecimalSeparator[] = ['.', ','];
  return (
    separators.find(
      separator => DELIMITERS_BY_SEPARATOR[separator] === delimiter,
    ) ?? null
  );
}
