import type { ProgressListener } from '../batches';
import { isFilled, readCellText, truncateCell } from './cellText';
import { suggestMapping } from './columns';
import { CsvError } from './csvError';
import { parseChunk, parseRecords } from './records';
import type { CsvColumn, CsvRecord, CsvTable } from './types';

export const MAX_COLUMN_COUNT = 100;
/** In order of preference. A comma is the most likely to occur inside a cell. */
const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_RECORD_COUNT = 30;
const MAX_HEADING_LENGTH = 60;
const SAMPLE_COUNT = 3;

/** Excel's delimiter declaration. */
const SEP_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t|]*(?=\n|$)/i;
/** A null character, or the start of PDF, RTF, XML, HTML or JSON. */
const OTHER_FORMAT_PATTERN =
  /\0|^\s*(%PDF|\{\\rtf|<[?!]|<html|<table|(\[\s*)?\{\s*")/i;

function readHeadings(cells: readonly string[]): string[] {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cell => truncateCell(readCellText(cell), MAX_HEADING_LENGTH));
}

function countKnownHeadings(record: CsvRecord): number {
  return suggestMapping(readHeadings(record.cells)).filter(Boolean).length;
}

function countFilledCells(record: CsvRecord): number {
  return record.cells.filter(isFilled).length;
}

function getTypicalCellCount(records: readonly CsvRecord[]): number {
  const frequencies = new Map<number, number>();
  for (const { cells } of records) {
    frequencies.set(cells.length, (frequencies.get(cells.length) ?? 0) + 1);
  }
  const entries = [...frequencies].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  return entries[0]?.[0] ?? 0;
}

/** papaparse's own guess fails on title rows and on decimal commas. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const { records } = parseChunk(text.slice(0, 16 * 1024), delimiter);
    const firstRecords = records.slice(0, HEADER_SEARCH_RECORD_COUNT);
    const splitRecords = firstRecords.filter(({ cells }) => cells.length > 1);
    const cellCount = getTypicalCellCount(splitRecords);
    return {
      delimiter,
      headingCount: Math.max(1, ...splitRecords.map(countKnownHeadings)),
      regularRecordCount: splitRecords.filter(
        ({ cells }) => cells.length === cellCount,
      ).length,
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.headingCount - best.headingCount ||
      candidate.regularRecordCount - best.regularRecordCount) > 0
      ? candidate
      : best,
  ).delimiter;
}

/**
 * The header is the record with the most known headings. Without two of them,
 * the table starts at the first wide record, which is data if it holds a number.
 */
function findTableStart(records: readonly CsvRecord[]): {
  startIndex: number;
  hasHeader: boolean;
} {
  const firstRecords = records.slice(0, HEADER_SEARCH_RECORD_COUNT);
  const hasNumber = (record: CsvRecord): boolean =>
    record.cells.some(cell => /^\s*\d/.test(cell));

  const headingCounts = firstRecords.map(record => {
    const headingCount = countKnownHeadings(record);
    // A data row can hold two heading words, such as "Supplies" and "L".
    return headingCount <= 2 && hasNumber(record) ? 0 : headingCount;
  });
  const maxHeadingCount = Math.max(...headingCounts);
  if (maxHeadingCount >= 2) {
    const startIndex = headingCounts.indexOf(maxHeadingCount);
    return { startIndex, hasHeader: true };
  }

  const maxFilledCount = Math.max(...firstRecords.map(countFilledCells));
  const wideIndex = firstRecords.findIndex(
    record => countFilledCells(record) > maxFilledCount / 2,
  );
  const wideRecord = firstRecords[wideIndex];
  return wideRecord && !hasNumber(wideRecord)
    ? { startIndex: wideIndex, hasHeader: true }
    : { startIndex: 0, hasHeader: false };
}

function collectSamples(
  records: readonly CsvRecord[],
  columnIndex: number,
): string[] {
  const samples = new Set<string>();
  let previousCell = '';
  for (const { cells, hasQuoteError } of records) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== previousCell && !hasQuoteError && isFilled(cell)) {
      samples.add(truncateCell(readCellText(cell)));
      previousCell = cell;
      if (samples.size === SAMPLE_COUNT) {
        break;
      }
    }
  }
  return [...samples];
}

function describeColumns(
  header: CsvRecord | null,
  records: readonly CsvRecord[],
): CsvColumn[] {
  const cellCount =
    header?.cells.length ??
    Math.max(...records.map(({ cells }) => cells.length));
  const headings = readHeadings(header?.cells ?? []);
  return Array.from(
    { length: Math.min(cellCount, MAX_COLUMN_COUNT) },
    (_, columnIndex) => ({
      heading: headings[columnIndex] ?? '',
      samples: collectSamples(records, columnIndex),
    }),
  );
}

/** Splits `text` into titles, a header and data records. Fails with `CsvError`. */
export async function readCsvTable(
  text: string,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, 1024))) {
    throw new CsvError('notText', 'text is binary or another file format');
  }
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(/^\ufeff+/gm, '');
  const declaredDelimiter = SEP_LINE_PATTERN.exec(normalizedText)?.[1];
  // The emptied `sep=` line still counts in line numbers.
  const body = normalizedText.replace(SEP_LINE_PATTERN, '');
  const delimiter = declaredDelimiter ?? detectDelimiter(body);

  const allRecords = await parseRecords(body, delimiter, onProgress);
  const wideRecord = allRecords.find(({ cells }) =>
    cells.slice(MAX_COLUMN_COUNT).some(isFilled),
  );
  if (wideRecord) {
    throw new CsvError(
      'tooManyColumns',
      `Line ${wideRecord.lineNumber} exceeds ${MAX_COLUMN_COUNT} columns`,
    );
  }

  const { startIndex, hasHeader } = findTableStart(allRecords);
  const header = hasHeader ? (allRecords[startIndex] ?? null) : null;
  const records = allRecords.slice(hasHeader ? startIndex + 1 : startIndex);
  if (records.length === 0) {
    throw new CsvError('empty', 'text has no data records');
  }
  return {
    delimiter,
    titleRecords: allRecords.slice(0, startIndex),
    header,
    columns: describeColumns(header, records),
    records,
    typicalCellCount: getTypicalCellCount(records),
  };
}
