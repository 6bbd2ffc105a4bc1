import { CsvError, type CsvErrorCode } from '@/domain/csv/csvError';
import { MAX_QUOTE_ERROR_COUNT } from '@/domain/csv/records';
import { MAX_COLUMN_COUNT } from '@/domain/csv/table';
import { formatNumber } from '@/domain/formatting';
import { MAX_CSV_BYTES, MAX_ITEM_COUNT } from '@/domain/limits';

export interface FailureText {
  title: string;
  message: string;
}

const FAILURE_TEXTS: Record<CsvErrorCode, FailureText> = {
  workbook: {
    title: 'Save it as CSV first',
    message:
      'This is a workbook or a zip, which Stockdays cannot read as a spreadsheet. Save a CSV copy and choose that.',
  },
  notText: {
    title: 'Not a CSV file',
    message:
      'Save your spreadsheet as CSV and choose that. For a Stockdays backup, use Import backup in Settings.',
  },
  tooLarge: {
    title: 'The file is too large',
    message: `A spreadsheet can be up to ${MAX_CSV_BYTES / 1024 ** 2} MB. Split it into smaller files.`,
  },
  tooManyRows: {
    title: 'Too many rows',
    message: `Stockdays holds up to ${formatNumber(MAX_ITEM_COUNT)} items. Remove some rows and try again.`,
  },
  tooManyColumns: {
    title: 'Too many columns',
    message: `A spreadsheet can have up to ${MAX_COLUMN_COUNT} columns. Remove some and try again.`,
  },
  tooManyQuoteErrors: {
    title: 'The file is damaged',
    message: `Over ${MAX_QUOTE_ERROR_COUNT} rows have a misplaced quotation mark. Open the file in a spreadsheet app and save it as CSV again.`,
  },
  empty: {
    title: 'No items in this file',
    message:
      'It has no rows below its headings. A CSV holds one sheet, so check that you saved the right one.',
  },
};

export function describeOpenFailure(error: unknown): FailureText {
  return error instanceof CsvError
    ? FAILURE_TEXTS[error.code]
    : {
        title: 'Could not open the file',
        message:
          'Check that the file is on this phone and that storage is not full, then try again.',
      };
}
