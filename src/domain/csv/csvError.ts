export type CsvErrorCode =
  | 'workbook'
  | 'notText'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'tooManyQuoteErrors'
  | 'empty';

/** A fault of the whole file. A fault of one row rejects only that row. */
export class CsvError extends Error {
  readonly code: CsvErrorCode;

  constructor(code: CsvErrorCode, message: string) {
    super(message);
    this.name = 'CsvError';
    this.code = code;
  }
}
