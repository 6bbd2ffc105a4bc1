import { visitInBatches, type ProgressListener } from '../batches';
import { isAmbiguousDecimal, type DecimalSeparator } from '../decimal';
import {
  getImpliedSeparator,
  getSeparatorOfDelimiter,
  splitAmount,
} from './amounts';
import {
  getHeadingDateOrder,
  getImpliedDateOrder,
  isAmbiguousDate,
  parseDateCell,
} from './dates';
import type { SourceRow } from './sourceRows';
import type { DateOrder } from './types';

export interface Convention<Value> {
  /** Null when the file does not settle it. */
  value: Value | null;
  /** The first cell that depends on `value`; null when none does. */
  example: string | null;
}

export interface FileConventions {
  dateOrder: Convention<DateOrder>;
  decimalSeparator: Convention<DecimalSeparator>;
}

/** Contradictory `evidence` settles nothing; `fallback` applies only without any. */
function resolveEvidence<Value>(
  evidence: ReadonlySet<Value>,
  fallback: Value | null,
): Value | null {
  const [firstValue = fallback] = evidence;
  return evidence.size > 1 ? null : firstValue;
}

/** Infers the date order and decimal separator from the unambiguous cells. */
export async function inferConventions(
  rows: readonly SourceRow[],
  file: { delimiter: string; expiryHeading: string },
  onProgress?: ProgressListener,
): Promise<FileConventions> {
  const orders = new Set<DateOrder>();
  const separators = new Set<DecimalSeparator>();
  const visitedDates = new Set<string>();
  let dateExample: string | null = null;
  let numberExample: string | null = null;

  function inspectDate(text: string): void {
    if (visitedDates.has(text)) {
      return;
    }
    visitedDates.add(text);
    const readings = parseDateCell(text);
    const order = getImpliedDateOrder(readings);
    if (order) {
      orders.add(order);
    } else if (isAmbiguousDate(readings)) {
      dateExample ??= text;
    }
  }

  function inspectNumber(text: string): void {
    if (!text.includes('.') && !text.includes(',')) {
      return;
    }
    const { numberText } = splitAmount(text);
    const separator = getImpliedSeparator(numberText);
    if (separator) {
      separators.add(separator);
    } else if (isAmbiguousDecimal(numberText)) {
      numberExample ??= numberText;
    }
  }

  await visitInBatches(
    rows,
    ({ texts }) => {
      inspectDate(texts.expiryDate);
      inspectNumber(texts.quantity);
      inspectNumber(texts.kcalPerUnit);
      inspectNumber(texts.litresPerUnit);
      inspectNumber(texts.reminderDays);
    },
    onProgress,
  );

  const delimiterSeparator = getSeparatorOfDelimiter(file.delimiter);
  return {
    dateOrder: {
      value: resolveEvidence(orders, getHeadingDateOrder(file.expiryHeading)),
      example: dateExample,
    },
    decimalSeparator: {
      value: resolveEvidence(separators, delimiterSeparator),
      example: numberExample,
    },
  };
}
