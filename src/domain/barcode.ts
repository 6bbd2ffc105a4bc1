import type { ItemDraft } from './model';

/** EAN-8 or UPC-E, UPC-A, EAN-13. */
const RETAIL_CODE_PATTERN = /^(?:\d{8}|\d{12,13})$/;
/** Labels print the digits in groups, and users type them that way. */
const GROUP_SEPARATOR_PATTERN = /[\s-]+(?=\d)/g;

/** Returns the digits of an EAN or UPC code, or null for any other `barcode`. */
function parseRetailDigits(barcode: string): string | null {
  const digits = barcode.trim().replace(GROUP_SEPARATOR_PATTERN, '');
  return RETAIL_CODE_PATTERN.test(digits) ? digits : null;
}

/** The GS1 rule: weights alternate 1, 3 from the right, and the sum ends in 0. */
function hasValidChecksum(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    const weight = (digits.length - index) % 2 === 0 ? 3 : 1;
    sum += weight * Number(digits[index]);
  }
  return sum % 10 === 0;
}

/** Restores the zeros of six UPC-E data digits. The sixth says where they go. */
function restoreSuppressedZeros(data: string): string {
  const mode = Number(data[5]);
  if (mode <= 2) {
    return `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  }
  if (mode <= 4) {
    return `${data.slice(0, mode)}00000${data.slice(mode, 5)}`;
  }
  return `${data.slice(0, 5)}0000${mode}`;
}

/** Returns the UPC-A form of `digits`, or null when it is not a valid UPC-E code. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) {
    return null;
  }
  const upcA = `${digits[0]}${restoreSuppressedZeros(digits.slice(1, 7))}${digits[7]}`;
  return hasValidChecksum(upcA) ? upcA : null;
}

/** The UPC-E, UPC-A and EAN-13 forms of one product share a key: the EAN-13. */
function toProductKey(barcode: string): string {
  const digits = parseRetailDigits(barcode);
  if (digits === null) {
    return barcode.trim();
  }
  const longForm = expandUpcE(digits) ?? digits;
  return longForm.length === 12 ? `0${longForm}` : longForm;
}

/** Returns the items that carry any form of `barcode`, in the order of `items`. */
export function findItemsByBarcode<Entry extends Pick<ItemDraft, 'barcode'>>(
  items: readonly Entry[],
  barcode: string,
): Entry[] {
  const productKey = toProductKey(barcode);
  if (productKey === '') {
    return [];
  }
  // Every form ends in the same character, so most items need no key.
  const lastCharacter = productKey.slice(-1);
  return items.filter(
    item =>
      item.barcode?.trimEnd().endsWith(lastCharacter) &&
      toProductKey(item.barcode) === productKey,
  );
}

/**
 * Returns true when `barcode` has the length of an EAN or UPC code and fails
 * its checksum. Eight digits pass as either EAN-8 or UPC-E. Code 128 can hold
 * any digits, so the result supports a hint, never a rejection.
 */
export function hasWrongCheckDigit(barcode: string): boolean {
  const digits = parseRetailDigits(barcode);
  return (
    digits !== null && !hasValidChecksum(digits) && expandUpcE(digits) === null
  );
}
