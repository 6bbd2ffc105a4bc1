import Papa from 'papaparse';

import type { ProgressListener } from '../batches';
import { MAX_ITEM_COUNT } from '../limits';
import { isFilled } from './cellText';
import { CsvError } from './csvError';
import type { CsvRecord } from './types';

/** Also the longest record. Excel limits one cell to 32,767 characters. */
const CHUNK_LENGTH = 64 * 1024;
/** Leaves room for titles, section headings and totals beside the items. */
const MAX_RECORD_COUNT = MAX_ITEM_COUNT + 1_000;
/** Each quote error costs a scan of up to one chunk. */
export const MAX_QUOTE_ERROR_COUNT = 200;

interface Position {
  offset: number;
  lineNumber: number;
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/**
 * Parses the non-empty records of the chunk of `text` at `start`. An unclosed
 * quote would absorb the lines after it, so such a record ends at its first
 * line break, and the chunk ends with it.
 */
export function parseChunk(
  text: string,
  delimiter: string,
  start: Position = { offset: 0, lineNumber: 1 },
): { records: CsvRecord[]; end: Position } {
  const chunk = text.slice(start.offset, start.offset + CHUNK_LENGTH);
  const isLastChunk = start.offset + chunk.length === text.length;
  const records: CsvRecord[] = [];
  let { offset, lineNumber } = start;

  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors, meta }, parser) => {
      const isTruncated = !isLastChunk && meta.cursor === chunk.length;
      if (isTruncated && offset > start.offset) {
        parser.abort();
      } else if (isTruncated || errors.length > 0) {
        const lineEnd = text.indexOf('\n', offset);
        const line = text.slice(offset, lineEnd < 0 ? undefined : lineEnd);
        records.push({ lineNumber, cells: [line], hasQuoteError: true });
        offset += line.length + 1;
        lineNumber += 1;
        parser.abort();
      } else {
        if (cells.some(isFilled)) {
          records.push({ lineNumber, cells, hasQuoteError: false });
        }
        const endOffset = start.offset + meta.cursor;
        lineNumber += countLineBreaks(text.slice(offset, endOffset));
        offset = endOffset;
      }
    },
  });
  return { records, end: { offset, lineNumber } };
}

/** Returns the non-empty records of `text`, whose line breaks must be `\n`. */
export async function parseRecords(
  text: string,
  delimiter: string,
  onProgress?: ProgressListener,
): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  let position: Position = { offset: 0, lineNumber: 1 };
  let quoteErrorCount = 0;

  while (position.offset < text.length) {
    await onProgress?.(position.offset / text.length);
    const chunk = parseChunk(text, delimiter, position);
    for (const record of chunk.records) {
      records.push(record);
      quoteErrorCount += Number(record.hasQuoteError);
    }
    position = chunk.end;

    if (records.length > MAX_RECORD_COUNT) {
      throw new CsvError(
        'tooManyRows',
        `Record count exceeds ${MAX_RECORD_COUNT}`,
      );
    }
    if (quoteErrorCount > MAX_QUOTE_ERROR_COUNT) {
      throw new CsvError(
        'tooManyQuoteErrors',
        `quoteErrorCount exceeds ${MAX_QUOTE_ERROR_COUNT} at line ${position.lineNumber}`,
      );
    }
  }
  return records;
}
