import Papa from 'papaparse';

import { visitInBatches, type ProgressListener } from './batches';
import { DELIMITERS_BY_SEPARATOR } from './csv/amounts';
import { escapeCellText, toTextFormula } from './csv/cellText';
import { CSV_FIELDS, FIELD_HEADINGS } from './csv/columns';
import type { CsvField } from './csv/types';
import type { DecimalSeparator } from './decimal';
import { formatEditableNumber } from './formatting';
import { CATEGORY_LABELS } from './labels';
import type { ItemDraft } from './model';
import { getLitresInUnit } from './units';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

/** As a text formula, a barcode is neither converted by Excel nor repaired on import. */
function formatBarcode(barcode: string | null): string {
  if (barcode === null) {
    return '';
  }
  return /["\r\n]/.test(barcode)
    ? escapeCellText(barcode)
    : toTextFormula(barcode);
}

/** Import derives the litres of an empty cell from the unit; `n/a` prevents that. */
function formatLitresPerUnit(
  { category, unit, litresPerUnit }: ItemDraft,
  decimalSeparator: DecimalSeparator,
): string {
  const isDerivable = category === 'water' && getLitresInUnit(unit) !== null;
  return litresPerUnit === null && isDerivable
    ? 'n/a'
    : formatEditableNumber(litresPerUnit, decimalSeparator);
}

function formatCells(
  item: ItemDraft,
  decimalSeparator: DecimalSeparator,
): string[] {
  const cells: Record<CsvField, string> = {
    name: escapeCellText(item.name),
    category: CATEGORY_LABELS[item.category],
    quantity: formatEditableNumber(item.quantity, decimalSeparator),
    unit: escapeCellText(item.unit),
    kcalPerUnit: formatEditableNumber(item.kcalPerUnit, decimalSeparator),
    litresPerUnit: formatLitresPerUnit(item, decimalSeparator),
    expiryDate: item.expiryDate ?? '',
    reminderDays: String(item.reminderDays),
    storageLocation: escapeCellText(item.storageLocation ?? ''),
    barcode: formatBarcode(item.barcode),
    notes: escapeCellText(item.notes),
  };
  return CSV_FIELDS.map(field => cells[field]);
}

/**
 * Returns `items` as CSV. With a comma as `decimalSeparator` the delimiter is a
 * semicolon, which is what Excel expects in those regions.
 */
export async function formatInventoryCsv(
  items: readonly ItemDraft[],
  decimalSeparator: DecimalSeparator,
  onProgress?: ProgressListener,
): Promise<string> {
  const config = { delimiter: DELIMITERS_BY_SEPARATOR[decimalSeparator] };
  const lines = [Papa.unparse([Object.values(FIELD_HEADINGS)], config)];
  await visitInBatches(
    items,
    item => {
      lines.push(Papa.unparse([formatCells(item, decimalSeparator)], config));
    },
    onProgress,
  );
  return BYTE_ORDER_MARK + lines.join(LINE_BREAK) + LINE_BREAK;
}
