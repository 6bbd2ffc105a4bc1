export type DecimalSeparator = '.' | ',';

/** One separator before exactly three digits, as in `2,000` or `1.250`. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;

/** Returns true when the value of `text` depends on the decimal separator. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(text.trim());
}

/** Returns the index of the decimal separator in `digits`, or -1 for an integer. */
function findSeparatorIndex(
  digits: string,
  decimalSeparator: DecimalSeparator,
): number {
  if (isAmbiguousDecimal(digits)) {
    return digits.indexOf(decimalSeparator);
  }
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const isRepeated = digits.indexOf(digits.charAt(lastIndex)) !== lastIndex;
  return isRepeated ? -1 : lastIndex;
}

/**
 * Parses an unsigned number with a decimal point or comma and optional digit
 * grouping. `decimalSeparator` decides only the ambiguous form `2,000`.
 * Returns null when `text` is not wholly such a number.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  const digits = text.trim();
  const separatorIndex = findSeparatorIndex(digits, decimalSeparator);
  const integerPart =
    separatorIndex < 0 ? digits : digits.slice(0, separatorIndex);
  const fractionPart =
    separatorIndex < 0 ? '' : digits.slice(separatorIndex + 1);

  const isValid =
    (/^\d*$/.test(integerPart) || GROUPED_INTEGER_PATTERN.test(integerPart)) &&
    /^\d*$/.test(fractionPart);
  if (!isValid) {
    return null;
  }
  const value = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return Number.isFinite(value) ? value : null;
}
