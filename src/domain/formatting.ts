import type { DecimalSeparator } from './decimal';
import { countDaysBetween } from './isoDate';
import { memoize } from './memoize';
import type { IsoDate } from './model';

// Constructing an Intl formatter is slow on Hermes, so each exists once.
const getNumberFormat = memoize(
  (maximumFractionDigits: number) =>
    new Intl.NumberFormat(undefined, { maximumFractionDigits }),
);
const tenthsFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
// An IsoDate parses as UTC midnight, so it is formatted in UTC too.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

export const DEVICE_DECIMAL_SEPARATOR: DecimalSeparator = tenthsFormat
  .format(1.5)
  .includes(',')
  ? ','
  : '.';

export function formatNumber(
  value: number,
  maxDecimalCount: number = 0,
): string {
  return getNumberFormat(maxDecimalCount).format(value);
}

/** Always prints one decimal: `3.0`. */
export function formatTenths(value: number): string {
  return tenthsFormat.format(value);
}

/** Prints `value` without grouping or exponent, so that parseDecimal restores it. */
export function formatEditableNumber(
  value: number | null,
  decimalSeparator: DecimalSeparator = DEVICE_DECIMAL_SEPARATOR,
): string {
  if (value === null) {
    return '';
  }
  const text = String(value);
  const plainText = text.includes('e')
    ? value.toFixed(20).replace(/\.?0+$/, '')
    : text;
  return plainText.replace('.', decimalSeparator);
}

/** `1 day`, `14 days`. */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `11.4 days`. */
export function formatDays(dayCount: number): string {
  return `${formatTenths(dayCount)} days`;
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

export function formatLitres(litres: number): string {
  return `${formatNumber(litres, litres < 1 ? 3 : 1)} L`;
}

export function formatDate(isoDate: IsoDate): string {
  return dateFormat.format(Date.parse(isoDate));
}

/** `today`, `tomorrow` or `in 9 days`. `isoDate` must not precede `today`. */
export function formatDaysUntil(isoDate: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, isoDate);
  if (dayCount === 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

const MAX_SHORT_NAME_LENGTH = 24;

/** Shortens a long item name for a toast. */
export function formatShortName(name: string): string {
  // Spreading splits by code point, so an emoji is never cut in half.
  const characters = [...name];
  return characters.length > MAX_SHORT_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_SHORT_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
