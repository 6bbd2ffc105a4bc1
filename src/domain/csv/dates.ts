import { fromDayNumber, isIsoDate, toDayNumber } from '../isoDate';
import type { IsoDate } from '../model';
import { normalizeText } from '../searchText';
import { isPlaceholder } from './cellText';
import type { DateOrder, NoticeKind } from './types';

export interface ParsedDate {
  date: IsoDate;
  noticeKinds: NoticeKind[];
}

/** The value of a cell under each date order; null where no such day exists. */
export type DateReadings = Record<DateOrder, ParsedDate | null>;

/** English, German, French and Spanish, in lower case without accents. */
const MONTH_PATTERNS = [
  'jan|january|januar|janv|janvier|ene|enero',
  'feb|february|februar|fevr?|fevrier|febrero',
  'mar|march|marz|mrz|mars|marzo',
  'apr|april|avr|avril|abr|abril',
  'may|mai|mayo',
  'jun|june|juni|juin|junio',
  'jul|july|juli|juil|juillet|julio',
  'aug|august|aout|ago|agosto',
  'sept?|september|septembre|septiembre',
  'oct|october|okt|oktober|octobre|octubre',
  'nov|november|novembre|noviembre',
  'dec|december|dez|dezember|decembre|dic|diciembre',
].map(names => new RegExp(`^(${names})$`));

const NO_EXPIRY_PATTERN =
  /^(never|no|no (date|expiry|expiration)|does(n't| not) expire|indefinite(ly)?|unlimited|forever|∞)$/;
const TIME_PATTERN =
  /(t|,? (at )?)\d{1,2}(:\d{2}){1,2}([.,]\d+)? ?([ap]\.?m\.?)? ?(z|utc|gmt)?([+-]\d{2}(:?\d{2})?)?$/;
const WEEKDAY_PATTERN =
  /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b[.,]* /;
const FILLER_PATTERN = /(\d)(?:st|nd|rd|th)\b|\b(?:of|de)\b/g;
const MAX_DATE_LENGTH = 60;

/** Day 0 of the serial dates of Excel and Google Sheets. */
const SERIAL_EPOCH = '1899-12-30';
/** 2000-01-01 and 2099-12-31. */
const MIN_SERIAL = 36_526;
const MAX_SERIAL = 73_050;
/** A higher two-digit year is as likely to mean 19xx as 20xx. */
const MAX_TWO_DIGIT_YEAR = 69;

function getLastDayOfMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** `month` is a number or a name. Without `day`, the month's last day applies. */
function buildDate(
  year: string,
  month: string,
  day?: string,
): ParsedDate | null {
  const isShortYear = year.length === 2 && Number(year) <= MAX_TWO_DIGIT_YEAR;
  const yearNumber = Number(isShortYear ? `20${year}` : year);
  const monthNumber = /^\d{1,2}$/.test(month)
    ? Number(month)
    : MONTH_PATTERNS.findIndex(pattern => pattern.test(month)) + 1;
  const date = [
    yearNumber,
    monthNumber,
    day ?? getLastDayOfMonth(yearNumber, monthNumber),
  ]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  if (!isIsoDate(date)) {
    return null;
  }

  const noticeKinds: NoticeKind[] = isShortYear ? ['twoDigitYear'] : [];
  if (day === undefined) {
    noticeKinds.push('dateWithoutDay');
  }
  return { date, noticeKinds };
}

/** Parses `2031`, `20310614` and the serial date `48013`. */
function parseSingleNumber(digits: string): ParsedDate | null {
  if (digits.length === 4) {
    return digits.startsWith('20') ? buildDate(digits, '12') : null;
  }
  if (digits.length === 8) {
    return buildDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  }
  const serial = Number(digits);
  if (serial < MIN_SERIAL || serial > MAX_SERIAL) {
    return null;
  }
  const date = fromDayNumber(toDayNumber(SERIAL_EPOCH) + serial);
  return { date, noticeKinds: ['serialDate'] };
}

/** Parses the spellings whose meaning does not depend on the date order. */
function parseOrderlessDate(
  text: string,
  parts: readonly string[],
): ParsedDate | null {
  const singleNumber = /^(\d+)$|^(\d{5})[.,]\d+$/.exec(text);
  if (singleNumber) {
    return parseSingleNumber(singleNumber[1] ?? singleNumber[2] ?? '');
  }
  const [first = '', second = '', third] = parts;
  if (parts.length < 2 || parts.length > 3) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return buildDate(first, second, third);
  }
  if (third === undefined) {
    // Excel writes August 2028 as `Aug-28`, but `Aug 28` is a day without a year.
    return /^[a-z]+\.? \d{2}$/.test(text) ? null : buildDate(second, first);
  }
  return /^\d/.test(first)
    ? buildDate(third, second, first)
    : buildDate(third, first, second);
}

/** Returns true for an empty `text` and for words such as `never`. */
export function isNoExpiry(text: string): boolean {
  return isPlaceholder(text) || NO_EXPIRY_PATTERN.test(normalizeText(text));
}

/** A time and a time zone in `text` are ignored: the written day counts. */
export function parseDateCell(text: string): DateReadings {
  if (isIsoDate(text)) {
    const parsedDate = { date: text, noticeKinds: [] };
    return { dayFirst: parsedDate, monthFirst: parsedDate };
  }
  const dateText = normalizeText(text)
    .replace(/\s+/g, ' ')
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(FILLER_PATTERN, '$1');
  if (text.length > MAX_DATE_LENGTH || /[^a-z\d ,./'-]/.test(dateText)) {
    return { dayFirst: null, monthFirst: null };
  }

  const parts = dateText.match(/\d+|[a-z]+/g) ?? [];
  if (/^\d{1,2} \d{1,2} \d+$/.test(parts.join(' '))) {
    const [first = '', second = '', year = ''] = parts;
    return {
      dayFirst: buildDate(year, second, first),
      monthFirst: buildDate(year, first, second),
    };
  }
  const parsedDate = parseOrderlessDate(dateText, parts);
  return { dayFirst: parsedDate, monthFirst: parsedDate };
}

export function isAmbiguousDate({
  dayFirst,
  monthFirst,
}: DateReadings): boolean {
  return (
    dayFirst !== null &&
    monthFirst !== null &&
    dayFirst.date !== monthFirst.date
  );
}

/** Returns the only order under which `readings` is a date, if there is one. */
export function getImpliedDateOrder({
  dayFirst,
  monthFirst,
}: DateReadings): DateOrder | null {
  if ((dayFirst === null) === (monthFirst === null)) {
    return null;
  }
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** Reads the order from a heading such as `Expiry (DD/MM/YYYY)`. */
export function getHeadingDateOrder(heading: string): DateOrder | null {
  if (/\bdd?[./-]mm?[./-]yy/i.test(heading)) {
    return 'dayFirst';
  }
  return /\bmm?[./-]dd?[./-]yy/i.test(heading) ? 'monthFirst' : null;
}
