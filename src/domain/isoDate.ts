import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { memoize } from './memoize';
import type { IsoDate } from './model';

const MS_PER_DAY = 86_400_000;

/** Returns the local calendar date of `date`. */
export function toIsoDate(date: Date): IsoDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `isoDate` in local time. */
export function toLocalDate(isoDate: IsoDate): Date {
  return parseISO(isoDate);
}

/** Days since 1970-01-01. UTC arithmetic is unaffected by daylight saving. */
export const toDayNumber = memoize(
  (isoDate: IsoDate): number => Date.parse(isoDate) / MS_PER_DAY,
);

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns true when `text` is `yyyy-MM-dd` and that day exists. */
export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) {
    return false;
  }
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

/** The result is negative when `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function addDaysToDate(isoDate: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(isoDate) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(isoDate: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(isoDate), monthCount));
}
