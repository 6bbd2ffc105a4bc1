import { visitInBatches, type ProgressListener } from '../batches';
import { isFilled, readCellText, truncateCell } from './cellText';
import { CSV_FIELDS, getColumnLetter } from './columns';
import { isTotalRow } from './totalRows';
import type {
  ColumnMapping,
  CsvField,
  CsvRecord,
  CsvTable,
  RejectedRow,
} from './types';

/** A record that describes an item, with its cells as text. */
export interface SourceRow {
  lineNumber: number;
  /** Empty for a field without a column. */
  texts: Record<CsvField, string>;
  /** The unprocessed cell, whose escaping tells text from a number. */
  barcodeCell: string;
  /** A multi-line cell that appears to contain other rows. */
  absorbingCell: string | undefined;
  /** The nearest record above with a single cell; empty when there is none. */
  sectionHeading: string;
}

export interface ClassifiedRecords {
  sourceRows: SourceRow[];
  rejectedRows: RejectedRow[];
  skippedRows: RejectedRow[];
}

const EMPTY_TEXTS = Object.fromEntries(
  CSV_FIELDS.map(field => [field, '']),
) as Record<CsvField, string>;

export function getColumnLabel(table: CsvTable, columnIndex: number): string {
  return (
    table.columns[columnIndex]?.heading ||
    `Column ${getColumnLetter(columnIndex)}`
  );
}

function describeRecord(record: CsvRecord, reason: string): RejectedRow {
  const label = record.cells.filter(isFilled).map(readCellText).join(', ');
  return { lineNumber: record.lineNumber, label: truncateCell(label), reason };
}

/** With several notes columns, each value is labelled with its heading. */
function readTexts(
  table: CsvTable,
  mapping: ColumnMapping,
  record: CsvRecord,
): Record<CsvField, string> {
  const texts = { ...EMPTY_TEXTS };
  const hasSeveralNotes =
    mapping.indexOf('notes') !== mapping.lastIndexOf('notes');
  mapping.forEach((field, columnIndex) => {
    const cell = record.cells[columnIndex];
    if (field === null || !cell) {
      return;
    }
    const text = readCellText(cell);
    if (field !== 'notes' || !hasSeveralNotes) {
      texts[field] = text;
    } else if (text !== '') {
      const note = `${getColumnLabel(table, columnIndex)}: ${text}`;
      texts.notes += texts.notes === '' ? note : `\n${note}`;
    }
  });
  return texts;
}

/** An unquoted delimiter inside a value moves every later cell one column on. */
function hasExtraCells(table: CsvTable, { cells }: CsvRecord): boolean {
  const headingCount = table.header?.cells.length ?? Infinity;
  return (
    cells.length > headingCount &&
    (cells.length > table.typicalCellCount ||
      cells.slice(headingCount).some(isFilled))
  );
}

function isRepeatedHeader({ header }: CsvTable, record: CsvRecord): boolean {
  return (
    header?.cells.every(
      (cell, index) => cell === (record.cells[index] ?? ''),
    ) ?? false
  );
}

/** Two stray quotes on different lines are valid CSV: one cell with all the rows between. */
function findAbsorbingCell(
  table: CsvTable,
  { cells }: CsvRecord,
): string | undefined {
  return cells.find(
    cell =>
      cell.includes('\n') &&
      cell.split(table.delimiter).length >= table.columns.length,
  );
}

function isSectionHeading(
  { cells }: CsvRecord,
  texts: Record<CsvField, string>,
): boolean {
  return (
    texts.quantity === '' &&
    isFilled(texts.name || texts.category || (cells[0] ?? '')) &&
    cells.filter(isFilled).length === 1
  );
}

/** Separates the records that describe items from all others. */
export async function classifyRecords(
  table: CsvTable,
  mapping: ColumnMapping,
  onProgress?: ProgressListener,
): Promise<ClassifiedRecords> {
  const sourceRows: SourceRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const skippedRows = table.titleRecords.map(record =>
    describeRecord(record, 'Above the column headings'),
  );
  const barcodeIndex = mapping.indexOf('barcode');
  let sectionHeading = '';

  function classifyRecord(record: CsvRecord): void {
    const { lineNumber, cells } = record;
    const texts = readTexts(table, mapping, record);
    if (record.hasQuoteError) {
      const reason = 'A quotation mark (") is not closed, or text follows it';
      rejectedRows.push(describeRecord(record, reason));
    } else if (isRepeatedHeader(table, record)) {
      skippedRows.push(describeRecord(record, 'Repeats the column headings'));
    } else if (isTotalRow(record, texts, sectionHeading)) {
      skippedRows.push(describeRecord(record, 'A total, not an item'));
    } else if (hasExtraCells(table, record)) {
      const reason = `More cells than headings. Put quotation marks around any value that contains “${table.delimiter}”`;
      rejectedRows.push(describeRecord(record, reason));
    } else if (isSectionHeading(record, texts)) {
      const reason = 'A heading, or an item with no quantity';
      const rejectedRow = describeRecord(record, reason);
      rejectedRows.push(rejectedRow);
      sectionHeading = rejectedRow.label;
    } else {
      sourceRows.push({
        lineNumber,
        texts,
        barcodeCell: cells[barcodeIndex] ?? '',
        absorbingCell: findAbsorbingCell(table, record),
        sectionHeading,
      });
    }
  }

  await visitInBatches(table.records, classifyRecord, onProgress);
  return { sourceRows, rejectedRows, skippedRows };
}
