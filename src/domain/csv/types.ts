import type { ProgressListener } from '../batches';
import type { DecimalSeparator } from '../decimal';
import type { Category, ItemDraft } from '../model';

export type CsvField = keyof ItemDraft;

/** The field of each column, by column index; null for an ignored column. */
export type ColumnMapping = readonly (CsvField | null)[];

export type DateOrder = 'dayFirst' | 'monthFirst';

export type CategoryAnswer = Category | 'exclude';

export interface CsvRecord {
  /** The 1-based line of the file on which the record starts. */
  lineNumber: number;
  cells: readonly string[];
  hasQuoteError: boolean;
}

export interface CsvColumn {
  /** Empty when the file gives the column no heading. */
  heading: string;
  /** The first distinct values; empty when no row fills the column. */
  samples: string[];
}

export interface CsvTable {
  delimiter: string;
  titleRecords: CsvRecord[];
  header: CsvRecord | null;
  columns: CsvColumn[];
  records: CsvRecord[];
  /** The most frequent cell count of `records`. */
  typicalCellCount: number;
}

/** The user's answers. Each one overrides what the file implies. */
export interface CsvAnswers {
  mapping?: ColumnMapping;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** Keyed by `CategoryQuestion.key`. */
  categories?: Readonly<Record<string, CategoryAnswer>>;
  /** Exceptions to `categories`, keyed by line number. */
  rowCategories?: Readonly<Record<number, Category>>;
}

export interface CsvImportOptions extends CsvAnswers {
  /** Applies to rows without a reminder. */
  defaultReminderDays?: number;
  onProgress?: ProgressListener;
}

export interface CategoryQuestion {
  kind: 'category';
  key: string;
  /** `cell`: an unknown category. `section`: the heading row above the rows. */
  source: 'cell' | 'section' | 'none';
  label: string;
  rowCount: number;
  sampleNames: string[];
  answer: CategoryAnswer | null;
}

export type CsvQuestion =
  | { kind: 'columns'; missingFields: CsvField[]; answer: null }
  | { kind: 'dateOrder'; example: string; answer: DateOrder | null }
  | {
      kind: 'decimalSeparator';
      example: string;
      answer: DecimalSeparator | null;
    }
  | CategoryQuestion;

/** Each kind marks a value that is imported other than literally. */
export type NoticeKind =
  | 'absorbedRows'
  | 'damagedBarcode'
  | 'restoredBarcodeZero'
  | 'unitInQuantity'
  | 'thousandsSeparator'
  | 'threeDecimals'
  | 'litresFromUnit'
  | 'volumeConflict'
  | 'missingSupplyData'
  | 'unusedSupplyData'
  | 'dateWithoutDay'
  | 'twoDigitYear'
  | 'serialDate'
  | 'nonAsciiText';

export interface RowNotice {
  kind: NoticeKind;
  /** The cell that caused the notice. */
  text: string;
}

export interface AcceptedRow {
  lineNumber: number;
  draft: ItemDraft;
  /** True when `draft.category` comes from an answer, not from the file. */
  hasAnsweredCategory: boolean;
  notices: RowNotice[];
}

export interface RejectedRow {
  lineNumber: number;
  /** The row's name, or its cells when it has none. */
  label: string;
  /** Shown to the user unchanged. */
  reason: string;
}

export interface CsvImportResult {
  mapping: ColumnMapping;
  /** What the file does not settle. Answered questions stay in the list. */
  questions: CsvQuestion[];
  drafts: ItemDraft[];
  /** `drafts` with their lines and notices. */
  acceptedRows: AcceptedRow[];
  rejectedRows: RejectedRow[];
  /** Titles, totals and repeated headers: rows that describe no item. */
  skippedRows: RejectedRow[];
  /** Rows that are in none of the lists until a question is answered. */
  pendingRowCount: number;
}
