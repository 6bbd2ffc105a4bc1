import { truncateCell } from '@/domain/csv/cellText';
import type { NoticeGroup } from '@/domain/csv/importPlan';
import type { NoticeKind } from '@/domain/csv/types';
import { formatDate, formatLitres, formatNumber } from '@/domain/formatting';
import type { ItemDraft } from '@/domain/model';
import { formatQuantity } from '@/domain/units';

const LISTED_LINE_COUNT = 5;

interface NoticeText {
  title: string;
  /** `cell` is the example in quotation marks, and `draft` is its row. */
  describe(cell: string, draft: ItemDraft): string;
}

function describeDate(cell: string, { expiryDate }: ItemDraft): string {
  return `${cell} is read as ${expiryDate && formatDate(expiryDate)}.`;
}

export const NOTICE_TEXTS: Record<NoticeKind, NoticeText> = {
  absorbedRows: {
    title: 'One cell may hold several rows',
    describe: cell =>
      `${cell} runs over several lines. Check the file for a stray quotation mark.`,
  },
  damagedBarcode: {
    title: 'Barcode left out',
    describe: cell =>
      `The spreadsheet rounded it to ${cell}. Format that column as text and save again, or scan the item later.`,
  },
  restoredBarcodeZero: {
    title: 'Leading zero put back',
    describe: (cell, { barcode }) => `Barcode ${cell} is read as ${barcode}.`,
  },
  unitInQuantity: {
    title: 'Unit taken from the quantity',
    describe: (cell, { unit }) => `${cell} sets the unit to ${unit}.`,
  },
  thousandsSeparator: {
    title: 'Number read as thousands',
    describe: cell => `${cell} is read as ${cell.replace(/\D/g, '')}.`,
  },
  threeDecimals: {
    title: 'Number read as a decimal',
    describe: cell =>
      `${cell} is read as a number with three decimals, not as ${cell.replace(/\D/g, '')}.`,
  },
  litresFromUnit: {
    title: 'Litres worked out from the unit',
    describe: (_cell, { unit, litresPerUnit }) =>
      `${formatQuantity(1, unit)} counts as ${formatNumber(litresPerUnit ?? 0, 3)} L.`,
  },
  volumeConflict: {
    title: 'Litres do not fit the unit',
    describe: (_cell, { quantity, unit, litresPerUnit }) =>
      `${formatQuantity(quantity, unit)} would count as ${formatLitres(quantity * (litresPerUnit ?? 0))}. If the column holds totals, set it to Not imported.`,
  },
  missingSupplyData: {
    title: 'No calorie/volume data',
    describe: cell =>
      `${cell} is imported, but adds no days until you enter its calories or litres.`,
  },
  unusedSupplyData: {
    title: 'Calories or litres not counted',
    describe: cell =>
      `Calories count only for food and litres only for water, so not for ${cell}.`,
  },
  dateWithoutDay: { title: 'Date without a day', describe: describeDate },
  twoDigitYear: { title: 'Two-digit year', describe: describeDate },
  serialDate: { title: 'Date saved as a number', describe: describeDate },
  nonAsciiText: {
    title: 'Accents and symbols',
    describe: cell => `If ${cell} looks wrong, save the file as CSV UTF-8.`,
  },
};

/** `Line 4`, `Lines 4, 9` or `Lines 2, 3, 4, 5, 6 and 12 more`. */
export function formatLineNumbers(lineNumbers: readonly number[]): string {
  const noun = lineNumbers.length === 1 ? 'Line' : 'Lines';
  const list = `${noun} ${lineNumbers.slice(0, LISTED_LINE_COUNT).join(', ')}`;
  const remainingCount = lineNumbers.length - LISTED_LINE_COUNT;
  return remainingCount > 0
    ? `${list} and ${formatNumber(remainingCount)} more`
    : list;
}

export function describeNotice({
  kind,
  example,
  lineNumbers,
}: NoticeGroup): string {
  const cell = `“${truncateCell(example.text)}”`;
  return `${NOTICE_TEXTS[kind].describe(cell, example.draft)}\n${formatLineNumbers(lineNumbers)}`;
}
